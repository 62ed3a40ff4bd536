import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { type AppSession, launchSeededApp, readAppState, relaunchSession } from '@test/app-session';
import { appendRounds, buildGame } from '@test/builders';
import {
  createProfileLookup,
  omitRoundIdsAndTimes,
  replaceIdsWithNames,
} from '@test/format-helpers';
import { ARBITRARY_PLAYERS, gameArbitrary } from '@test/game-arbitrary';
import { listTakerPoints, pickFile } from '@test/transfer-actions';
import * as fc from 'fast-check';

import type { Game } from '@/domain/game';
import { type ConflictResolution, resolveImportAction } from '@/domain/game-import';
import { addPlayer } from '@/domain/game-seats';
import type { ProfileMapping } from '@/domain/profile-matching';
import { unwrapResult } from '@/domain/result';
import { encodeGameCsv } from '@/formats/csv-export';
import { decodeGameCode, encodeGameCode } from '@/formats/game-code';
import { encodeGameFile } from '@/formats/game-file';

import { restoreGameSnapshotAtom } from './game-actions';
import { importGameAtom, type ImportPlan, planImport } from './game-import';
import { convertScoreSheet } from './import-sources';

const getSampleProfile = createProfileLookup(SAMPLE_PLAYERS);
const GAME = buildGame({
  rounds: [{ takerPoints: 42 }, { takerPoints: 43 }, { takerPoints: 44, petitAuBout: 'attack' }],
});
const EXTENDED_GAME = appendRounds(GAME, [{ takerPoints: 50 }]);
const DIVERGED_GAME = appendRounds(GAME, [{ takerPoints: 60 }]);

function planCodeImport({ store }: AppSession, game: Game, players = SAMPLE_PLAYERS) {
  const code = unwrapResult(encodeGameCode(game, createProfileLookup(players)));
  return planImport(store, unwrapResult(decodeGameCode(code)), {
    isCsv: false,
    chosenMapping: null,
  });
}

async function planFileImport(
  session: AppSession,
  game: Game,
  chosenMapping: ProfileMapping | null = null,
) {
  const { transfer } = unwrapResult(
    await pickFile(session, unwrapResult(encodeGameFile(game, getSampleProfile))),
  );
  return planImport(session.store, transfer, { isCsv: false, chosenMapping });
}

async function planCsvImport(session: AppSession, game: Game) {
  const { sheet } = unwrapResult(
    await pickFile(session, unwrapResult(encodeGameCsv(game, getSampleProfile))),
  );
  const transfer = unwrapResult(convertScoreSheet(sheet, { rowMode: 'deltas', createdAt: 0 }));
  return planImport(session.store, transfer, { isCsv: true, chosenMapping: null });
}

function confirmImport(
  { store }: AppSession,
  plan: ImportPlan,
  resolution: ConflictResolution = 'keepLocal',
) {
  return store.set(importGameAtom, plan, resolveImportAction(plan.match, resolution));
}

async function importIntoEmptyApp(game: Game, senderPlayers = SAMPLE_PLAYERS) {
  const session = await launchSeededApp({ players: [] });
  unwrapResult(confirmImport(session, planCodeImport(session, game, senderPlayers)));
  const { games, players } = readAppState(session);
  return { game: games[0], players };
}

describe('a game that is not on the phone', () => {
  test('is stored as an equal copy with a sourceGameId', async () => {
    await fc.assert(
      fc.asyncProperty(gameArbitrary, async (game) => {
        const copy = await importIntoEmptyApp(game, ARBITRARY_PLAYERS);

        expect(omitRoundIdsAndTimes(replaceIdsWithNames(copy))).toEqual({
          ...omitRoundIdsAndTimes(replaceIdsWithNames({ game, players: ARBITRARY_PLAYERS })),
          id: expect.not.stringContaining(game.id),
          sourceGameId: game.id,
        });
      }),
      { numRuns: 30 },
    );
  });

  test('keeps its sourceGameId through three transfers', async () => {
    const firstCopy = await importIntoEmptyApp(GAME);
    const secondCopy = await importIntoEmptyApp(firstCopy.game, firstCopy.players);

    const thirdCopy = await importIntoEmptyApp(secondCopy.game, secondCopy.players);

    expect(thirdCopy.game.sourceGameId).toBe('game-1');
  });

  test('is not written by planImport', async () => {
    const session = await launchSeededApp({ players: [] });

    planCodeImport(session, GAME);

    expect(readAppState(await relaunchSession(session))).toMatchObject({ games: [], players: [] });
  });

  test('leaves no profile when a later statement fails', async () => {
    const session = await launchSeededApp({ players: [] });
    const plan = planCodeImport(session, GAME);
    // Statement 1 is BEGIN and the next 4 insert the profiles, so 12 is part of the game.
    session.database.failStatement(12);

    const result = confirmImport(session, plan);

    expect(result.error.kind).toBe('writeFailed');
    expect(readAppState(await relaunchSession(session))).toMatchObject({ games: [], players: [] });
  });
});

