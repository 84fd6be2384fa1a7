export const timelineRoutes = [];
