import { describeLine } from '#rules/notices.js';
import { makeStyles } from '../../theme';
import { Column, Row, StatusWord, Text } from '../../widgets';

const kindOf = ({ before, after }) => {
  if (!before) return { label: 'New', tone: 'success' };
  return after
    ? { label: 'Changed', tone: 'brand' }
    : { label: 'Cancelled', tone: 'error' };
};

/** One thing that changed, with its old value struck out over its new one. */
export const NoticeLine = ({ line, children }) => {
  const styles = useStyles();
  return (
    <Column gap={2} accessible role="group" aria-label={describeLine(line)}>
      <Row between>
        <Text variant="title" style={styles.label}>
          {line.label}
        </Text>
        <StatusWord {...kindOf(line)} />
      </Row>
      {line.before ? (
        <Text variant="small" tone="soft" style={styles.old}>
          {line.before}
        </Text>
      ) : null}
      {line.after ? <Text>{line.after}</Text> : null}
      {children}
    </Column>
  );
};

const useStyles = makeStyles(() => ({
  label: { flexShrink: 1 },
  old: { textDecorationLine: 'line-through' },
}));
