import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/entrance';
import { Touchable } from '@/components/touchable';
import type { PlayerId } from '@/domain/player';
import type { Round, RoundId } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';
import { describeBonuses, describeDeadPlayers, describeRound } from '@/i18n/descriptions';
import { formatScore } from '@/i18n/formatters';
import { useAppTheme } from '@/theme/theme';

import { RoundLabel } from './round-label';
import { type CellRole, getCellFontSize, ScoreCell } from './score-cell';
import type { RowScores } from './scoreboard-rows';
import type { ScoreboardGrid } from './use-scoreboard-grid';

interface RoundRowProps {
  round: Round;
  roundNumber: number;
  /** The round's deltas, or the running totals after it. */
  scores: RowScores;
  showsRunningTotals: boolean;
  rules: RuleSet;
  grid: ScoreboardGrid;
  isHighlighted: boolean;
  isNew: boolean;
  onPress: (roundId: RoundId) => void;
}

function getCellRole(round: Round, playerId: PlayerId): CellRole {
  if (!round.dealtPlayerIds.includes(playerId)) {
    return round.deadPlayerIds.includes(playerId) ? 'dead' : 'absent';
  }
  if (round.kind === 'passed') {
    return 'other';
  }
  if (round.kind === 'penalty') {
    return playerId === round.penalizedPlayerId ? 'taker' : 'other';
  }
  if (playerId === round.takerId) {
    return 'taker';
  }
  return playerId === round.partnerId ? 'partner' : 'other';
}

// Props are compared by value, because running totals are new objects after every save.
export const RoundRow = memo(function RoundRow({
  round,
  roundNumber,
  scores,
  showsRunningTotals,
  rules,
  grid,
  isHighlighted,
  isNew,
  onPress,
}: RoundRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [animatesOnMount] = useState(isNew);
  const { columnSeats, getPlayer, layout } = grid;
  const fontSize = getCellFontSize(scores, layout);
  const bonusNames = round.kind === 'contract' ? describeBonuses(t, round, rules, getPlayer) : [];
  const sentence = compact([
    round.kind !== 'penalty' && t('common.roundNumber', { roundNumber }),
    describeRound(t, round, rules, getPlayer),
    ...bonusNames,
    round.pousseMultiplier > 1 && `×${round.pousseMultiplier}`,
    ...round.dealtPlayerIds.map(
      (playerId) => `${getPlayer(playerId).name} ${formatScore(scores[playerId] ?? 0)}`,
    ),
    describeDeadPlayers(t, round.deadPlayerIds, getPlayer),
  ]).join(', ');
  const row = (
    <Touchable
      aria-label={sentence}
      onPress={() => onPress(round.id)}
      style={[
        styles.row,
        { height: layout.rowHeight, borderColor: colors.border },
        isHighlighted && { backgroundColor: colors.surface },
      ]}
    >
      <RoundLabel
        round={round}
        roundNumber={roundNumber}
        rules={rules}
        hasBonus={bonusNames.length > 0}
        layout={layout}
      />
      {columnSeats.map(({ playerId }) => (
        <ScoreCell
          key={playerId}
          cellRole={getCellRole(round, playerId)}
          score={scores[playerId] ?? 0}
          isRunningTotal={showsRunningTotals}
          width={layout.columnWidth}
          fontSize={fontSize}
        />
      ))}
    </Touchable>
  );
  return animatesOnMount ? (
    <Entrance fromOffsetY={layout.rowHeight / 4} durationMs={450}>
      {row}
    </Entrance>
  ) : (
    row
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
});
