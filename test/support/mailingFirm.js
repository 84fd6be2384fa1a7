import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startFirm } from './firm.js';

/**
 * A firm that mails through a real SMTP server on loopback. Its clock stands at 06:00 UTC on `date`;
 * `runJobsAt(time)` moves it and answers the mails that then arrived, each with its envelope's `recipients`.
 */
export const startMailingFirm = async (t, date) => {
  const post = { mails: [], isDown: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, done) =>
      done(post.isDown ? new Error('Try later') : undefined),
    onData: async (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      post.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const env = {
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://site.example',
  };
  const firm = await startFirm({ now: `${date}T06:00:00Z`, env });
  t.after(async () => {
    await firm.stop();
    smtp.close();
  });
  const runJobsAt = async time => {
    await firm.setNow(`${date}T${time}:00Z`);
    await firm.runJobs();
    return post.mails.splice(0);
  };
  return { ...firm, post, runJobsAt };
};
