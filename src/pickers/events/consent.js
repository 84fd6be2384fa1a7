import { listNames } from '#rules/text.js';
import { ask, confirm, Text } from '../../widgets';
import { ConflictList } from './ConflictList';

const consentTo = async ({ code, body }, given) => {
  if (code === 'dispatch_conflict') {
    const agreed = await confirm({
      title: 'Booking conflict',
      message: <ConflictList conflicts={body.conflicts} />,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    });
    return agreed && { confirm_conflicts: true };
  }
  const names = listNames(body.non_members);
  const agreed = await confirm({
    title: 'Add to the project?',
    message: `To be booked, ${names} must join this project. They will then see its schedule, photos and documents.`,
    confirmLabel: 'Add and book',
    cancelLabel: 'Go back',
  });
  const ids = body.non_members.map(person => person.id);
  return agreed && { add_members: [...(given.add_members ?? []), ...ids] };
};

/**
 * Calls `send(consents)`, and again once the user has agreed to a clash or to
 * letting a partner into the project. Resolves to false when they do not.
 */
export const saveWithConsent = async (send, consents = {}) => {
  try {
    return await send(consents);
  } catch (error) {
    if (error.code !== 'dispatch_conflict' && !error.body?.non_members)
      throw error;
    const consent = await consentTo(error, consents);
    return consent && saveWithConsent(send, { ...consents, ...consent });
  }
};

/** Resolves to 'one' or 'later', or to null when the user backs out. */
export const askForScope = (title, tone) =>
  ask({
    title,
    body: <Text tone="soft">This booking is part of a series.</Text>,
    answers: [
      { value: 'later', title: 'This and later', variant: 'outline', tone },
      { value: 'one', title: 'This one', tone },
    ],
  });
