import { makeStyles, radius } from '../../../theme';
import { FieldFrame, IconButton, Row, Text } from '../../../widgets';

/** `less` and `more` are `{label, onPress}`; one without `onPress` is disabled. */
export const Stepper = ({ label, text, less, more }) => {
  const styles = useStyles();
  return (
    <FieldFrame label={label} grow>
      <Row gap={0} style={styles.well}>
        <IconButton icon="remove" disabled={!less.onPress} {...less} />
        <Text variant="label" center aria-live="polite" style={styles.text}>
          {text}
        </Text>
        <IconButton icon="add" disabled={!more.onPress} {...more} />
      </Row>
    </FieldFrame>
  );
};

const useStyles = makeStyles(palette => ({
  well: { borderRadius: radius.sm, backgroundColor: palette.well },
  text: { flex: 1 },
}));
