import { createSamplePlayers, SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildGame } from '@test/builders';
import { createProfileLookup, decodeText, replaceIdsWithNames } from '@test/format-helpers';
import { ARBITRARY_PLAYERS, gameArbitrary } from '@test/game-arbitrary';
import { buildLargestGame } from '@test/largest-game';
import { byteMutationArbitrary } from '@test/mutation-arbitraries';
import { pick } from 'es-toolkit/object';
import * as fc from 'fast-check';

import type { Game } from '@/domain/game';
import { isValidGame } from '@/domain/game-validation';
import { unwrapResult } from '@/domain/result';

import { encodeGameCsv } from './csv-export';
import { decodeImportFile } from './import-file';
import { convertScoreSheet } from './score-sheet-conversion';

const NO_DECLARATION = {
  takerId: null,
  contract: null,
  partnerId: null,
  oudlers: null,
  takerPoints: null,
};

function encodeCsv(game: Game, players = ARBITRARY_PLAYERS) {
  return unwrapResult(encodeGameCsv(game, createProfileLookup(players)));
}

async function decodeCsv(bytes: Uint8Array) {
  const content = await decodeImportFile(bytes);
  return content.ok
    ? convertScoreSheet(content.value.sheet, { rowMode: 'deltas', createdAt: 0 })
    : content;
}

function pickCsvFields({ seats, rounds }: Game) {
  const fieldNames = [...Object.keys(NO_DECLARATION), 'dealerPlayerId', 'deltas'];
  return {
    playerIds: seats.map(({ playerId }) => playerId),
    rounds: rounds.map((round) => pick({ ...NO_DECLARATION, ...round }, fieldNames)),
  };
}

test('encodeGameCsv writes a byte order mark, the header and one CRLF row per round', () => {
  const game = buildGame({
    playerCount: 6,
    rounds: [{ partnerId: 'leo', takerPoints: 40.5 }, { kind: 'passed' }, { kind: 'penalty' }],
  });

  expect(Buffer.from(encodeCsv(game, SAMPLE_PLAYERS)).toString().split('\r\n')).toEqual([
    '\uFEFFround,dealer,taker,contract,partner,oudlers,points,Camille,Hugo,Inès,Léo,Margot,Noé',
    '1,Camille,Hugo,garde,Léo,2,40.5,,-104,52,-52,52,52',
    '2,Hugo,,passed,,,,0,,0,0,0,0',
    ',Inès,,penalty,,,,-40,10,,10,10,10',
    '',
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['@home', "'@home"],
  ['007', "'007"],
  ['1/2', "'1/2"],
  ['Vrai', "'Vrai"],
  ["'=x", "''=x"],
  ['Total', "'Total"],
  ['/', "'/"],
  ['A, "B"', '"A, ""B"""'],
  ['a;b', '"a;b"'],
  ["D'Arcy", "D'Arcy"],
])('encodeGameCsv writes the name %s as %s', (name, expectedCell) => {
  const players = createSamplePlayers(['Hugo', name, 'Rose']);
  const game = buildGame({ playerIds: players.map(({ id }) => id) });

  expect(decodeText(encodeCsv(game, players))).toContain(`,Hugo,${expectedCell},Rose`);
});

test('an exported CSV imports with the same names, dealers, declarations and deltas', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, async (game) => {
      const transfer = unwrapResult(await decodeCsv(encodeCsv(game)));

      expect(pickCsvFields(replaceIdsWithNames(transfer))).toEqual(
        pickCsvFields(replaceIdsWithNames({ game, players: ARBITRARY_PLAYERS })),
      );
    }),
    { numRuns: 300 },
  );
});

test('a CSV of 32 seats and 5,000 rounds imports with the same rounds', async () => {
  const { game, players } = buildLargestGame();

  const transfer = unwrapResult(await decodeCsv(encodeCsv(game, players)));

  expect(pickCsvFields(replaceIdsWithNames(transfer))).toEqual(
    pickCsvFields(replaceIdsWithNames({ game, players })),
  );
});

test('a mutated or truncated CSV decodes to a failure or a valid game', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, byteMutationArbitrary, async (game, mutateBytes) => {
      const result = await decodeCsv(mutateBytes(encodeCsv(game)));

      expect(!result.ok || isValidGame(result.value.game)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
