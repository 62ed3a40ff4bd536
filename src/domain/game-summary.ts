import { countBy, maxBy, minBy } from 'es-toolkit/array';

import { type Game, getRoundRules } from './game';
import type { PlayerId } from './player';
import { calculateRunningTotals } from './ranking';
import { numberRounds } from './round-numbering';
import { findContractOutcome } from './scoring';

interface ContractTally {
  playerId: PlayerId;
  wonCount: number;
  lostCount: number;
}

interface GameHighlight {
  kind: 'bestRound' | 'worstRound' | 'mostContracts' | 'longestLead';
  playerIds: PlayerId[];
  /** A delta when `roundNumber` is present, otherwise a count. */
  value: number;
  roundNumber?: number;
}

/** One entry per seat. */
export function tallyContracts(game: Game): ContractTally[] {
  const tallies = game.seats.map(({ playerId }) => ({ playerId, wonCount: 0, lostCount: 0 }));
  for (const round of game.rounds) {
    const outcome = findContractOutcome(round, getRoundRules(game, round));
    const tally = tallies.find(({ playerId }) => 'takerId' in round && playerId === round.takerId);
    if (outcome && tally) {
      tally[outcome.isWon ? 'wonCount' : 'lostCount'] += 1;
    }
  }
  return tallies;
}

function findMostFrequentIds(playerIds: PlayerId[]): Pick<GameHighlight, 'playerIds' | 'value'> {
  const counts = Object.entries(countBy(playerIds, (playerId) => playerId));
  const maxCount = Math.max(0, ...counts.map(([, count]) => count));
  return {
    playerIds: counts.filter(([, count]) => count === maxCount).map(([playerId]) => playerId),
    value: maxCount,
  };
}

/** Omits a highlight whose value is 0. */
export function listGameHighlights(game: Game): GameHighlight[] {
  const roundScores = numberRounds(game.rounds).flatMap(({ round, roundNumber }) =>
    round.kind === 'penalty'
      ? []
      : Object.values(round.deltas).map((value) => ({
          playerIds: round.dealtPlayerIds.filter((playerId) => round.deltas[playerId] === value),
          value,
          roundNumber,
        })),
  );
  const takerIds = game.rounds.flatMap((round) =>
    'takerId' in round && round.takerId ? [round.takerId] : [],
  );
  const leaderIds = calculateRunningTotals(game).flatMap((totals, roundIndex) => {
    const maxTotal = Math.max(...Object.values(totals));
    return maxTotal > 0 && game.rounds[roundIndex]?.kind !== 'penalty'
      ? Object.keys(totals).filter((playerId) => totals[playerId] === maxTotal)
      : [];
  });
  const noScore = { playerIds: [], value: 0 };
  const highlights: GameHighlight[] = [
    { kind: 'bestRound', ...(maxBy(roundScores, ({ value }) => value) ?? noScore) },
    { kind: 'worstRound', ...(minBy(roundScores, ({ value }) => value) ?? noScore) },
    { kind: 'mostContracts', ...findMostFrequentIds(takerIds) },
    { kind: 'longestLead', ...findMostFrequentIds(leaderIds) },
  ];
  return highlights.filter(({ value }) => value !== 0);
}
