import { makeStyles, space } from '../../../theme';
import { Badge, Column, Divider, ListRow, Row, Text } from '../../../widgets';

/** The top of a person's, firm's or vehicle's detail. */
export const RecordSummary = ({ picture, name, caption, badges = [] }) => (
  <Row gap={space.md}>
    {picture}
    <Column gap={space.xs} grow>
      <Text variant="heading">{name}</Text>
      {caption ? (
        <Text variant="small" tone="soft">
          {caption}
        </Text>
      ) : null}
      <Row wrap gap={space.xs}>
        {badges.filter(Boolean).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </Column>
  </Row>
);

export const RecordActions = ({ actions }) => (
  <Column gap={0} style={useStyles().fullBleed}>
    {actions.filter(Boolean).map(action => (
      <Column key={action.title} gap={0}>
        <Divider />
        <ListRow last {...action} />
      </Column>
    ))}
  </Column>
);

const useStyles = makeStyles(() => ({
  fullBleed: { marginHorizontal: -space.md, marginBottom: -space.sm },
}));
