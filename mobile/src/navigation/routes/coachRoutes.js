export const coachRoutes = [];
