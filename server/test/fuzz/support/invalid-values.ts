import { createHash } from 'node:crypto';
import fc from 'fast-check';

// Too long for a B-tree index entry, even after compression.
const INCOMPRESSIBLE_TEXT = createHash('shake256', {
  outputLength: 3000,
}).digest('hex');

const EDGE_NUMBERS = [
  0,
  -1,
  0.001,
  1.5,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  1e21,
  1e308,
];

const EDGE_TEXTS = [
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '\r\n',
    '🂡',
    '%',
    '_',
    '\\',
    '"',
    "'",
    '(',
    '..',
    '$1',
    '=1+1',
  ],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity'],
  ...[
    '1e400',
    '0x10',
    '1,5',
    '1.234,56',
    '٣',
    '0.0000000001',
    '99999999.99',
    '9'.repeat(30),
  ],
  ...[
    '0000-01-01',
    '0001-01-01',
    '1969-12-31',
    '2026-02-30',
    '9999-12-31',
    '31/02/26',
  ],
  ...[':', 'en:', 'xx:tst-1', 'sealed:x', 'sealed:-1', 'sealed:99999999999'],
  INCOMPRESSIBLE_TEXT,
  `en:${INCOMPRESSIBLE_TEXT}`,
  ...EDGE_NUMBERS.map(String),
];

export const invalidText = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 6 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

/** Excludes the characters for which a whole file is refused as not being UTF-8 text. */
export const invalidCell = invalidText.filter(
  text => !/[\0\ufffd\p{Surrogate}]/u.test(text),
);

export const invalidValue: fc.Arbitrary<unknown> = fc.oneof(
  { arbitrary: invalidText, weight: 3 },
  { arbitrary: fc.constantFrom(...EDGE_NUMBERS), weight: 2 },
  {
    arbitrary: fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }),
    weight: 1,
  },
);

type Entry = [parent: Record<string, unknown>, key: string];

function listEntries(value: unknown): Entry[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const parent = value as Record<string, unknown>;
  return Object.keys(parent).flatMap(key => [
    [parent, key] as Entry,
    ...listEntries(parent[key]),
  ]);
}

/** Replaces one property or element of `validValue`, at any depth, with `replacement`. */
export function replaceOneValue<Value>(
  validValue: fc.Arbitrary<Value>,
  replacement = invalidValue,
) {
  return fc
    .tuple(validValue, fc.noBias(fc.nat()), replacement)
    .map(([value, index, newValue]) => {
      const copy: Value = JSON.parse(JSON.stringify(value));
      const entries = listEntries(copy);
      if (entries.length > 0) {
        const [parent, key] = entries[index % entries.length];
        parent[key] = newValue;
      }
      return copy;
    });
}

/** Truncates `content`, overwrites a few of its bytes, or replaces it with random bytes. */
export function corruptBytes(content: Buffer): fc.Arbitrary<Buffer> {
  const offset = fc.nat(content.length - 1);
  return fc.oneof(
    { arbitrary: offset.map(length => content.subarray(0, length)), weight: 2 },
    {
      arbitrary: fc
        .array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 4 })
        .map(edits => {
          const copy = Buffer.from(content);
          edits.forEach(([index, byte]) => copy.writeUInt8(byte, index));
          return copy;
        }),
      weight: 5,
    },
    { arbitrary: fc.uint8Array().map(bytes => Buffer.from(bytes)), weight: 1 },
  );
}
