import { FieldFrame, Segments } from '../../../widgets';

const LAYOUTS = [2, 3].map(value => ({ value, label: `${value} per page` }));

export const LayoutField = ({ label, icon, error, value, onChange }) => (
  <FieldFrame label={label} icon={icon} error={error}>
    <Segments
      label={label}
      options={LAYOUTS}
      value={value}
      onChange={onChange}
    />
  </FieldFrame>
);
