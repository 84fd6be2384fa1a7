import { companyRoutes } from './company/routes.js';
import { firmRoutes } from './firms/routes.js';
import { sendMail } from './mail.js';
import { mailCode } from './signIn/codes.js';
import { signInRoutes } from './signIn/routes.js';
import { forgetOldSessions } from './signIn/sessions.js';
import { forgetOldCounters } from './signIn/throttle.js';
import { userRoutes } from './users/routes.js';
import { vehicleRoutes } from './vehicles/routes.js';

export const routes = [
  ...signInRoutes,
  ...companyRoutes,
  ...userRoutes,
  ...firmRoutes,
  ...vehicleRoutes,
];

export const jobs = { 'mail.send': sendMail, 'code.mail': mailCode };

export const chores = { forgetOldSessions, forgetOldCounters };
