import { wantsTopic } from '#rules/notices.js';
import { sendMail } from '../accounts/mail.js';
import { croppedBytes } from '../files/serving.js';
import { enqueue } from '../platform/jobs.js';
import { transact } from '../platform/transact.js';
import { visibleProjects } from '../projects/access.js';
import { peopleInChat } from './access.js';
import { messagesIn } from './queries.js';
import { viewOfMessages } from './views.js';

/** A job for each member, so that one refused address holds up and repeats no other. */
export const queueCopies = async (call, message, recipients) => {
  for (const { id } of recipients.filter(person => person.is_member))
    await enqueue(call, 'messages.mail', {
      company_id: call.company.id,
      message_id: message.id,
      user_id: id,
    });
};

// Access is checked on every try, since a retry may come days later.
const copyFor = async (call, { message_id, user_id }) => {
  const message = await messagesIn(visibleProjects(call))
    .where('messages.id', '=', message_id)
    .executeTakeFirst();
  const recipient =
    message &&
    (await peopleInChat(call, message.project_id)
      .select('users.notify')
      .where('users.id', '=', user_id)
      .executeTakeFirst());
  if (!recipient?.is_member || !wantsTopic(recipient, 'mail')) return null;
  return (await viewOfMessages(call, [message]))(recipient, message);
};

const textOf = ({ sender, project_id, project_name, body }, { publicUrl }) =>
  [
    `${sender.name} wrote in ${project_name}:`,
    body,
    publicUrl
      ? `Answer in the project's chat: ${publicUrl}/app/projects/${project_id}/chat`
      : "Answer in the project's chat, in the Renosite app.",
  ]
    .filter(Boolean)
    .join('\n\n');

const sendCopy = async (platform, job) => {
  const copy = await transact(platform, job, call => copyFor(call, job));
  if (!copy) return;
  const attachments = [];
  for (const { storage_key, width, height, crop } of copy.attachments)
    attachments.push({
      filename: `photo-${attachments.length + 1}.jpg`,
      content: await croppedBytes(
        platform,
        storage_key,
        { width, height },
        crop,
      ),
    });
  await sendMail(platform, {
    user_id: job.user_id,
    subject: copy.subject,
    text: textOf(copy, platform.config),
    attachments,
  });
};

export const mailJobs = { 'messages.mail': sendCopy };
