import { unique } from '../collections.js';
import { dayNumber } from '../time.js';

// Dates are spelt here without the date library: it cannot be called on the
// phone's UI thread during a drag, and is too slow for thousands of bars.

const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Minutes since midnight as 'HH:mm'. */
export const clockOf = minutes => {
  'worklet';
  const hours = String(Math.floor(minutes / 60)).padStart(2, '0');
  return `${hours}:${String(minutes % 60).padStart(2, '0')}`;
};

const dayLabel = (day, withWeekday = true) => {
  'worklet';
  const date = new Date(day * 86400000);
  const short = `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
  return withWeekday ? `${WEEKDAYS[date.getUTCDay()]} ${short}` : short;
};

/** '08:00–12:00' on an axis of minutes; 'Mon 8 Mar – Wed 10 Mar' on one of days. */
export const spanLabel = ({ originDay }, { start, end }) => {
  'worklet';
  if (originDay === undefined) return `${clockOf(start)}–${clockOf(end)}`;
  const first = dayLabel(originDay + start);
  return end - start > 1
    ? `${first} – ${dayLabel(originDay + end - 1)}`
    : first;
};

/** '8 Mar – 10 Mar', or one date when there is no other. */
export const shortDates = (first, last = first) =>
  unique([first, last])
    .map(date => dayLabel(dayNumber(date), false))
    .join(' – ');

/** '8 h', '7.5 h'. */
export const describeMinutes = minutes => `${Math.round(minutes / 6) / 10} h`;
