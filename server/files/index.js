import { sweepFiles } from './sweep.js';

export { routes } from './routes.js';

export const chores = { sweepFiles };
