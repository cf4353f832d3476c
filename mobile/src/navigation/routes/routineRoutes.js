export const routineRoutes = [];
