import fc from 'fast-check';

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '👩‍👩‍👧‍👦',
  'حمام \u202e',
  'ﷺ'.repeat(100),
  '台所',
  "O'Neil; -- %_\\",
  '<b>"&</b>',
  '=1+1',
  'a\r\nb: c',
  '$& ${x} %s',
  '../..',
  '__proto__',
  'constructor',
  'null',
  '-1',
  '1e400',
  '0x10',
  '1.5',
  '99999999999999999999',
  'x'.repeat(201),
  '9'.repeat(5000),
];
const DATES = [
  '2027-03-01',
  '2027-03-02',
  '2027-03-06',
  '2027-03-28',
  '2028-02-29',
  '1900-01-01',
  '2999-12-31',
];
const BAD_DATES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-03-01T25:00:00Z',
];
const TIMES = ['T00:00:00Z', 'T08:00:00+09:00', 'T23:59:59.999-23:59'];
const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308];
const SHAPES = [
  null,
  true,
  [],
  [null],
  [[]],
  {},
  { length: 1 },
  { toString: 1 },
];
const CURSORS = [
  [1],
  ['a'],
  [1.5],
  [1e30, 1e30],
  ['a', 'b'],
  [0.5, 0.5],
  ['a', 'b', 'c'],
  [1, 2, 3],
].map(values => Buffer.from(JSON.stringify(values)).toString('base64url'));

export const oddValue = fc.constantFrom(
  ...ODD_TEXT,
  ...BAD_DATES,
  ...NUMBERS,
  ...SHAPES,
);

const numberFitting = ({
  type,
  minimum,
  exclusiveMinimum = 0,
  maximum = 1e6,
}) => {
  const least = minimum ?? exclusiveMinimum;
  const inside = type === 'integer' ? [2] : [least + 5e-324, least + 0.25];
  return fc.constantFrom(least, 1, maximum, ...inside);
};

const textFitting = ({ format }, name, idsFor) => {
  if (format === 'date') return fc.constantFrom(...DATES);
  if (format === 'date-time')
    return fc.constantFrom(
      ...DATES.flatMap(date => TIMES.map(time => date + time)),
    );
  if (name === 'cursor') return fc.constantFrom(...CURSORS);
  if (format === 'uuid' || /(id|key)s?$/.test(name)) return idsFor(name);
  return fc.constantFrom('Kitchen', 'true', 'Asia/Tokyo', '08:00', ...ODD_TEXT);
};

const objectFitting = (
  { properties, required = [], additionalProperties },
  idsFor,
) => {
  if (!properties)
    return fc.dictionary(
      idsFor(''),
      valueFor(additionalProperties ?? {}, '', idsFor),
      { maxKeys: 2 },
    );
  return fc.record(
    Object.fromEntries(
      Object.entries(properties).map(([name, schema]) => [
        name,
        valueFitting(schema, name, idsFor),
      ]),
    ),
    { requiredKeys: required },
  );
};

/** Values at the edges of what a JSON Schema allows. `idsFor(name)` gives the ids for a field. */
export const valueFitting = (schema, name, idsFor) => {
  const { type, items, prefixItems } = schema;
  const fitting = inner => valueFitting(inner, name, idsFor);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(fitting));
  if (schema.enum || 'const' in schema)
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (prefixItems) return fc.tuple(...prefixItems.map(fitting));
  if (type === 'array') return fc.array(fitting(items), { maxLength: 3 });
  if (type === 'object') return objectFitting(schema, idsFor);
  if (type === 'string') return textFitting(schema, name, idsFor);
  if (type === 'integer' || type === 'number') return numberFitting(schema);
  if (type === 'boolean') return fc.boolean();
  return type === 'null' ? fc.constant(null) : oddValue;
};

/** Mostly values that pass the schema, since only those reach the code behind it. */
export const valueFor = (schema, name, idsFor) =>
  fc.oneof(
    { arbitrary: valueFitting(schema, name, idsFor), weight: 3 },
    { arbitrary: oddValue, weight: 1 },
  );
