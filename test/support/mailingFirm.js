import { startFirm } from './firm.js';
import { startMailServer } from './mailServer.js';

/**
 * A firm that mails through a real SMTP server on loopback. Its clock stands at 06:00 UTC on `date`;
 * `runJobsAt(time)` moves it and answers the mails that then arrived, each with its envelope's `recipients`.
 */
export const startMailingFirm = async (t, date) => {
  const post = await startMailServer(t);
  const env = {
    SMTP_URL: post.url,
    PUBLIC_URL: 'https://site.example',
  };
  const firm = await startFirm({ now: `${date}T06:00:00Z`, env });
  t.after(firm.stop);
  const runJobsAt = async time => {
    await firm.setNow(`${date}T${time}:00Z`);
    await firm.runJobs();
    return post.mails.splice(0);
  };
  return { ...firm, post, runJobsAt };
};
