const TIMEOUT_MS = 20_000;

// Given an address, nodemailer reads its options from that alone.
const withDefaults = smtpUrl => {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    // Otherwise the password goes in the clear whenever STARTTLS is not offered.
    requireTLS: url.password !== '',
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, value);
  }
  return url.href;
};

const openTransport = async url =>
  (await import('nodemailer')).createTransport(withDefaults(url));

// "Sign in first" and "relaying denied" are for the operator to mend, so the mail waits for that.
const SETUP_REFUSAL = /^530|^5\d\d[ -]5\.7\./;

/** Whether this mail's recipient or content is refused for good. */
const isUndeliverable = ({ code, command, permanent, response }) =>
  response
    ? permanent &&
      ['RCPT TO', 'DATA'].includes(command) &&
      !SETUP_REFUSAL.test(response)
    : code === 'EMESSAGE';

/** Plain-text mail through the operator's SMTP server. Call it from a job, which retries. */
export const createMailer = ({ smtpUrl, mailFrom }) => {
  let transport;
  return {
    enabled: Boolean(smtpUrl),
    async send({ to, senderName, subject, text, attachments }) {
      transport ??= await openTransport(smtpUrl);
      await transport
        .sendMail({
          from: { name: senderName, address: mailFrom },
          to: { name: to.name, address: to.email },
          subject,
          text,
          attachments,
          disableFileAccess: true,
          disableUrlAccess: true,
        })
        .catch(error => {
          throw Object.assign(error, { isFinal: isUndeliverable(error) });
        });
    },
  };
};
