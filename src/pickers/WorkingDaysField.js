import { ChipsField } from '../widgets';

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const OPTIONS = WEEKDAY_NAMES.map((label, index) => ({
  value: index + 1,
  label,
}));

export const WorkingDaysField = ({ onChange, ...props }) => (
  <ChipsField
    multiple
    even
    label="Working days"
    icon="calendar-outline"
    options={OPTIONS}
    onChange={days => onChange([...days].sort())}
    {...props}
  />
);
