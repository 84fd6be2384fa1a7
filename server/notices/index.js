import { forgetOldNotices } from './inbox.js';
import { mailJobs } from './mail.js';
import { noticeRoutes } from './routes.js';

export const noticesArea = {
  routes: noticeRoutes,
  jobs: mailJobs,
  chores: { forgetOldNotices },
};
