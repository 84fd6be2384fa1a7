import { absenceRoutes } from './absences/routes.js';
import { calendarRoutes } from './calendar/routes.js';
import { clashRoutes } from './clashes/routes.js';
import { crewRoutes } from './crews/routes.js';
import { eventRoutes } from './events/routes.js';
import { suggestionRoutes } from './suggestions/routes.js';

export const routes = [
  ...eventRoutes,
  ...calendarRoutes,
  ...clashRoutes,
  ...absenceRoutes,
  ...crewRoutes,
  ...suggestionRoutes,
];
