import { GAME_START_TIME } from '@test/builders';

import { createFileName } from './file-name';

test.each([
  [null, 'tarot-2027-01-09.csv'],
  ['Chez Léo', 'tarot-2027-01-09-chez-leo.csv'],
  ['../a\\b: "2"?', 'tarot-2027-01-09-a-b-2.csv'],
  ['🃏', 'tarot-2027-01-09.csv'],
])('createFileName converts the title %s to %s', (title, expected) => {
  expect(createFileName({ createdAt: GAME_START_TIME, title }, 'csv')).toBe(expected);
});

test('createFileName uses the local date, not the UTC date', () => {
  const createdAt = new Date(2027, 0, 10, 0, 30).getTime();

  expect(createFileName({ createdAt, title: null }, 'pdf')).toBe('tarot-2027-01-10.pdf');
});
