import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useScreenNavigation } from '@/components/use-screen-navigation';
import { type Game, getRoundRules } from '@/domain/game';
import type { RoundId } from '@/domain/round';
import { settingsAtom } from '@/state/settings';
import { SPACING } from '@/theme/theme';

import { RoundRow } from './round-row';
import { buildScoreboardRows, type ScoreboardRow } from './scoreboard-rows';
import { SubtotalRow } from './subtotal-row';
import type { ScoreboardGrid } from './use-scoreboard-grid';

/** The number of later rows kept in view below the highlighted one. */
const CONTEXT_ROW_COUNT = 2;

/**
 * The list is inverted so that scroll offset 0 is the last round: opening a long game mounts and
 * measures only the rows on screen.
 */
export function RoundList({ game, grid }: { game: Game; grid: ScoreboardGrid }): ReactElement {
  const { navigateToRoute } = useScreenNavigation();
  const { scoreboardMode } = useAtomValue(settingsAtom);
  const { roundId: linkedRoundId } = useLocalSearchParams<{ roundId?: RoundId }>();
  const listRef = useRef<FlatList<ScoreboardRow>>(null);
  const currentOffsetRef = useRef(0);
  const [isMeasured, setIsMeasured] = useState(false);
  const [initialRounds] = useState(game.rounds);

  const gameId = game.id;
  const { rowHeight } = grid.layout;
  const rows = buildScoreboardRows(game, scoreboardMode).reverse();
  const lastRoundId = game.rounds.at(-1)?.id;
  const hasNewRound = game.rounds.length > initialRounds.length;
  const highlightedRoundId = hasNewRound ? lastRoundId : (linkedRoundId ?? lastRoundId);
  const highlightedIndex = rows.findIndex((row) => row.key === highlightedRoundId);
  const scrollOffset = Math.max(0, highlightedIndex - CONTEXT_ROW_COUNT) * rowHeight;

  useEffect(() => {
    if (isMeasured && scrollOffset !== currentOffsetRef.current) {
      listRef.current?.scrollToOffset({ offset: scrollOffset, animated: false });
    }
  }, [isMeasured, scrollOffset, highlightedRoundId]);

  const openRound = (roundId: RoundId): void =>
    navigateToRoute(`/game/${gameId}/round?mode=edit&roundId=${roundId}`);

  const renderRow = ({ item: row }: { item: ScoreboardRow }): ReactElement =>
    row.kind === 'subtotal' ? (
      <SubtotalRow timestamp={row.timestamp} scores={row.scores} grid={grid} />
    ) : (
      <RoundRow
        round={row.round}
        roundNumber={row.roundNumber}
        scores={row.scores}
        showsRunningTotals={scoreboardMode === 'runningTotals'}
        rules={getRoundRules(game, row.round)}
        grid={grid}
        isHighlighted={row.key === highlightedRoundId}
        isNew={hasNewRound && row.key === lastRoundId}
        onPress={openRound}
      />
    );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialNumToRender={12}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        currentOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={() => setIsMeasured(true)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, the end of the content is the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: SPACING.xs },
});
