import { followCompany, followProjects, reassessDaily } from './figures.js';
import { planRoutes } from './planRoutes.js';
import { progressRoutes } from './progress/routes.js';
import { taskRoutes } from './taskRoutes.js';
import { templateRoutes } from './templates/routes.js';

export const routes = [
  ...taskRoutes,
  ...progressRoutes,
  ...planRoutes,
  ...templateRoutes,
];

export const reactions = { projects: followProjects, companies: followCompany };

export const jobs = { reassessDaily };

export const chores = { reassessDaily };
