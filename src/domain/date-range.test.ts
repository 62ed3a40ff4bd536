import { resolveDateRange } from './date-range';

// Jest runs in Europe/Paris. Date.parse reads a time without an offset as local time.
const CURRENT_TIME = Date.parse('2027-05-31T15:00');
const HOUR_MS = 3_600_000;

describe('resolveDateRange', () => {
  test.each([
    ['thisMonth', '2027-05-01', '2027-05-31'],
    ['last3Months', '2027-02-28', '2027-05-31'],
    ['last12Months', '2026-05-31', '2027-05-31'],
    ['thisYear', '2027-01-01', '2027-05-31'],
    ['lastYear', '2026-01-01', '2026-12-31'],
  ])('%s covers %s to %s', (kind, firstDay, lastDay) => {
    expect(resolveDateRange({ kind }, CURRENT_TIME)).toEqual({
      startTime: Date.parse(`${firstDay}T00:00`),
      endTime: Date.parse(`${lastDay}T23:59:59.999`),
    });
  });

  test('allTime includes timestamps after the current time', () => {
    expect(resolveDateRange({ kind: 'allTime' }, CURRENT_TIME).endTime).toBeGreaterThan(
      Date.parse('9999-12-31'),
    );
  });

  test('extends a custom period to whole local days', () => {
    const period = {
      kind: 'custom',
      startTime: Date.parse('2027-01-05T18:00'),
      endTime: Date.parse('2027-01-07T06:00'),
    };

    expect(resolveDateRange(period, CURRENT_TIME)).toEqual({
      startTime: Date.parse('2027-01-05T00:00+01:00'),
      endTime: Date.parse('2027-01-07T23:59:59.999+01:00'),
    });
  });

  test.each([
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ])('the daylight saving change day %s has %d hours', (day, expectedHourCount) => {
    const noon = Date.parse(`${day}T12:00`);

    const range = resolveDateRange(
      { kind: 'custom', startTime: noon, endTime: noon },
      CURRENT_TIME,
    );

    expect(range.endTime + 1 - range.startTime).toBe(expectedHourCount * HOUR_MS);
  });
});