describe('profiles', () => {
  const RENAMED_PLAYERS = SAMPLE_PLAYERS.map((player) =>
    player.id === 'leo' ? { ...player, name: 'Léopold' } : player,
  );

  test('a name matches an archived profile in another letter case, which stays unchanged', async () => {
    const localProfile = { ...SAMPLE_PLAYERS[3], id: 'local-leo', name: 'LÉO', archived: true };
    const session = await launchSeededApp({ players: [localProfile] });

    confirmImport(session, planCodeImport(session, GAME));

    expect(readAppState(session).players).toMatchObject([
      { name: 'Camille' },
      { name: 'Hugo' },
      { name: 'Inès' },
      localProfile,
    ]);
  });

  test('a game file matches a renamed profile by id', async () => {
    const session = await launchSeededApp({ players: RENAMED_PLAYERS });

    expect((await planFileImport(session, GAME)).mapping.leo).toBe('leo');
  });

  test('a code of a local game matches a renamed profile by position', async () => {
    const session = await launchSeededApp({ players: RENAMED_PLAYERS, games: [GAME] });

    expect(planCodeImport(session, GAME).mapping['seat-3']).toBe('leo');
  });

  test('profiles created from a game file keep their ids', async () => {
    const session = await launchSeededApp({ players: [] });

    confirmImport(session, await planFileImport(session, GAME));

    expect(readAppState(session).players.map(({ id }) => id)).toEqual([
      'camille',
      'hugo',
      'ines',
      'leo',
    ]);
  });

  test('profiles created from a code do not match the placeholder ids of the next code', async () => {
    const session = await launchSeededApp({ players: [] });
    confirmImport(session, planCodeImport(session, GAME));

    const plan = planCodeImport(
      session,
      buildGame({ id: 'game-2', playerIds: ['noe', 'rose', 'yann'] }),
    );

    expect(Object.values(plan.mapping)).toEqual([null, null, null]);
  });

  test('choosing a new profile does not overwrite the local profile with that id', async () => {
    const session = await launchSeededApp({ players: SAMPLE_PLAYERS.slice(0, 4) });
    const mapping = { camille: 'camille', hugo: 'hugo', ines: 'ines', leo: null };

    confirmImport(session, await planFileImport(session, GAME, mapping));

    expect(readAppState(session).players.map(({ name }) => name)).toEqual([
      'Camille',
      'Hugo',
      'Inès',
      'Léo',
      'Léo 2',
    ]);
  });
});

