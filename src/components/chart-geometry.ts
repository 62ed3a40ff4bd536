import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { sortBy, zipWith } from 'es-toolkit/array';

export interface ChartSeries {
  player: { id: string; name: string; initials: string; color: string };
  /** Every series of a chart has the same length, at least 2. */
  values: number[];
}

export interface ChartGeometry {
  width: number;
  height: number;
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  ticks: number[];
  lines: { player: ChartSeries['player']; points: string; endY: number; labelY: number }[];
}

export const LABEL_RADIUS = 9;
const LABEL_SPACING = 2 * LABEL_RADIUS + 1;
const LABEL_COLUMN_WIDTH = 28;
const TICK_CHARACTER_WIDTH = 7;

/** Moves ascending `positions` apart until they are `LABEL_SPACING` apart, none above `maxPosition`. */
export function spreadLabelPositions(positions: number[], maxPosition: number): number[] {
  let previousPosition = -Infinity;
  return positions.map((position, index) => {
    const followingCount = positions.length - 1 - index;
    previousPosition = Math.min(
      Math.max(position, previousPosition + LABEL_SPACING),
      maxPosition - followingCount * LABEL_SPACING,
    );
    return previousPosition;
  });
}

export function calculateChartGeometry(
  series: ChartSeries[],
  width: number,
  minHeight: number,
): ChartGeometry {
  const height = Math.max(minHeight, series.length * LABEL_SPACING);
  const minValue = Math.min(0, ...series.map(({ values }) => Math.min(...values)));
  const maxValue = Math.max(10, ...series.map(({ values }) => Math.max(...values)));
  const bottomY = height - LABEL_RADIUS;
  const scaleY = scaleLinear([minValue, maxValue], [bottomY, LABEL_RADIUS]);
  const ticks = scaleY.ticks(4);
  const axisWidth =
    (Math.max(...ticks.map((tick) => String(tick).length)) + 1) * TICK_CHARACTER_WIDTH;
  const lastIndex = Math.max(...series.map(({ values }) => values.length - 1));
  const scaleX = scaleLinear([0, lastIndex], [axisWidth, width - LABEL_COLUMN_WIDTH]).clamp(true);

  const unlabelledLines = series.map(({ player, values }) => ({
    player,
    points: values
      .map((value, index) => `${scaleX(index).toFixed(1)},${scaleY(value).toFixed(1)}`)
      .join(' '),
    endY: scaleY(values.at(-1) ?? 0),
  }));
  const sortedLines = sortBy(unlabelledLines, ['endY']);
  const endPositions = sortedLines.map(({ endY }) => endY);
  const mirrorPositions = (positions: number[]): number[] =>
    positions.map((position) => height - position).reverse();
  const lowerPositions = spreadLabelPositions(endPositions, bottomY);
  const upperPositions = mirrorPositions(
    spreadLabelPositions(mirrorPositions(endPositions), bottomY),
  );
  // The mean of both directions centres a group of labels on its lines.
  const labelPositions = zipWith(
    lowerPositions,
    upperPositions,
    (lower, upper) => (lower + upper) / 2,
  );
  const lines = sortedLines.map((line, index) => ({
    ...line,
    labelY: labelPositions[index] ?? line.endY,
  }));
  return { width, height, scaleX, scaleY, ticks, lines };
}
