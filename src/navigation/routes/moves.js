export const moveRoutes = [];
