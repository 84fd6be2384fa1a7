import { standingIn } from '#rules/board/lane.js';
import { PickSheet } from '../../../widgets';

const NOTES = {
  free: { label: 'Free', tone: 'success' },
  busy: { label: 'Busy', tone: 'warning' },
  off: { label: 'Off', tone: 'neutral' },
};
const ORDER = ['free', undefined, 'busy', 'off'];

/** Chooses a lane by tapping. Those that are free `during` a stretch of the board come first. */
export const LanePicker = ({ lanes, during, onPick, ...sheet }) => (
  <PickSheet
    options={lanes
      .filter(lane => lane.kind !== 'nobody')
      .map(lane => ({ lane, state: standingIn(lane, during) }))
      .sort((a, b) => ORDER.indexOf(a.state) - ORDER.indexOf(b.state))
      .map(({ lane, state }) => ({
        value: lane.id,
        label: lane.title,
        detail: lane.note,
        note: NOTES[state],
      }))}
    onChange={id => onPick(lanes.find(lane => lane.id === id))}
    {...sheet}
  />
);
