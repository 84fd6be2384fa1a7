import { describeConflict } from '#rules/conflicts.js';
import { useCompany } from '../../data';
import { Banner, Column, Text } from '../../widgets';

const MOST_SHOWN = 8;

export const ConflictList = ({ conflicts, title }) => {
  const zone = useCompany().time_zone;
  if (conflicts.length === 0) return null;
  return (
    <Banner tone="warning" title={title}>
      <Column gap={6}>
        {conflicts.slice(0, MOST_SHOWN).map((conflict, index) => (
          <Text key={index} variant="small">
            {describeConflict(conflict, zone)}
          </Text>
        ))}
        {conflicts.length > MOST_SHOWN && (
          <Text variant="label">And {conflicts.length - MOST_SHOWN} more.</Text>
        )}
      </Column>
    </Banner>
  );
};
