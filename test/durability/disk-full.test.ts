import { getNextLineup } from '@/domain/game';
import { deleteGameAtom } from '@/state/game-actions';
import { getGameAtom } from '@/state/games';
import { saveRoundAtom } from '@/state/round-actions';

import { type AppSession, launchSeededApp, readAppState, relaunchSession } from '../app-session';
import { buildDefaultRounds, buildGame, buildRound } from '../builders';

function saveNextRound({ store }: AppSession) {
  const game = store.get(getGameAtom('game-1'));
  return store.set(saveRoundAtom, game, { mode: 'append' }, buildRound({}, getNextLineup(game)));
}

const getRoundCount = ({ store }: AppSession) => store.get(getGameAtom('game-1')).rounds.length;

/** Forbids the file to grow, then saves rounds until SQLite itself returns an error. */
async function saveRoundsUntilFailure() {
  const games = [buildGame(), buildGame({ id: 'old-game', rounds: buildDefaultRounds(200) })];
  const app = await launchSeededApp({ games });
  // SQLite raises a limit below the current page count to that count.
  app.database.getSqlite().run('PRAGMA max_page_count = 1');
  let savedRoundCount = 0;
  let result = saveNextRound(app);
  while (result.ok) {
    savedRoundCount += 1;
    result = saveNextRound(app);
  }
  return { app, savedRoundCount, error: result.error };
}

test('Save returns storageFull on SQLITE_FULL', async () => {
  const { error } = await saveRoundsUntilFailure();

  expect(error).toEqual({ kind: 'storageFull', details: 'database or disk is full' });
});

test('the reopened database holds exactly the rounds saved before SQLITE_FULL', async () => {
  const { app, savedRoundCount } = await saveRoundsUntilFailure();
  const stateInMemory = readAppState(app);

  const relaunchedApp = await relaunchSession(app);

  expect(getRoundCount(relaunchedApp)).toBe(savedRoundCount);
  expect(readAppState(relaunchedApp)).toEqual(stateInMemory);
});

test('Save succeeds on the same connection once the file can grow', async () => {
  const { app, savedRoundCount } = await saveRoundsUntilFailure();
  app.database.getSqlite().run('PRAGMA max_page_count = 100000');

  saveNextRound(app);

  expect(getRoundCount(await relaunchSession(app))).toBe(savedRoundCount + 1);
});

test('Save succeeds once the deletion of another game has freed pages', async () => {
  const { app, savedRoundCount } = await saveRoundsUntilFailure();
  app.store.set(deleteGameAtom, 'old-game');

  saveNextRound(app);

  expect(getRoundCount(await relaunchSession(app))).toBe(savedRoundCount + 1);
});
