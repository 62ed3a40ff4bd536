import { createRandom } from '@dev/fixtures/random';
import { range } from 'es-toolkit/math';

import { PLAYER_COLORS } from '@/domain/player';

import { buildGame, buildRound, GAME_START_TIME } from './builders';

/** 32 seats and 5,000 imported rounds, each with a 7-digit delta for every seat. */
export function buildLargestGame() {
  const random = createRandom(1);
  const players = range(32).map((index) => ({
    id: random.nextUuid(),
    name: `Player ${index} `.padEnd(20, 'é'),
    color: PLAYER_COLORS[0],
    archived: false,
    createdAt: 0,
  }));
  const playerIds = players.map(({ id }) => id);
  const round = buildRound(
    {
      kind: 'imported',
      dealerPlayerId: playerIds[0],
      takerId: playerIds[1],
      partnerId: playerIds[2],
      contract: 'gardeContre',
      oudlers: 3,
      takerPoints: 90.5,
      deltas: Object.fromEntries(
        playerIds.map((id, index) => [id, index % 2 === 0 ? 9_999_999 : -9_999_999]),
      ),
      createdAt: GAME_START_TIME,
    },
    { dealerPlayerId: playerIds[0], dealtPlayerIds: playerIds, deadPlayerIds: [] },
  );
  const game = {
    ...buildGame({ playerIds: playerIds.slice(0, 8) }),
    seats: playerIds.map((playerId, index) => ({
      playerId,
      state: index < 8 ? 'active' : 'paused',
    })),
    rounds: range(5000).map((index) => ({
      ...round,
      id: `round-${index + 1}`,
      ruleSetRevisionId: 0,
    })),
  };
  return { game, players };
}
