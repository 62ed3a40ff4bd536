import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fitFontSize } from '@/components/font-fitting';
import { getScoreTone, TONE_COLORS } from '@/components/tone';
import { formatScore } from '@/i18n/formatters';
import { FONT_FAMILIES } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';

import type { ScoreboardLayout } from './scoreboard-layout';
import type { RowScores } from './scoreboard-rows';

export type CellRole = 'taker' | 'partner' | 'other' | 'dead' | 'absent';

interface ScoreCellProps {
  cellRole: CellRole;
  score: number;
  /** The sign of a running total says nothing about the round, so it has no colour. */
  isRunningTotal: boolean;
  width: number;
  fontSize: number;
}

const ZERO_TEXTS = { other: '0', dead: '·', absent: '' };
const PILL_PADDING_RATIO = 0.07;

export function getCellFontSize(
  scores: RowScores,
  { columnWidth, textScale, labelStyle }: ScoreboardLayout,
): number {
  const textWidth = columnWidth * (1 - 2 * PILL_PADDING_RATIO) - 2;
  // Sizing for 3 digits at least keeps the rows of an ordinary game at one size.
  const texts = [100, ...Object.values(scores)].map(formatScore);
  return fitFontSize(texts, textWidth, {
    min: 6,
    max: (labelStyle === 'stacked' ? 14 : 15) * textScale,
  });
}

/** Uses React Native's own primitives: a screen mounts over a hundred cells. */
export function ScoreCell({
  cellRole,
  score,
  isRunningTotal,
  width,
  fontSize,
}: ScoreCellProps): ReactElement {
  const { colors } = useAppTheme();
  if (cellRole !== 'taker' && cellRole !== 'partner') {
    return (
      <Text
        allowFontScaling={false}
        style={[styles.score, { width, fontSize, color: colors.textMuted }]}
      >
        {score === 0 ? ZERO_TEXTS[cellRole] : formatScore(score)}
      </Text>
    );
  }
  const { background, foreground } = TONE_COLORS[isRunningTotal ? 'neutral' : getScoreTone(score)];
  const pillColors =
    cellRole === 'taker'
      ? { backgroundColor: colors[background], borderColor: colors[background] }
      : { borderColor: colors.border };
  return (
    <View style={[styles.cell, { width }]}>
      <View
        style={[
          styles.pill,
          pillColors,
          { paddingHorizontal: Math.min(6, width * PILL_PADDING_RATIO) },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.score, styles.strongScore, { fontSize, color: colors[foreground] }]}
        >
          {formatScore(score)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  pill: { paddingVertical: 5, borderWidth: 1, borderRadius: 9 },
  score: {
    fontFamily: FONT_FAMILIES.regular,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    includeFontPadding: false,
  },
  strongScore: { fontFamily: FONT_FAMILIES.semibold },
});
