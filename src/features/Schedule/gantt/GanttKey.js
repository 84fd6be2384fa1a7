import { HAS_POINTER } from '../../../device/browserEvents';
import { DetailLine, Sheet, SwitchField } from '../../../widgets';

const LAYERS = [
  {
    key: 'critical',
    label: 'Critical path',
    hint: 'Red tasks have no slack: a day lost there moves the finish.',
  },
  { key: 'links', label: 'Links', hint: 'Arrows lead to the tasks that wait.' },
  {
    key: 'baseline',
    label: 'Baseline',
    hint: 'The grey line under a bar is the saved plan; +2 d is its slip.',
  },
  {
    key: 'forecast',
    label: 'Forecast',
    hint: 'A dashed amber bar shows where late work now falls.',
  },
];

export const ALL_SHOWN = Object.fromEntries(
  LAYERS.map(({ key }) => [key, true]),
);

export const GanttKey = ({ editable, shows, onChange, ...sheet }) => (
  <Sheet title="Key and display" {...sheet}>
    {LAYERS.map(({ key, label, hint }) => (
      <SwitchField
        key={key}
        label={label}
        hint={hint}
        value={shows[key]}
        onChange={shown => onChange({ ...shows, [key]: shown })}
      />
    ))}
    <DetailLine icon="today-outline">
      The orange line is today, and the red one the promised end.
    </DetailLine>
    <DetailLine icon="pin-outline">
      A pinned task stays put when the work before it moves.
    </DetailLine>
    {editable && (
      <DetailLine icon="hand-left-outline">
        {`${HAS_POINTER ? 'Drag' : 'Hold, then drag,'} a bar to move it, or its right end to change its length.`}
      </DetailLine>
    )}
  </Sheet>
);
