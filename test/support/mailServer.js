import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It keeps each mail with its envelope's `recipients`, refuses all while `isDown`, and answers recipients with `refusal` if set. */
export const startMailServer = async context => {
  const post = { mails: [], isDown: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, done) =>
      done(post.isDown ? new Error('Try later') : undefined),
    onRcptTo: (_address, _session, done) => done(post.refusal),
    onData: async (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      post.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  // Tests cut connections on purpose.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  context.after(() => smtp.close());
  const { port } = smtp.server.address();
  return Object.assign(post, {
    port,
    url: `smtp://127.0.0.1:${port}`,
    recipients: () => post.mails.flatMap(mail => mail.recipients),
  });
};
