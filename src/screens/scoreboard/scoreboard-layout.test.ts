import { getSamplePlayerIds } from '@dev/fixtures/sample-players';
import * as fc from 'fast-check';

import { createActiveSeats } from '@/domain/seating';

import { calculateScoreboardLayout, getColumnSeats } from './scoreboard-layout';

describe('calculateScoreboardLayout', () => {
  test.each([3, 4, 5, 6, 7, 8])('fits %d columns in 360 pt', (columnCount) => {
    expect(calculateScoreboardLayout(columnCount, 360, 1)).toMatchObject({
      scrollsHorizontally: false,
      gridWidth: expect.closeTo(360),
    });
  });

  test.each([
    [9, 1],
    [32, 1],
    [8, 1.3],
    [5, 2],
  ])('scrolls %d columns at fontScale=%d in 360 pt', (columnCount, fontScale) => {
    expect(calculateScoreboardLayout(columnCount, 360, fontScale).scrollsHorizontally).toBe(true);
  });

  test.each([
    [10, 390, 1, 7.5],
    [5, 360, 2, 3.5],
  ])(
    '%d columns in %d pt at fontScale=%d show %d of them',
    (columnCount, availableWidth, fontScale, expectedVisibleCount) => {
      const { labelWidth, columnWidth } = calculateScoreboardLayout(
        columnCount,
        availableWidth,
        fontScale,
      );

      expect((availableWidth - labelWidth) / columnWidth).toBeCloseTo(expectedVisibleCount);
    },
  );

  test.each([
    [3, 'full'],
    [4, 'full'],
    [5, 'inline'],
    [6, 'stacked'],
  ])('%d columns have labelStyle=%s', (columnCount, expectedStyle) => {
    expect(calculateScoreboardLayout(columnCount, 360, 1).labelStyle).toBe(expectedStyle);
  });

  test.each([
    [0.8, 1],
    [1.5, 1.5],
    [3.1, 2],
  ])('clamps fontScale=%d to textScale=%d', (fontScale, expectedScale) => {
    expect(calculateScoreboardLayout(4, 360, fontScale).textScale).toBe(expectedScale);
  });

  test('keeps a row at least 44 pt high with small system text', () => {
    expect(calculateScoreboardLayout(8, 360, 0.8).rowHeight).toBeGreaterThanOrEqual(44);
  });

  test('gridWidth equals availableWidth when scrollsHorizontally is false', () => {
    const inputArbitrary = fc.record({
      columnCount: fc.integer({ min: 3, max: 8 }),
      availableWidth: fc.integer({ min: 320, max: 1024 }),
      fontScale: fc.double({ min: 0.8, max: 3, noNaN: true }),
    });

    fc.assert(
      fc.property(inputArbitrary, ({ columnCount, availableWidth, fontScale }) => {
        const layout = calculateScoreboardLayout(columnCount, availableWidth, fontScale);
        fc.pre(!layout.scrollsHorizontally);

        expect(layout.gridWidth).toBeCloseTo(availableWidth);
      }),
    );
  });
});

describe('getColumnSeats', () => {
  const inactiveSeats = [
    { playerId: 'basile', state: 'removed' },
    { playerId: 'alice', state: 'paused' },
  ];

  test('keeps the seat order of 8 columns', () => {
    const seats = [...inactiveSeats, ...createActiveSeats(getSamplePlayerIds(6))];

    expect(getColumnSeats(seats)).toEqual(seats);
  });

  test('puts the active players of 9 columns first', () => {
    const activeSeats = createActiveSeats(getSamplePlayerIds(7));

    expect(getColumnSeats([...inactiveSeats, ...activeSeats])).toEqual([
      ...activeSeats,
      ...inactiveSeats,
    ]);
  });
});
