import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { useFormatters } from '@/i18n/formatters';
import { getPlayerLineColor } from '@/theme/accent-palette';
import { FONT_FAMILIES } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';

import { type ChartGeometry, LABEL_RADIUS } from './chart-geometry';

export function LineChart({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const { formatNumber } = useFormatters();
  const { width, height, scaleX, scaleY, ticks, lines } = geometry;
  const [startX = 0, endX = 0] = scaleX.range();
  const labelX = width - LABEL_RADIUS;
  return (
    <Svg aria-hidden width={width} height={height}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={startX}
            x2={endX}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={tick === 0 ? colors.textMuted : colors.border}
            strokeDasharray={tick === 0 ? '2 4' : undefined}
          />
          <SvgText
            x={startX - 6}
            y={scaleY(tick) + 4}
            textAnchor="end"
            fontFamily={FONT_FAMILIES.regular}
            fontSize={11}
            fill={colors.textMuted}
          >
            {formatNumber(tick)}
          </SvgText>
        </G>
      ))}
      {lines.map(({ player, points, endY, labelY }) => (
        <G key={player.id} stroke={getPlayerLineColor(player.color, colorScheme)}>
          <Polyline
            points={points}
            fill="none"
            strokeWidth={2.2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Line x1={endX} y1={endY} x2={labelX} y2={labelY} strokeDasharray="1 2" />
          <Circle cx={labelX} cy={labelY} r={LABEL_RADIUS} fill={player.color} stroke="none" />
          <SvgText
            x={labelX}
            y={labelY + 3.3}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={9}
            fill={colors.onPlayerColor}
            stroke="none"
          >
            {player.initials}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}
