export const phoneRoutes = {};
