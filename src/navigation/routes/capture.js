export const captureRoutes = [];
