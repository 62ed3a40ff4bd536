import { range } from 'es-toolkit/math';

import { getNextLineup } from '@/domain/game';
import { getGameAtom } from '@/state/games';
import { type RoundTarget, saveRoundAtom } from '@/state/round-actions';

import { launchSeededApp } from '../app-session';
import { buildDefaultRounds, buildGame, buildRound } from '../builders';

describe.each([
  { gameCount: 1, roundCount: 2 },
  { gameCount: 1, roundCount: 500 },
  { gameCount: 100, roundCount: 2 },
])('with gameCount=$gameCount and roundCount=$roundCount', ({ gameCount, roundCount }) => {
  const games = range(gameCount).map((index) =>
    buildGame({ id: `game-${index}`, rounds: buildDefaultRounds(roundCount) }),
  );

  /** Includes the statements needed to show the game again. */
  async function listSaveStatements(target: RoundTarget) {
    const { store, database } = await launchSeededApp({ games });
    const game = store.get(getGameAtom('game-0'));
    const startIndex = database.executedStatements.length;
    store.set(saveRoundAtom, game, target, buildRound({}, getNextLineup(game)));
    store.get(getGameAtom('game-0'));
    return database.executedStatements.slice(startIndex);
  }

  test('a launch runs 9 statements', async () => {
    const { database } = await launchSeededApp({ games });

    expect(database.executedStatements).toHaveLength(9);
  });

  test('saving a 4-player round runs 10 statements', async () => {
    expect(await listSaveStatements({ mode: 'append' })).toHaveLength(10);
  });

  test.each(['edit', 'insert'] as const)('an %s at round 1 runs 9 statements', async (mode) => {
    expect(await listSaveStatements({ mode, roundId: 'round-1' })).toHaveLength(9);
  });
});
