import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { findRound } from '@/domain/game-rounds';
import type { RoundId } from '@/domain/round';
import { getRoundNumber } from '@/domain/round-numbering';
import type { RoundTarget } from '@/state/round-actions';

import { type GameProps, GameRoute } from '../shared/game-route';
import { NotFoundScreen } from '../shared/not-found-screen';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { EditedRoundForm, InsertedRoundForm, NextRoundForm } from './draft-forms';
import { ImportedRoundForm } from './imported-round-form';
import { PenaltyForm } from './penalty-form';
import type { RoundEntry } from './round-entry';

function RoundEntryContent({ game }: GameProps): ReactElement {
  const { mode, roundId = '' } = useLocalSearchParams<{
    mode?: 'edit' | 'insert' | 'penalty';
    roundId?: RoundId;
  }>();
  const getPlayer = usePlayerLookup(game.seats);
  const createEntry = (target: RoundTarget, roundIndex: number): RoundEntry => ({
    game,
    getPlayer,
    target,
    roundIndex,
    roundNumber: getRoundNumber(game.rounds, roundIndex),
  });

  if (mode !== 'edit' && mode !== 'insert') {
    const entry = createEntry({ mode: 'append' }, game.rounds.length);
    return mode === 'penalty' ? (
      <PenaltyForm entry={entry} round={null} />
    ) : (
      <NextRoundForm entry={entry} />
    );
  }

  const match = findRound(game, roundId);
  if (!match) {
    return <NotFoundScreen reason="missingRound" />;
  }
  const { round, roundIndex } = match;
  const entry = createEntry({ mode, roundId }, roundIndex);
  if (mode === 'insert') {
    return <InsertedRoundForm entry={entry} />;
  }
  switch (round.kind) {
    case 'contract':
    case 'passed':
      return <EditedRoundForm entry={entry} round={round} />;
    case 'penalty':
      return <PenaltyForm entry={entry} round={round} />;
    case 'imported':
      return <ImportedRoundForm entry={entry} round={round} />;
  }
}

export function RoundEntryScreen(): ReactElement {
  return <GameRoute component={RoundEntryContent} />;
}
