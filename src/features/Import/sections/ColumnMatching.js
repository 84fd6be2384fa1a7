import { useState } from 'react';
import { READING_CHOICES } from '#rules/sheetColumns.js';
import { optionsOf } from '../../../pickers/options';
import { Card, ChoiceField, Text } from '../../../widgets';

export const ColumnMatching = ({ sheet, layout, options, onChoose }) => {
  const columns = options.columns ?? layout.columns;
  const [open, setOpen] = useState(
    sheet.required.some(field => !(field in columns)),
  );
  const headers = layout.headers.map((header, index) => ({
    value: String(index),
    label: header || `Column ${index + 1}`,
  }));
  const unread = layout.headers.filter(
    (header, index) => header && !Object.values(columns).includes(index),
  );

  const match = (field, index) => {
    const { [field]: _replaced, ...others } = columns;
    onChoose({
      columns: index === null ? others : { ...others, [field]: Number(index) },
    });
  };

  return (
    <Card
      title="Columns"
      icon="grid-outline"
      action={{
        label: open ? 'Hide' : 'Match columns',
        onPress: () => setOpen(!open),
      }}
    >
      <Text tone="soft">
        The header is on line {layout.header_line}.{' '}
        {unread.length > 0
          ? `Left out: ${unread.join(', ')}.`
          : 'Every column is read.'}
      </Text>
      {open && (
        <>
          {Object.entries(sheet.columns).map(([field, { label }]) => (
            <ChoiceField
              key={field}
              label={label}
              placeholder="Not in this file"
              clearable
              options={headers}
              value={columns[field]?.toString() ?? null}
              onChange={index => match(field, index)}
            />
          ))}
          <ChoiceField
            label="Text encoding"
            hint="Change this if letters in a CSV file look wrong."
            placeholder="Automatic"
            clearable
            options={optionsOf(READING_CHOICES.encoding)}
            value={options.encoding ?? null}
            onChange={encoding => onChoose({ encoding: encoding ?? undefined })}
          />
        </>
      )}
    </Card>
  );
};
