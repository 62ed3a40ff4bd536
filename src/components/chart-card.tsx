import { sortBy } from 'es-toolkit/array';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { formatScore } from '@/i18n/formatters';
import { SPACING } from '@/theme/theme';

import { Avatar } from './avatar';
import { Card } from './card';
import { calculateChartGeometry, type ChartSeries } from './chart-geometry';
import { LineChart } from './line-chart';
import { Box, TABULAR_STYLE, Text } from './primitives';
import { useContentWidth } from './use-content-width';

/** The screen's margins, and the card's padding and border. */
const HORIZONTAL_INSETS = 4 * SPACING.l + 2;

const MIN_DRAG_DISTANCE = 12;

interface ChartCardProps {
  title: string;
  /** Shown opposite the title while no point is selected. */
  caption?: ReactNode;
  /** The chart's text alternative. */
  description: string;
  series: ChartSeries[];
  minHeight: number;
  getPointLabel: (pointIndex: number) => string;
}

/** Touching the chart shows the value of each series at the nearest point. */
export function ChartCard({
  title,
  caption,
  description,
  series,
  minHeight,
  getPointLabel,
}: ChartCardProps): ReactElement {
  const geometry = calculateChartGeometry(series, useContentWidth() - HORIZONTAL_INSETS, minHeight);
  const [pointIndex, setPointIndex] = useState<number | null>(null);
  const touchRef = useRef({ startX: 0, isDragging: false });
  const selectPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    setPointIndex(Math.round(geometry.scaleX.invert(nativeEvent.locationX)));
  // A touch that only moves vertically is a scroll, and selects nothing.
  const handleMove = (event: GestureResponderEvent): void => {
    const touch = touchRef.current;
    if (touch.isDragging || Math.abs(event.nativeEvent.pageX - touch.startX) > MIN_DRAG_DISTANCE) {
      touch.isDragging = true;
      selectPoint(event);
    }
  };

  return (
    <Card title={title} accessory={pointIndex === null ? caption : getPointLabel(pointIndex)}>
      <View
        accessible
        role="img"
        aria-label={description}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => {
          touchRef.current = { startX: nativeEvent.pageX, isDragging: false };
        }}
        onResponderMove={handleMove}
        onResponderRelease={selectPoint}
        style={styles.touchArea}
      >
        <LineChart geometry={geometry} />
        {pointIndex !== null && (
          <Box
            position="absolute"
            top={0}
            bottom={0}
            left={geometry.scaleX(pointIndex)}
            width={1}
            backgroundColor="text"
          />
        )}
      </View>
      {pointIndex !== null && <PointValues series={series} pointIndex={pointIndex} />}
    </Card>
  );
}

function PointValues({
  series,
  pointIndex,
}: {
  series: ChartSeries[];
  pointIndex: number;
}): ReactElement {
  const entries = series.map(({ player, values }) => ({ player, value: values[pointIndex] ?? 0 }));
  return (
    <Box flexDirection="row" flexWrap="wrap" columnGap="m" rowGap="xs">
      {sortBy(entries, [({ value }): number => -value]).map(({ player, value }) => (
        <Box
          key={player.id}
          accessible
          role="group"
          aria-label={`${player.name} ${formatScore(value)}`}
          flexDirection="row"
          alignItems="center"
          gap="xs"
        >
          <Avatar player={player} size={22} />
          <Text variant="sectionLabel" color="text" style={TABULAR_STYLE}>
            {formatScore(value)}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  // locationX is relative to the touched view, so the children must not be touch targets.
  touchArea: { pointerEvents: 'box-only' },
});
