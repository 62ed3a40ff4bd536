import {
  getCaseInsensitiveKey,
  getSearchKey,
  normalizeText,
  parseDecimalText,
  truncateText,
} from './text';

test.each([
  ['  Jean \t\n Paul ', 'Jean Paul'],
  ['Jean\u00a0Paul', 'Jean Paul'],
  ['Jean\u0000Paul', 'Jean Paul'],
  ['Le\u0301o', 'L\u00e9o'],
  ['👩\u200d🍳', '👩\u200d🍳'],
])('normalizeText converts %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  ['ÉLISE', 'e\u0301lise'],
  ['STRAUSS', 'Strauß'],
  ['STRAUẞ', 'Strauß'],
  ['ΝΊΚΟΣ', 'Νίκος'],
])('getCaseInsensitiveKey is equal for %s and %s', (firstText, secondText) => {
  expect(getCaseInsensitiveKey(firstText)).toBe(getCaseInsensitiveKey(secondText));
});

test('getCaseInsensitiveKey differs for texts that differ by a diacritic', () => {
  expect(getCaseInsensitiveKey('Léo')).not.toBe(getCaseInsensitiveKey('Leo'));
});

test('getSearchKey removes case and diacritics', () => {
  expect(getSearchKey('Noël chez FRANÇOIS')).toBe('noel chez francois');
});

describe('parseDecimalText', () => {
  test.each([
    ['40.5', 40.5],
    ['40,5', 40.5],
    [' +12 ', 12],
    ['-250', -250],
    ['−250', -250],
    ['1,', 1],
    ['-0', 0],
  ])('parses %j as %d', (text, expectedValue) => {
    expect(parseDecimalText(text)).toBe(expectedValue);
  });

  test.each(['', '-', '12a', '1e3', '0x10', '1 000', '1,000.5', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimalText(text)).toBeNull();
    },
  );
});

describe('truncateText', () => {
  test('keeps 30 code points', () => {
    expect(truncateText('🃏'.repeat(30))).toBe('🃏'.repeat(30));
  });

  test('replaces the code points after the 30th with an ellipsis', () => {
    expect(truncateText('🃏'.repeat(31))).toBe(`${'🃏'.repeat(30)}…`);
  });
});
