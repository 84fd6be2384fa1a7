import { describeHours, describeSpan } from '#rules/eventTimes.js';
import { placeOf } from '#rules/conflicts.js';
import { countOf, listNames } from '#rules/text.js';

export const crewLine = ({ people, firm_name, headcount }) =>
  [
    ...people.map(person => person.name),
    firm_name && `${firm_name}\u00a0×\u00a0${headcount}`,
  ]
    .filter(Boolean)
    .join(', ');

export const vehicleLine = ({ vehicles }) => listNames(vehicles);

export const seatsNotice = short =>
  `${countOf(short, 'person has', 'people have')} no seat`;

/** A picker's badge for a person or vehicle, as the server marks them for a booking. */
export const availabilityNote = ({ state, busy_with }, zone) => {
  if (state === 'free') return { label: 'Free', tone: 'success' };
  if (state === 'off')
    return { label: `Off · ${describeSpan(busy_with, zone)}`, tone: 'error' };
  return { label: `Busy · ${busy_with.place}`, tone: 'warning' };
};

/** What a screen reader says for an event, wherever it is drawn. */
export const eventLabel = (event, zone) =>
  [
    placeOf(event),
    describeHours(event, zone),
    crewLine(event),
    vehicleLine(event),
    event.conflicts.length > 0 && 'has a clash',
  ]
    .filter(Boolean)
    .join(', ');
