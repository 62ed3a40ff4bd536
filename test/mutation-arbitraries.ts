import * as fc from 'fast-check';

const JSON_VALUE_PATTERN = /"(?:[^"\\]|\\.)*"|-?\d+(?:\.\d+)?|true|false|null/g;
const JSON_REPLACEMENTS = [
  '0',
  '1',
  '2',
  '3',
  '7',
  '-1',
  '0.5',
  '40',
  '1e300',
  'null',
  'true',
  '""',
  '"__proto__"',
  '"constructor"',
  '[]',
  '{}',
  '{"p":[]}',
  '{"d":null}',
  '{"x":[0,0]}',
];

/** A function that replaces one key or scalar of a JSON text. */
export const jsonMutationArbitrary = fc
  .tuple(fc.noBias(fc.nat()), fc.constantFrom(...JSON_REPLACEMENTS))
  .map(([position, replacement]) => (text: string) => {
    const matches = [...text.matchAll(JSON_VALUE_PATTERN)];
    const match = matches[position % matches.length];
    return text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length);
  });

/** A function that replaces one byte, or truncates the input at that byte. */
export const byteMutationArbitrary = fc
  .tuple(fc.noBias(fc.nat()), fc.option(fc.nat(255)))
  .map(([position, newByte]) => (bytes: Uint8Array) => {
    const byteIndex = position % bytes.length;
    return newByte === null
      ? bytes.slice(0, byteIndex)
      : bytes.map((byte, index) => (index === byteIndex ? newByte : byte));
  });
