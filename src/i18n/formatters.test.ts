import { formatScore, getFormatters } from './formatters';

const TIMESTAMP = Date.parse('2027-01-09T20:05+01:00');

test.each([
  [270, '+270'],
  [-1248, '−1248'],
  [0, '0'],
  [-0.4, '0'],
  [2.5, '+3'],
  [-2.5, '−3'],
])('formatScore formats %d as %s', (score, expectedText) => {
  expect(formatScore(score)).toBe(expectedText);
});

test.each([
  ['fr-FR', 40.5, '40,5'],
  ['en-GB', 40.5, '40.5'],
  ['en-GB', 41, '41'],
  ['en-GB', 47.26, '47.3'],
  ['fr-FR', -1248, '−1248'],
  ['en-GB', NaN, '—'],
])('formatNumber in %s formats %d as %s', (locale, value, expectedText) => {
  expect(getFormatters(locale).formatNumber(value)).toBe(expectedText);
});

test.each([
  [8.34, '+8,3'],
  [-8.36, '−8,4'],
  [0, '0'],
])('formatAverageScore in French formats %d as %s', (value, expectedText) => {
  expect(getFormatters('fr-FR').formatAverageScore(value)).toBe(expectedText);
});

describe('formatRate', () => {
  test.each([
    [2, 3, '67%'],
    [0, 3, '0%'],
    [0, 0, '—'],
  ])('formats %d of %d as %s', (count, sampleSize, expectedText) => {
    expect(getFormatters('en-GB').formatRate(count, sampleSize)).toBe(expectedText);
  });

  test('puts a no-break space before the French percent sign', () => {
    expect(getFormatters('fr-FR').formatRate(1, 2)).toMatch(/^50[\u00a0\u202f]%$/);
  });
});

test.each([
  ['fr-FR', 'fullDate', '9 janvier 2027'],
  ['en-GB', 'fullDate', '9 January 2027'],
  ['en-US', 'fullDate', 'January 9, 2027'],
  ['fr-FR', 'month', 'janvier 2027'],
  ['fr-FR', 'time', '20:05'],
])('formatDate in %s with the style %s gives %s', (locale, style, expectedText) => {
  expect(getFormatters(locale).formatDate(TIMESTAMP, style)).toBe(expectedText);
});

describe('formatGameName', () => {
  const { formatGameName } = getFormatters('fr-FR');

  beforeEach(() => jest.useFakeTimers({ now: TIMESTAMP }));
  afterEach(() => jest.useRealTimers());

  test('returns the title', () => {
    expect(formatGameName({ title: 'chez Léo', createdAt: TIMESTAMP })).toBe('chez Léo');
  });

  test('returns the capitalised weekday and date for an untitled game of this year', () => {
    expect(formatGameName({ title: null, createdAt: TIMESTAMP })).toBe('Samedi 9 janvier');
  });

  test('includes the year for an untitled game of another year', () => {
    const createdAt = Date.parse('2026-12-31T23:59+01:00');

    expect(formatGameName({ title: null, createdAt })).toBe('31 décembre 2026');
  });
});
