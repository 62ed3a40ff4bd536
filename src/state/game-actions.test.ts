import { type AppSession, launchSeededApp, relaunchSession } from '@test/app-session';
import { buildDefaultRounds, buildGame } from '@test/builders';

import { unwrapResult } from '@/domain/result';

import { undoSnapshotAtom } from './commit';
import { flushDraftsAtom, getDraftAtom, selectDraftTakerAtom } from './drafts';
import { applyOwnershipAtom } from './entitlement';
import { deleteGameAtom, restoreGameSnapshotAtom, updateGameAtom } from './game-actions';
import { getGameAtom } from './games';
import { deleteRoundAtom } from './round-actions';
import { updateSettingsAtom } from './settings';

const GAME = buildGame({ rounds: buildDefaultRounds(2) });

let app: AppSession;

const getGame = () => app.store.get(getGameAtom(GAME.id));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchSeededApp({ games: [GAME] });
});

describe('the undo snapshot of a round deletion', () => {
  const EXPECTED_SNAPSHOT = { action: { kind: 'roundDeleted', roundNumber: 2 }, game: GAME };

  beforeEach(() => {
    app.store.set(deleteRoundAtom, getGame(), 'round-2');
  });

  test.each([
    ['a write of the game', () => app.store.set(updateGameAtom, { ...getGame(), title: 'Noël' })],
    ['a write of the settings', () => app.store.set(updateSettingsAtom, { darkMode: 'on' })],
    ['the undo itself', () => app.store.set(restoreGameSnapshotAtom)],
  ])('is cleared by %s', (_description, runWrite) => {
    runWrite();

    expect(app.store.get(undoSnapshotAtom)).toBeNull();
  });

  test('is kept by a draft flush', () => {
    app.store.set(selectDraftTakerAtom, GAME.id, 'hugo');

    app.store.set(flushDraftsAtom);

    expect(app.store.get(undoSnapshotAtom)).toMatchObject(EXPECTED_SNAPSHOT);
  });

  test('is kept by an entitlement update', () => {
    app.store.set(applyOwnershipAtom, { productId: 'premium_unlock', owned: true });

    expect(app.store.get(undoSnapshotAtom)).toMatchObject(EXPECTED_SNAPSHOT);
  });

  test('is kept by a failed write', () => {
    app.database.failStatement();

    app.store.set(updateSettingsAtom, { darkMode: 'on' });

    expect(app.store.get(undoSnapshotAtom)).toMatchObject(EXPECTED_SNAPSHOT);
  });
});

test.each([
  'games',
  'game_players',
  'rule_set_revisions',
  'rounds',
  'round_deltas',
  'round_drafts',
])('deleteGameAtom leaves no row in %s', (tableName) => {
  app.store.set(selectDraftTakerAtom, GAME.id, 'hugo');
  app.store.set(flushDraftsAtom);

  app.store.set(deleteGameAtom, GAME.id);

  expect(app.database.getSqlite().exec(`SELECT count(*) FROM ${tableName}`)[0].values).toEqual([
    [0],
  ]);
});

test.each([
  ['round-1', { kind: 'penaltyDeleted' }],
  ['round-2', { kind: 'roundDeleted', roundNumber: 1 }],
])('with a leading penalty, deleting %s records the action %j', async (roundId, expectedAction) => {
  const game = buildGame({ rounds: [{ kind: 'penalty' }, {}] });
  const { store } = await launchSeededApp({ games: [game] });

  store.set(deleteRoundAtom, game, roundId);

  expect(store.get(undoSnapshotAtom).action).toEqual(expectedAction);
});

test('undoing a game deletion stores the draft that was not yet flushed', async () => {
  app.store.set(selectDraftTakerAtom, GAME.id, 'hugo');
  app.store.set(deleteGameAtom, GAME.id);

  app.store.set(restoreGameSnapshotAtom);

  const { store } = await relaunchSession(app);
  expect(store.get(getDraftAtom(GAME.id))).toMatchObject({ takerId: 'hugo' });
});

test.each([
  ['updateGameAtom', () => app.store.set(updateGameAtom, GAME)],
  ['deleteGameAtom', () => app.store.set(deleteGameAtom, GAME.id)],
])('%s returns gameNotFound for a deleted game', (_atomName, runWrite) => {
  app.store.set(deleteGameAtom, GAME.id);

  expect(runWrite()).toEqual({ ok: false, error: { kind: 'gameNotFound' } });
});

test('deleteGameAtom records no undo snapshot for a damaged game', () => {
  app.database.applyFault('invalidRow');

  unwrapResult(app.store.set(deleteGameAtom, GAME.id));

  expect(app.store.get(undoSnapshotAtom)).toBeNull();
});
