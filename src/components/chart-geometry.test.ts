import { windowed } from 'es-toolkit/array';
import * as fc from 'fast-check';

import { calculateChartGeometry, LABEL_RADIUS, spreadLabelPositions } from './chart-geometry';

const FLOAT_TOLERANCE = 1e-6;

function buildSeries(valueLists: number[][]) {
  return valueLists.map((values, index) => ({ player: { id: String(index) }, values }));
}

test.each([
  { positions: [10, 50, 90], expectedPositions: [10, 50, 90] },
  { positions: [10, 10, 10], expectedPositions: [10, 29, 48] },
  { positions: [100, 100, 100], expectedPositions: [62, 81, 100] },
])(
  'spreadLabelPositions with maxPosition=100 moves $positions to $expectedPositions',
  ({ positions, expectedPositions }) => {
    expect(spreadLabelPositions(positions, 100)).toEqual(expectedPositions);
  },
);

describe('calculateChartGeometry', () => {
  const totalArbitrary = fc.oneof(
    fc.constant(0),
    fc.integer({ min: -100, max: 100 }),
    fc.integer({ min: -99_999, max: 99_999 }),
  );
  const seriesArbitrary = fc
    .array(fc.tuple(fc.constant(0), totalArbitrary, totalArbitrary), {
      minLength: 1,
      maxLength: 32,
      size: 'max',
    })
    .map(buildSeries);
  const chartArbitrary = fc.record({
    series: seriesArbitrary,
    width: fc.integer({ min: 240, max: 1080 }),
    minHeight: fc.integer({ min: 80, max: 400 }),
  });

  test('labels never overlap', () => {
    fc.assert(
      fc.property(chartArbitrary, ({ series, width, minHeight }) => {
        const { lines } = calculateChartGeometry(series, width, minHeight);

        for (const [upperLine, lowerLine] of windowed(lines, 2)) {
          expect(lowerLine.labelY - upperLine.labelY).toBeGreaterThanOrEqual(2 * LABEL_RADIUS);
        }
      }),
    );
  });

  test('labels stay inside the chart', () => {
    fc.assert(
      fc.property(chartArbitrary, ({ series, width, minHeight }) => {
        const { lines, height } = calculateChartGeometry(series, width, minHeight);

        expect(lines[0].labelY - LABEL_RADIUS).toBeGreaterThan(-FLOAT_TOLERANCE);
        expect(lines.at(-1).labelY + LABEL_RADIUS).toBeLessThan(height + FLOAT_TOLERANCE);
      }),
    );
  });

  test('orders the labels by descending final value', () => {
    const { lines } = calculateChartGeometry(
      buildSeries([
        [0, -50],
        [0, 80],
        [0, -30],
      ]),
      300,
      200,
    );

    expect(lines.map(({ player }) => player.id)).toEqual(['1', '2', '0']);
  });

  test('draws a series of zeros along the bottom of the chart', () => {
    const { lines } = calculateChartGeometry(buildSeries([[0, 0]]), 300, 200);

    expect(lines[0].points).toBe('21.0,191.0 272.0,191.0');
  });
});
