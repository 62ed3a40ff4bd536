import assert from 'node:assert/strict';

import { createRandom, type Random } from '@dev/fixtures/random';
import { sum } from 'es-toolkit/math';

import { selectAllGameIds } from '@/database/game-lookup-queries';
import { selectGame } from '@/database/game-queries';
import type { Game, GameId } from '@/domain/game';
import { unwrapResult } from '@/domain/result';
import { undoSnapshotAtom } from '@/state/commit';
import { databaseAtom } from '@/state/dependencies';
import { restoreGameSnapshotAtom } from '@/state/game-actions';
import { getGameAtom } from '@/state/games';

import { type AppSession, launchSeededApp, readAppState, relaunchSession } from '../app-session';
import { installFakeClock, seedUuids } from './deterministic-environment';
import { assertGameInvariants } from './game-invariants';
import type { ModelContext } from './model-action';
import { GAME_ACTIONS } from './model-game-actions';
import { LIBRARY_ACTIONS } from './model-library-actions';
import { TRANSFER_ACTIONS } from './model-transfer-actions';

const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 1000);
const SEED = Number(process.env.TEST_SEED ?? 1);
/** Bounds the data, so that the duration is linear in `ACTION_COUNT`. */
const MAX_GAME_COUNT = 3;
const UNDO_PERCENTAGE = 15;
const RELAUNCH_PERCENTAGE = 2;
const GAME_SWITCH_PERCENTAGE = 10;

const ACTIONS = { ...GAME_ACTIONS, ...LIBRARY_ACTIONS, ...TRANSFER_ACTIONS };
const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(([name, { weight = 1 }]) =>
  Array<string>(weight).fill(name),
);

interface Model {
  app: AppSession;
  random: Random;
  /** Each game as it was after the last action that was allowed to write it. */
  expectedGames: Map<GameId, Game>;
  currentGameId: GameId | null;
  lastExports: ModelContext['lastExports'];
  /** The number of committed transactions. */
  writeCountByAction: Record<string, number>;
}

function recordWrite({ writeCountByAction }: Model, actionName: string) {
  writeCountByAction[actionName] = (writeCountByAction[actionName] ?? 0) + 1;
}

function pickGame(model: Model): Game | null {
  const { app, random, expectedGames } = model;
  if (expectedGames.size === 0) {
    return null;
  }
  if (!expectedGames.has(model.currentGameId) || random.nextBoolean(GAME_SWITCH_PERCENTAGE)) {
    model.currentGameId = random.pickItem([...expectedGames.keys()]);
  }
  return app.store.get(getGameAtom(model.currentGameId));
}

function pickActionName({ random, expectedGames }: Model, game: Game | null): string {
  if (!game) {
    return 'startGame';
  }
  if (expectedGames.size > MAX_GAME_COUNT) {
    return 'deleteGame';
  }
  return random.pickItem(
    WEIGHTED_ACTION_NAMES.filter((name) => game.rounds.length > 0 || !ACTIONS[name].requiresRound),
  );
}

/** Compares the game in SQLite with the one in memory, and makes it the expected one. */
function verifyWrittenGame({ app: { store }, expectedGames }: Model, gameId: GameId) {
  const storedGame = selectGame(store.get(databaseAtom), gameId);
  assert.deepEqual(storedGame, store.get(getGameAtom(gameId)));
  if (storedGame) {
    assertGameInvariants(storedGame);
    expectedGames.set(gameId, storedGame);
  } else {
    expectedGames.delete(gameId);
  }
  return storedGame;
}

function assertStoredGamesAreExpected({ app, expectedGames }: Model) {
  const database = app.store.get(databaseAtom);
  const storedGames = selectAllGameIds(database).map((gameId) => selectGame(database, gameId));
  assert.deepEqual(new Map(storedGames.map((game) => [game.id, game])), expectedGames);
}

