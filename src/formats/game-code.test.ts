import { deflateRawSync } from 'node:zlib';

import { generateGame } from '@dev/fixtures/generate-game';
import { createRandom } from '@dev/fixtures/random';
import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildGame, GAME_START_TIME } from '@test/builders';
import {
  createProfileLookup,
  getTotalsByName,
  omitRoundIdsAndTimes,
  replaceIdsWithNames,
} from '@test/format-helpers';
import { ARBITRARY_PLAYERS, gameArbitrary } from '@test/game-arbitrary';
import { byteMutationArbitrary } from '@test/mutation-arbitraries';
import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { isValidGame } from '@/domain/game-validation';
import { unwrapResult } from '@/domain/result';

import { decodeGameCode, encodeGameCode } from './game-code';
import { encodeGamePayload } from './game-payload';

const INVALID_GAME_CODE = { ok: false, error: { kind: 'invalidGameCode' } };
const getProfile = createProfileLookup([...SAMPLE_PLAYERS, ...ARBITRARY_PLAYERS]);
const PAYLOAD = encodeGamePayload(buildGame({ rounds: [{}] }), getProfile);

function compressJson(json: unknown) {
  return deflateRawSync(JSON.stringify(json)).toString('base64');
}

function encodeFivePlayerGame(seed: number, roundCount: number) {
  const random = createRandom(seed);
  const players = SAMPLE_PLAYERS.slice(0, 5).map((player) => ({
    ...player,
    id: random.nextUuid(),
  }));
  const playerIds = players.map(({ id }) => id);
  const game = generateGame(random, { playerIds, createdAt: GAME_START_TIME, roundCount });
  return encodeGameCode(game, createProfileLookup(players));
}

test('decodeGameCode returns the game that encodeGameCode received', () => {
  fc.assert(
    fc.property(gameArbitrary, (game) => {
      const transfer = unwrapResult(decodeGameCode(unwrapResult(encodeGameCode(game, getProfile))));

      expect(omitRoundIdsAndTimes(replaceIdsWithNames(transfer))).toEqual(
        omitRoundIdsAndTimes(replaceIdsWithNames({ game, players: ARBITRARY_PLAYERS })),
      );
    }),
  );
});

test.each([
  { roundCount: 30, maxByteCount: 600 },
  { roundCount: 300, maxByteCount: 2900 },
])(
  '$roundCount rounds of 5 players take at most $maxByteCount bytes',
  ({ roundCount, maxByteCount }) => {
    const byteCounts = range(50).map(
      (seed) => unwrapResult(encodeFivePlayerGame(seed, roundCount)).length,
    );

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(maxByteCount);
  },
);

test('encodeGameCode returns gameTooLargeForQr past 2,900 bytes', () => {
  expect(encodeFivePlayerGame(1, 500).error).toEqual({ kind: 'gameTooLargeForQr' });
});

test('decodeGameCode reads a code compressed by zlib, with surrounding whitespace', () => {
  const transfer = unwrapResult(decodeGameCode(` ${compressJson(PAYLOAD)}\n`));

  expect(getTotalsByName(transfer)).toEqual({ Camille: 150, Hugo: -50, Inès: -50, Léo: -50 });
});

test.each([
  ['an empty string', ''],
  ['plain text', 'Bonjour à tous !'],
  ['uncompressed JSON', JSON.stringify(PAYLOAD)],
  ['compressed null', compressJson(null)],
  ['version 2', compressJson({ ...PAYLOAD, v: 2 })],
  ['more than 256 KB inflated', compressJson({ ...PAYLOAD, padding: 'a'.repeat(256 * 1024) })],
  ['more than 2,900 bytes', compressJson({ ...PAYLOAD, padding: range(2000) })],
])('decodeGameCode returns invalidGameCode for %s', (_description, code) => {
  expect(decodeGameCode(code)).toEqual(INVALID_GAME_CODE);
});

test('decodeGameCode returns invalidGameCode for every truncation', () => {
  const code = unwrapResult(encodeFivePlayerGame(1, 30));

  const acceptedLengths = range(code.length).filter(
    (length) => decodeGameCode(code.slice(0, length)).ok,
  );

  expect(acceptedLengths).toEqual([]);
});

test('decodeGameCode returns a failure or a valid game for mutated bytes', () => {
  fc.assert(
    fc.property(gameArbitrary, byteMutationArbitrary, (game, mutateBytes) => {
      const bytes = Buffer.from(unwrapResult(encodeGameCode(game, getProfile)), 'base64');

      const result = decodeGameCode(Buffer.from(mutateBytes(bytes)).toString('base64'));

      expect(!result.ok || isValidGame(result.value.game)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
