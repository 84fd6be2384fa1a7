import { READING_CHOICES } from '#rules/sheetColumns.js';
import { Banner, Button, Card, ListRow, Text } from '../../../widgets';

const MOST_SHOWN = 50;

const Question = ({
  ask: { option, choices },
  rows: [{ line, message }],
  onChoose,
}) => (
  <Card title={`A question about line ${line}`} icon="help-outline">
    <Text>{message}</Text>
    {choices.map(choice => (
      <Button
        key={choice}
        variant="outline"
        title={READING_CHOICES[option][choice]}
        onPress={() => onChoose({ [option]: choice })}
      />
    ))}
  </Card>
);

export const Refusal = ({ refusal: { ask, rows, message }, onChoose }) => {
  if (ask) return <Question ask={ask} rows={rows} onChoose={onChoose} />;
  if (!rows)
    return (
      <Banner
        tone="error"
        title="This file cannot be imported yet"
        message={message}
      />
    );
  const shown = rows.slice(0, MOST_SHOWN);
  return (
    <>
      <Banner
        tone="error"
        title={
          rows.length > MOST_SHOWN
            ? `The first ${MOST_SHOWN} lines to mend`
            : 'Lines to mend'
        }
        message="Correct them in the file and choose it again, or match the columns differently. Nothing was imported."
      />
      <Card flush>
        {shown.map(row => (
          <ListRow
            key={row.line}
            title={`Line ${row.line}`}
            subtitle={row.message}
            last={row === shown.at(-1)}
          />
        ))}
      </Card>
    </>
  );
};
