import { retimeFields, retimed, retimeInput } from '#rules/board/retime.js';
import { useCompany, useForm, useToday } from '../../../data';
import {
  Column,
  DateField,
  Field,
  FormSheet,
  Row,
  TimeField,
} from '../../../widgets';

/** Moves or resizes a booking without dragging it. */
export const RetimeSheet = ({ event, onSave, onClose }) => {
  const zone = useCompany().time_zone;
  const today = useToday();
  const form = useForm({
    schema: retimeInput,
    defaults: retimeFields(event, zone),
    onSubmit: async (values, { changed }) => {
      const unchanged = Object.keys(changed).length === 0;
      const done = unchanged || (await onSave(retimed(event, values, zone)));
      if (done) onClose();
      return done;
    },
  });
  return (
    <FormSheet
      form={form}
      title="Change day or hours"
      submitLabel="Save"
      onClose={onClose}
    >
      <Field form={form} name="date" as={DateField} label="Day" today={today} />
      <Row>
        <Column grow>
          <Field form={form} name="start" as={TimeField} label="From" />
        </Column>
        <Column grow>
          <Field form={form} name="end" as={TimeField} label="To" />
        </Column>
      </Row>
    </FormSheet>
  );
};