describe('a code of a local game', () => {
  test('is identical after a transfer to another phone and back', async () => {
    await fc.assert(
      fc.asyncProperty(gameArbitrary, async (game) => {
        const session = await launchSeededApp({ players: ARBITRARY_PLAYERS, games: [game] });
        const copy = await importIntoEmptyApp(game, ARBITRARY_PLAYERS);

        expect(planCodeImport(session, copy.game, copy.players).match.relation).toBe('identical');
      }),
      { numRuns: 20 },
    );
  });

  test.each([
    ['an identical', EXTENDED_GAME],
    ['an older', GAME],
    ['a diverged', DIVERGED_GAME],
  ])('changes nothing by default for %s game', async (_description, incomingGame) => {
    const session = await launchSeededApp({ games: [EXTENDED_GAME] });

    confirmImport(session, planCodeImport(session, incomingGame));

    expect(readAppState(session).games).toEqual([EXTENDED_GAME]);
  });

  test('updates the local game for an extension', async () => {
    const session = await launchSeededApp({ games: [GAME] });

    const result = confirmImport(session, planCodeImport(session, EXTENDED_GAME));

    expect(result.value).toBe('game-1');
    expect(listTakerPoints(session)).toEqual([[42, 43, 44, 50]]);
  });

  test('overwrites the local rounds with replace', async () => {
    const session = await launchSeededApp({ games: [EXTENDED_GAME] });

    confirmImport(session, planCodeImport(session, DIVERGED_GAME), 'replace');

    expect(listTakerPoints(session)).toEqual([[42, 43, 44, 60]]);
  });

  test('can be undone after replace', async () => {
    const session = await launchSeededApp({ games: [EXTENDED_GAME] });
    confirmImport(session, planCodeImport(session, GAME), 'replace');

    session.store.set(restoreGameSnapshotAtom);

    expect(readAppState(session).games).toEqual([EXTENDED_GAME]);
  });

  test('adds one copy with keepBoth, even when it is imported twice', async () => {
    const session = await launchSeededApp({ games: [EXTENDED_GAME] });
    confirmImport(session, planCodeImport(session, DIVERGED_GAME), 'keepBoth');

    confirmImport(session, planCodeImport(session, DIVERGED_GAME), 'keepBoth');

    expect(listTakerPoints(session)).toEqual([
      [42, 43, 44, 50],
      [42, 43, 44, 60],
    ]);
  });
});

describe('a CSV', () => {
  test.each([
    ['identical', EXTENDED_GAME],
    ['extension', appendRounds(EXTENDED_GAME, [{}])],
    ['different', GAME],
  ])('of a local game has the relation %s', async (relation, incomingGame) => {
    const session = await launchSeededApp({ games: [EXTENDED_GAME] });

    expect((await planCsvImport(session, incomingGame)).match.relation).toBe(relation);
  });

  describe('exported before or after addPlayer', () => {
    const joinedGame = appendRounds(unwrapResult(addPlayer(GAME, 'margot', 4)), [{}]);

    test('is recognised when the local game has the added player', async () => {
      const session = await launchSeededApp({ games: [joinedGame] });

      expect((await planCsvImport(session, GAME)).match.relation).toBe('different');
    });

    test('seats the added player paused when the local game lacks them', async () => {
      const session = await launchSeededApp({ games: [GAME] });

      confirmImport(session, await planCsvImport(session, joinedGame));

      expect(readAppState(session).games.map(({ seats }) => seats.at(-1))).toEqual([
        { playerId: 'margot', state: 'paused' },
      ]);
    });
  });

  describe('that was imported before the code of its game', () => {
    let session: AppSession;

    beforeEach(async () => {
      session = await launchSeededApp({ games: [] });
      confirmImport(session, await planCsvImport(session, GAME));
    });

    test('has the relation csvOriginal', () => {
      expect(planCodeImport(session, GAME).match.relation).toBe('csvOriginal');
    });

    test('is replaced by the game with its bonuses', () => {
      confirmImport(session, planCodeImport(session, GAME));

      expect(readAppState(session).games).toMatchObject([
        { rounds: [{}, {}, { petitAuBout: 'attack' }] },
      ]);
    });

    test('is identical to that code once replaced', () => {
      confirmImport(session, planCodeImport(session, GAME));

      expect(planCodeImport(session, GAME).match.relation).toBe('identical');
    });
  });

  test('of another game of the same players is stored without a sourceGameId', async () => {
    const session = await launchSeededApp({ games: [GAME] });

    confirmImport(session, await planCsvImport(session, buildGame({ rounds: [{}] })));

    expect(readAppState(session).games.map(({ sourceGameId }) => sourceGameId)).toEqual([
      null,
      null,
    ]);
  });

  test('that extends a local game appends an imported round and advances the dealer', async () => {
    const session = await launchSeededApp({ games: [GAME] });

    confirmImport(session, await planCsvImport(session, EXTENDED_GAME));

    expect(readAppState(session).games).toMatchObject([
      {
        dealerPlayerId: 'camille',
        rounds: [...GAME.rounds, { kind: 'imported', takerPoints: 50 }],
      },
    ]);
  });
});

test('planImport does not match a damaged local copy', async () => {
  const session = await launchSeededApp({ games: [GAME] });
  session.database.applyFault('invalidRow');

  expect(planCodeImport(session, GAME).match).toBeNull();
});
