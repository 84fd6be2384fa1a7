import { mergeSpans } from '../timeline/axis.js';
import { spansOverlap } from '../timeline/lanes.js';
import { clockOf, describeMinutes } from '../timeline/words.js';
import { DAY_MINUTES } from './period.js';

const SHORTEST_GAP = { day: 60, week: 120 };

const lengthOf = ({ start, end }) => end - start;

/** The parts of `spans` that fall inside `within`, joined up. */
export const partsWithin = (spans, within) =>
  mergeSpans(
    spans
      .filter(span => spansOverlap(span, within))
      .map(({ start, end }) => ({
        start: Math.max(start, within.start),
        end: Math.min(end, within.end),
      })),
  );

export const minutesIn = spans =>
  spans.reduce((sum, span) => sum + lengthOf(span), 0);

/** What is left of `within` once `taken` is cut out. */
export const gapsIn = (within, taken) => {
  const edges = [
    { end: within.start },
    ...partsWithin(taken, within),
    { start: within.end },
  ];
  return edges
    .slice(1)
    .map((next, index) => ({ start: edges[index].end, end: next.start }))
    .filter(gap => lengthOf(gap) > 0);
};

/** How one person or vehicle spends each day of the period. */
export const daysOf = (bookings, absences, period) =>
  period.days.map(day => {
    const busy = partsWithin(bookings, day);
    const off = partsWithin(absences, day);
    const free = day.hours ? gapsIn(day.hours, [...busy, ...off]) : [];
    return {
      day,
      busy,
      off,
      free: free.filter(gap => lengthOf(gap) >= SHORTEST_GAP[period.span]),
    };
  });

const shortClock = minute => clockOf(minute).replace(':00', '');

const hoursOf = (spans, day) =>
  spans.length > 1
    ? describeMinutes(minutesIn(spans))
    : `${shortClock(spans[0].start - day.start)}–${shortClock(spans[0].end - day.start)}`;

const weekZone = ({ day, busy, off, free }, offWord) => {
  const cell = { start: day.index, end: day.index + 1, foot: busy.length > 0 };
  if (off.length > 0) {
    const allDay = day.hours
      ? gapsIn(day.hours, off).length === 0
      : minutesIn(off) === DAY_MINUTES;
    return allDay
      ? { ...cell, kind: 'off', label: offWord }
      : { ...cell, kind: 'off', label: `Off ${hoursOf(off, day)}`, foot: true };
  }
  if (free.length === 0) return null;
  const label = cell.foot ? `Free ${hoursOf(free, day)}` : 'Free';
  return { ...cell, kind: 'free', label };
};

const dayZones = ({ off, free }, offWord) => [
  ...off.map(span => ({ ...span, kind: 'off', label: offWord })),
  ...free.map(gap => ({
    ...gap,
    kind: 'free',
    label: `Free ${describeMinutes(lengthOf(gap))}`,
  })),
];

/** The free and off stretches to draw in a lane. */
export const zonesOf = (days, period, offWord) =>
  period.span === 'week'
    ? days.map(day => weekZone(day, offWord)).filter(Boolean)
    : dayZones(days[0], offWord);
