import { MINUTE_MS } from './time.js';

// A notice's line is one thing that changed: `{key, label, before, after}`,
// where the values are text and null means that it was not, or is no longer, there.

/** Edits that follow each other this closely make one notice and one email. */
export const BURST_MS = 2 * MINUTE_MS;

const SUMMARY_LINES = 3;

/** Keeps each line's first old and last new value. One that is back where it began drops out. */
export const mergeLines = (earlier, later) => {
  const lines = new Map(earlier.map(line => [line.key, line]));
  for (const line of later) {
    const { before } = lines.get(line.key) ?? line;
    lines.set(line.key, { ...line, before });
  }
  return [...lines.values()].filter(line => line.before !== line.after);
};

/** Joins the parts of a line's value, such as when, where and in what. */
export const PART_SEPARATOR = ' · ';

/** The parts of the old value that no longer hold, or all of it when the change only adds. */
export const outdatedPart = ({ before, after }) => {
  const kept = after?.split(PART_SEPARATOR) ?? [];
  return (
    before
      .split(PART_SEPARATOR)
      .filter(part => !kept.includes(part))
      .join(PART_SEPARATOR) || before
  );
};

export const describeLine = ({ label, before, after }) => {
  if (!before) return `New: ${label}, ${after}`;
  if (!after) return `Cancelled: ${label}, ${before}`;
  return `Changed: ${label}, now ${after} (was ${outdatedPart({ before, after })})`;
};

/** The notice as plain text, with at most `most` of its lines. */
export const noticeText = ({ body, lines }, most = Infinity) =>
  [
    body,
    ...lines.slice(0, most).map(describeLine),
    lines.length > most && `and ${lines.length - most} more`,
  ]
    .filter(Boolean)
    .join('\n');

export const noticeSummary = notice => noticeText(notice, SUMMARY_LINES);

/** What a tap opens: the notice itself when it has changes to read, else the screen that it is about. */
export const noticeTarget = ({ id, lines, link }) =>
  link && lines.length === 0
    ? link
    : { screen: 'Notice', params: { noticeId: id } };

/** Every topic is on until its user turns it off. */
export const wantsTopic = (user, topic) => user.notify?.[topic] !== false;
