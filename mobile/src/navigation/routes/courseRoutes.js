export const courseRoutes = [];
