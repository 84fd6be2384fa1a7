import { forgetOldNotices } from './inbox.js';

export { mailJobs as jobs } from './mail.js';
export { noticeRoutes as routes } from './routes.js';

export const chores = { forgetOldNotices };
