import { createHash } from 'node:crypto';
import { readCalendar } from './service.js';

const USUAL_LENGTH = 64;

// A cut depends on one event's id alone, so a change upsets only the parts that it is in.
const startsPart = ({ id }) =>
  Number.parseInt(id.slice(-4), 16) % USUAL_LENGTH === 0;

const cutUp = events => {
  const parts = [];
  for (const event of events) {
    if (parts.length === 0 || startsPart(event)) parts.push([]);
    parts.at(-1).push(event);
  }
  return parts;
};

const digestOf = events =>
  createHash('sha256').update(JSON.stringify(events)).digest('base64url');

/** The calendar, less the events of each part whose digest the caller says it `has`. */
export const readCalendarParts = async call => {
  const { has, ...query } = call.body;
  const { events, absences } = await readCalendar({ ...call, query });
  const known = new Set(has);
  const parts = cutUp(events).map(part => {
    const digest = digestOf(part);
    return known.has(digest) ? { digest } : { digest, events: part };
  });
  return { parts, absences };
};
