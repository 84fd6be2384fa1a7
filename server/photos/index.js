import { emptyOldTrash } from './trash.js';

export { routes } from './routes.js';

export const chores = { emptyOldTrash };
