import { isEditable, joinContent } from '#rules/reports.js';
import { discardUnsent } from '../../../data/reports/actions';
import { attempt, Banner, Button, Card, Row, Text } from '../../../widgets';
import { describeFigures } from '../reportWords';

/** The same report was written on another device. Both stay on screen until the author chooses. */
export const DraftClash = ({ report, theirs, sitting }) => {
  const { id, version, status } = theirs;
  const keep = content =>
    attempt(() => sitting.save({ ...content, id, version, status }));
  const keepTheirs = () => {
    sitting.abandonTyping();
    attempt(() => discardUnsent(report));
  };
  const mayChange = isEditable(theirs);
  return (
    <Card>
      <Banner
        tone="warning"
        title="You also wrote this report on another device"
        message={
          mayChange
            ? 'That version is shown here, and this device’s is below. Choose what stays.'
            : `That version is already ${status}, so it cannot change. Copy what you need from below first.`
        }
      />
      <Text selectable>{theirs.work_text || 'No text'}</Text>
      <Text variant="small" tone="soft">
        {describeFigures(theirs)}
      </Text>
      <Row>
        <Button
          grow
          compact
          variant="outline"
          title="Keep that one"
          onPress={keepTheirs}
        />
        {mayChange && (
          <Button
            grow
            compact
            variant="outline"
            title="Keep this one"
            onPress={() => keep({})}
          />
        )}
      </Row>
      {mayChange && (
        <Button
          title="Keep both"
          onPress={() => keep(joinContent(sitting.content(), theirs))}
        />
      )}
    </Card>
  );
};
