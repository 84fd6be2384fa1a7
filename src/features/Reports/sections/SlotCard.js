import { useToday } from '../../../data';
import { ProjectPicker } from '../../../pickers/ProjectPicker';
import { Card, DateField } from '../../../widgets';

export const SlotCard = ({ slot, onChange }) => (
  <Card>
    <ProjectPicker
      icon="briefcase-outline"
      value={slot.project_id}
      onChange={(project_id, { name }) =>
        onChange({ ...slot, project_id, project_name: name })
      }
    />
    <DateField
      label="Date"
      icon="calendar-outline"
      today={useToday()}
      value={slot.date}
      onChange={date => onChange({ ...slot, date })}
    />
  </Card>
);
