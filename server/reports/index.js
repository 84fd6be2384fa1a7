import { announceReports } from './audience.js';

export { routes } from './routes.js';

export const reactions = { reports: announceReports };
