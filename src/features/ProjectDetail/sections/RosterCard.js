import { makeStyles, space } from '../../../theme';
import { Awaited, Card, Text } from '../../../widgets';

/** A card of rows that a query fills. `renderRow(item, isLast)` draws one. */
export const RosterCard = ({
  query,
  items = query.data,
  renderRow,
  emptyMessage,
  ...card
}) => {
  const styles = useStyles();

  return (
    <Card flush {...card}>
      {items?.map((item, index) =>
        renderRow(item, index === items.length - 1),
      ) ?? <Awaited query={query} />}
      {items?.length === 0 && (
        <Text variant="small" tone="soft" style={styles.empty}>
          {emptyMessage}
        </Text>
      )}
    </Card>
  );
};

const useStyles = makeStyles(() => ({
  empty: { padding: space.md, paddingTop: space.xs },
}));
