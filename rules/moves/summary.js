import { countOf } from '../text.js';
import { changesOfKind } from './changes.js';

/** "3 tasks and 12 bookings"; null when the changes hold neither. */
export const describeReach = changes =>
  [
    ['task', 'task'],
    ['event', 'booking'],
  ]
    .map(([kind, noun]) => [changesOfKind(changes, kind).length, noun])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => countOf(count, noun))
    .join(' and ') || null;
