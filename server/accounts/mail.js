import { enqueue } from '../platform/jobs.js';

/** Mails one user their own copy, with retries. Does nothing where no mail server is set. */
export const queueMail = async (call, { user_id, subject, text }) => {
  if (call.platform.mailer.enabled)
    await enqueue(call, 'mail.send', { user_id, subject, text });
};

/** Sends now, unless the user has since been disabled or has no email. For use inside a job. */
export const sendMail = async ({ db, mailer }, { user_id, ...message }) => {
  const user = await db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.company_id')
    .select([
      'users.name',
      'users.email',
      'users.active',
      'companies.name as company_name',
    ])
    .where('users.id', '=', user_id)
    .executeTakeFirst();
  if (user?.active && user.email)
    await mailer.send({ ...message, to: user, senderName: user.company_name });
};
