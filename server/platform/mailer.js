const TIMEOUT_MS = 20_000;

const openTransport = async url => {
  const { createTransport } = await import('nodemailer');
  const withTimeouts = new URL(url);
  // Given an address, nodemailer reads its options from that alone.
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    if (!withTimeouts.searchParams.has(option))
      withTimeouts.searchParams.set(option, TIMEOUT_MS);
  }
  return createTransport(withTimeouts.href);
};

/** Plain-text mail through the operator's SMTP server. Call it from a job, which retries. */
export const createMailer = ({ smtpUrl, mailFrom }) => {
  let transport;
  return {
    enabled: Boolean(smtpUrl),
    async send({ to, senderName, subject, text, attachments }) {
      transport ??= await openTransport(smtpUrl);
      await transport.sendMail({
        from: { name: senderName, address: mailFrom },
        to: { name: to.name, address: to.email },
        subject,
        text,
        attachments,
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
  };
};
