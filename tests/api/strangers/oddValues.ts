import fc from 'fast-check';

/** JSON that `JSON.stringify` cannot write. It travels under its name until `toJson`. */
const rawJson: Record<string, string> = {
  '<deep array>': '['.repeat(15_000) + ']'.repeat(15_000),
  '<deep object>': `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
  '<deep post>': `${'{"type":"blockquote","content":['.repeat(900)}${']}'.repeat(900)}`,
  '<infinity>': '1e999',
  '<many digits>': '9'.repeat(300),
  '<prototype>': '{"__proto__":{"isPremium":true}}',
  '<no toString>': '{"toString":1,"valueOf":1}',
};

export const toJson = (value: unknown) =>
  (JSON.stringify(value) ?? '').replace(/"(<[\w ]+>)"/g, (quoted, name) => rawJson[name] ?? quoted);

export const oddInstants = [
  '1900-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59.999-12:00',
  '2027-06-01T10:00:00+23:59',
  `2027-06-01T10:00:00.${'1'.repeat(140)}Z`,
  '99999-01-01T00:00:00Z',
  '+099999-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59Z',
  '0000-01-01T00:00:00Z',
  '2027-02-30T10:00:00Z',
];

const moments = fc.constantFrom(
  ...oddInstants,
  '1900-01-01',
  '2199-12-31',
  '2196-02-29',
  '99999-01-01',
  '0000-00',
  '2199-13',
);
const numbers = fc.constantFrom(
  0,
  -1,
  0.5,
  99,
  999,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53) + 1,
  1e308,
  '<infinity>',
  '<many digits>',
);
const texts = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom('\0', 'a\0b', '\ud800', 'a\udc00b') },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...[
        '',
        ' ',
        '\u200b',
        "'; --",
        '\\',
        "':* & !(",
        '%_',
        '{{limit}} $t(errors.invalid)',
        '../..',
        'a\r\nb: c',
      ],
      ...[
        '__proto__',
        'constructor',
        'Pacific/Kiritimati',
        'Etc/GMT+12',
        '+01:00',
        'ﷺ'.repeat(30),
        'x'.repeat(3000),
      ],
      ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
    ),
  },
  fc.string({ unit: 'binary' }),
);
const anything = fc.oneof(
  fc.constantFrom(undefined, null, true, false, [], {}, [null], Array(300).fill({}), ...Object.keys(rawJson)),
  fc.jsonValue({ maxDepth: 2 }),
  fc.oneof(moments, numbers, texts),
);

/** Mostly of the valid value's own kind, since those get furthest into the server. */
export function oddValueFor(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid === 'number') return fc.oneof({ weight: 3, arbitrary: numbers }, anything);
  if (typeof valid !== 'string') return anything;
  return fc.oneof({ weight: 3, arbitrary: /^\d{4}-/.test(valid) ? moments : texts }, anything);
}