async function runAndVerifyAction(model: Model, actionName: string, game: Game | null) {
  const { app, random, lastExports, expectedGames } = model;
  const { runAction, assertPostcondition, writesOtherGames } = ACTIONS[actionName];
  if (writesOtherGames) {
    assertStoredGamesAreExpected(model);
  }
  const statementIndex = app.database.executedStatements.length;

  const result = await runAction({ ...app, random, game, lastExports });
  // Gives each action its own timestamp, and lets a pending draft be stored.
  jest.advanceTimersByTime(60_000);

  const hasCommitted = app.database.executedStatements.includes('COMMIT', statementIndex);
  if (!result.ok) {
    assert.notEqual(result.error.kind, 'writeFailed', JSON.stringify(result.error));
    assert(!hasCommitted, 'A refused action must not commit');
    return;
  }
  if (hasCommitted) {
    recordWrite(model, actionName);
  }
  const gameIds = writesOtherGames ? selectAllGameIds(app.store.get(databaseAtom)) : [game.id];
  for (const gameId of gameIds) {
    const previousGame = expectedGames.get(gameId);
    const storedGame = verifyWrittenGame(model, gameId);
    assert.equal(
      storedGame === null,
      actionName === 'deleteGame',
      'Only deleteGame deletes a game',
    );
    if (storedGame && previousGame) {
      assertPostcondition?.(storedGame, previousGame);
    }
  }
}

function undoAndVerify(model: Model, previousGame: Game) {
  unwrapResult(model.app.store.set(restoreGameSnapshotAtom));
  recordWrite(model, 'undo');
  assert.deepEqual(verifyWrittenGame(model, previousGame.id), previousGame);
}

async function relaunchAndVerify(model: Model) {
  const previousState = readAppState(model.app);
  model.app = await relaunchSession(model.app);
  assert.deepEqual(readAppState(model.app), previousState);
  assertStoredGamesAreExpected(model);
}

async function runStep(model: Model, actionName: string, game: Game | null) {
  const { store } = model.app;
  const previousGames = new Map(model.expectedGames);
  const previousSnapshot = store.get(undoSnapshotAtom);

  await runAndVerifyAction(model, actionName, game);

  const snapshot = store.get(undoSnapshotAtom);
  if (snapshot && snapshot !== previousSnapshot && model.random.nextBoolean(UNDO_PERCENTAGE)) {
    undoAndVerify(model, previousGames.get(snapshot.game.id));
  }
  if (model.random.nextBoolean(RELAUNCH_PERCENTAGE)) {
    await relaunchAndVerify(model);
  }
}

function printWriteCounts({ undo: undoCount, ...writeCounts }: Model['writeCountByAction']) {
  const writeCount = sum(Object.values(writeCounts));
  console.info(
    `${writeCount} of ${ACTION_COUNT} actions wrote; ${undoCount} were undone`,
    writeCounts,
  );
}

test(
  `every invariant holds over ${ACTION_COUNT} random actions with TEST_SEED=${SEED}`,
  async () => {
    installFakeClock();
    seedUuids(SEED);
    const model: Model = {
      app: await launchSeededApp(),
      random: createRandom(SEED),
      expectedGames: new Map(),
      currentGameId: null,
      lastExports: {},
      writeCountByAction: {},
    };

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      const game = pickGame(model);
      const actionName = pickActionName(model, game);
      try {
        await runStep(model, actionName, game);
      } catch (error) {
        throw new Error(`${actionName} failed at actionIndex=${actionIndex}`, { cause: error });
      }
    }
    await relaunchAndVerify(model);

    if (process.env.MODEL_ACTION_COUNT) {
      printWriteCounts(model.writeCountByAction);
    }
    // An action that is always refused would satisfy every invariant without testing anything.
    expect(Object.keys(model.writeCountByAction).sort()).toEqual(
      [...Object.keys(ACTIONS), 'undo'].sort(),
    );
  },
  ACTION_COUNT * 200,
);
