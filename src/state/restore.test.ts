import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import type { Fixture } from '@dev/fixtures/seed-database';
import { type AppSession, launchSeededApp, readAppState, relaunchSession } from '@test/app-session';
import { appendRounds, buildGame, buildRules } from '@test/builders';
import { decodeText, omitRoundIds } from '@test/format-helpers';
import { ARBITRARY_PLAYERS, gameArbitrary } from '@test/game-arbitrary';
import { getLastSharedFile } from '@test/test-services';
import { listTakerPoints, pickFile } from '@test/transfer-actions';
import * as fc from 'fast-check';

import { CONFLICT_RESOLUTIONS } from '@/domain/game-import';
import { unwrapResult } from '@/domain/result';
import type { Settings } from '@/domain/settings';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { shareBackupAtom } from './backup';
import { planRestoreAtom, restoreBackupAtom, type RestoreChoices } from './restore';

const GAME = buildGame({ rounds: [{ takerPoints: 42 }] });
const EXTENDED_GAME = appendRounds(GAME, [{ takerPoints: 50 }]);
const DIVERGED_GAME = appendRounds(GAME, [{ takerPoints: 60 }]);
const SETTINGS: Settings = {
  language: 'fr',
  theme: 'blue',
  darkMode: 'on',
  defaultRules: buildRules({ base: 20, miseryEnabled: true }),
  dealDirection: 'counterclockwise',
  pointsMode: 'margin',
  scoreboardMode: 'runningTotals',
};

async function createBackupFile(fixture: Partial<Fixture>): Promise<Uint8Array> {
  const { store, services } = await launchSeededApp(fixture);
  unwrapResult(await store.set(shareBackupAtom));
  return getLastSharedFile(services).bytes;
}

async function planRestore(session: AppSession, file: string | Uint8Array) {
  return session.store.set(planRestoreAtom, unwrapResult(await pickFile(session, file)).backup);
}

async function restoreFile(
  session: AppSession,
  file: string | Uint8Array,
  choices: Partial<RestoreChoices> = {},
) {
  const plan = await planRestore(session, file);
  unwrapResult(
    await session.store.set(restoreBackupAtom, plan, {
      includesSettings: true,
      resolutions: {},
      ...choices,
    }),
  );
}

test('after a reinstall, a restore yields equal games, players and settings', async () => {
  const gamesArbitrary = fc.uniqueArray(gameArbitrary, { maxLength: 4, selector: ({ id }) => id });
  await fc.assert(
    fc.asyncProperty(gamesArbitrary, async (originalGames) => {
      const copies = originalGames.map((game) => ({
        ...game,
        id: `copy-${game.id}`,
        sourceGameId: game.id,
        updatedAt: 42,
      }));
      const fixture = {
        players: ARBITRARY_PLAYERS,
        games: [...originalGames, ...copies],
        settings: SETTINGS,
      };
      const expectedState = readAppState(await launchSeededApp(fixture));
      const session = await launchSeededApp({ players: [] });

      await restoreFile(session, await createBackupFile(fixture));

      const state = readAppState(await relaunchSession(session));
      expect({ ...state, games: state.games.map(omitRoundIds) }).toEqual({
        ...expectedState,
        games: expectedState.games.map(omitRoundIds),
      });
    }),
    { numRuns: 10 },
  );
});

test('a restore updates the atoms without a relaunch', async () => {
  const session = await launchSeededApp({ players: [] });
  const players = SAMPLE_PLAYERS.slice(0, 4);

  await restoreFile(
    session,
    await createBackupFile({ players, games: [GAME], settings: SETTINGS }),
  );

  expect(readAppState(session)).toMatchObject({
    players,
    games: [{ id: 'game-1' }],
    settings: SETTINGS,
  });
});

test('local settings stay when includesSettings is false', async () => {
  const session = await launchSeededApp();

  await restoreFile(session, await createBackupFile({ settings: SETTINGS }), {
    includesSettings: false,
  });

  expect(readAppState(await relaunchSession(session)).settings).toEqual(DEFAULT_SETTINGS);
});

test('an entitlement added to a backup is ignored', async () => {
  const session = await launchSeededApp();
  const json = JSON.parse(decodeText(await createBackupFile({})));

  await restoreFile(session, JSON.stringify({ ...json, entitlement: { premium: true } }));

  expect(readAppState(await relaunchSession(session)).entitlement.premium).toBe(false);
});

test.each([
  ['no copy', []],
  ['an older copy', [GAME]],
  ['a diverged copy', [DIVERGED_GAME]],
])(
  'without a resolution, a backup with %s leaves the local game unchanged',
  async (_description, games) => {
    const session = await launchSeededApp({ games: [EXTENDED_GAME] });

    await restoreFile(session, await createBackupFile({ games }));

    expect(readAppState(session).games).toEqual([EXTENDED_GAME]);
  },
);

test('an extension updates the local game', async () => {
  const session = await launchSeededApp({ games: [GAME] });

  await restoreFile(session, await createBackupFile({ games: [EXTENDED_GAME] }));

  expect(listTakerPoints(session)).toEqual([[42, 50]]);
});

test.each([
  ['replace', [[42, 60]]],
  [
    'keepBoth',
    [
      [42, 50],
      [42, 60],
    ],
  ],
])('the resolution %s yields the points %j', async (resolution, expected) => {
  const session = await launchSeededApp({ games: [EXTENDED_GAME] });

  await restoreFile(session, await createBackupFile({ games: [DIVERGED_GAME] }), {
    resolutions: { 'game-1': resolution },
  });

  expect(listTakerPoints(session)).toEqual(expected);
});

test.each(CONFLICT_RESOLUTIONS)('a second restore with %s changes nothing', async (resolution) => {
  const session = await launchSeededApp({
    players: SAMPLE_PLAYERS.slice(0, 4),
    games: [EXTENDED_GAME],
  });
  const file = await createBackupFile({
    games: [DIVERGED_GAME, buildGame({ id: 'game-2', playerCount: 6, rounds: [{}] })],
  });
  const choices = { resolutions: { 'game-1': resolution } };
  await restoreFile(session, file, choices);
  const expectedState = readAppState(session);

  await restoreFile(session, file, choices);

  expect(readAppState(session)).toEqual(expectedState);
});

test('a restored game uses the local profile of the same name', async () => {
  const session = await launchSeededApp({ players: [{ ...SAMPLE_PLAYERS[3], id: 'local-leo' }] });

  await restoreFile(session, await createBackupFile({ games: [GAME] }));

  expect(readAppState(session).games[0].rounds[0].deltas).toEqual({
    camille: 156,
    hugo: -52,
    ines: -52,
    'local-leo': -52,
  });
});

describe('onto a CSV import of the same game', () => {
  const deltas = { camille: 156, hugo: -52, ines: -52, leo: -52 };
  const csvGame = buildGame({ id: 'csv-game', rounds: [{ kind: 'imported', deltas }] });

  test('a restore replaces the CSV import', async () => {
    const session = await launchSeededApp({ games: [csvGame] });

    await restoreFile(session, await createBackupFile({ games: [GAME] }));

    expect(listTakerPoints(session)).toEqual([[42]]);
  });

  test('a restore keeps both of two games that match the CSV import', async () => {
    const session = await launchSeededApp({ games: [csvGame] });

    await restoreFile(
      session,
      await createBackupFile({ games: [GAME, { ...GAME, id: 'game-2' }] }),
    );

    expect(listTakerPoints(session)).toEqual([[42], [42]]);
  });
});
