import { getPlayingDayStart } from './playing-day';

test.each([
  ['2027-01-09T05:00', '2027-01-09T05:00'],
  ['2027-01-09T23:59', '2027-01-09T05:00'],
  ['2027-01-10T00:00', '2027-01-09T05:00'],
  ['2027-01-10T04:59:59.999', '2027-01-09T05:00'],
  // The two daylight saving changes.
  ['2027-03-28T04:30', '2027-03-27T05:00'],
  ['2027-10-31T05:30', '2027-10-31T05:00'],
])('getPlayingDayStart(%s) returns %s', (localTime, expectedTime) => {
  expect(getPlayingDayStart(Date.parse(localTime))).toBe(Date.parse(expectedTime));
});
