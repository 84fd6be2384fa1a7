import { z } from 'zod';
import { clockTime, date } from '../schemas/common.js';
import { addDays, dateIn, daysBetween, instantAt, timeIn } from '../time.js';

// The form that stands in for dragging a booking: its first day and its hours.

export const retimeInput = z.object({ date, start: clockTime, end: clockTime });

export const retimeFields = (event, zone) => ({
  date: dateIn(event.starts_at, zone),
  start: timeIn(event.starts_at, zone),
  end: timeIn(event.ends_at, zone),
});

/** An end at or before the start is next morning's. A booking of several days keeps their number. */
export const retimed = (event, fields, zone) => {
  const before = retimeFields(event, zone);
  const overnight = ({ start, end }) => Number(end <= start);
  const days = daysBetween(before.date, dateIn(event.ends_at, zone));
  const laterDays = days > overnight(before) ? days : overnight(fields);
  return {
    starts_at: instantAt(fields.date, fields.start, zone),
    ends_at: instantAt(addDays(fields.date, laterDays), fields.end, zone),
  };
};
