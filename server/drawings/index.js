import { markupRoutes } from './markups/routes.js';
import { forgetErasedMarkups } from './markups/service.js';
import { drawingRoutes } from './routes.js';
import { tileRoutes } from './tiles/routes.js';

export const routes = [...drawingRoutes, ...markupRoutes, ...tileRoutes];

export const chores = { forgetErasedMarkups };
