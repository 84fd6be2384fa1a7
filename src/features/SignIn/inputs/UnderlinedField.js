import { useState } from 'react';
import { makeStyles } from '../../../theme';
import { FieldFrame, Icon, Row } from '../../../widgets';
import { BareInput } from '../../../widgets/inputs/TextField';

export const UnderlinedField = ({ icon, hint, ...inputProps }) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { label, error } = inputProps;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row
        gap={0}
        style={[
          styles.line,
          focused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <Icon name={icon} tone={focused ? 'brand' : 'soft'} />
        <BareInput
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...inputProps}
        />
      </Row>
    </FieldFrame>
  );
};

const useStyles = makeStyles(palette => ({
  line: {
    marginTop: -6,
    borderBottomWidth: 1.5,
    borderBottomColor: palette.switchOff,
  },
  focused: { borderBottomColor: palette.brandText },
  invalid: { borderBottomColor: palette.error },
}));
