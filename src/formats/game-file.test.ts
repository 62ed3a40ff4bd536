import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildGame } from '@test/builders';
import {
  createProfileLookup,
  decodeText,
  encodeText,
  omitRoundIdsAndTimes,
} from '@test/format-helpers';
import { ARBITRARY_PLAYERS, gameArbitrary } from '@test/game-arbitrary';
import { buildLargestGame } from '@test/largest-game';
import { jsonMutationArbitrary } from '@test/mutation-arbitraries';
import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import type { Game } from '@/domain/game';
import { isValidGame } from '@/domain/game-validation';
import { unwrapResult } from '@/domain/result';

import { encodeGameFile } from './game-file';
import { decodeImportFile } from './import-file';

function encodeFile(game: Game, players = ARBITRARY_PLAYERS) {
  return unwrapResult(encodeGameFile(game, createProfileLookup(players)));
}

test('a game file decodes to the same game, with its player ids', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, async (game) => {
      const { transfer } = unwrapResult(await decodeImportFile(encodeFile(game)));

      expect(omitRoundIdsAndTimes(transfer.game)).toEqual(omitRoundIdsAndTimes(game));
    }),
  );
});

test('a game file of 32 seats and 5,000 rounds decodes to the same game', async () => {
  const { game, players } = buildLargestGame();

  const { transfer } = unwrapResult(await decodeImportFile(encodeFile(game, players)));

  expect(transfer.game).toEqual(game);
});

test('every truncation of a game file returns damagedFile', async () => {
  const game = buildGame({ playerIds: ['camille', 'hugo', 'rose'], rounds: [{}] });
  const bytes = encodeFile(game, SAMPLE_PLAYERS);

  const results = await Promise.all(
    range(1, bytes.length).map((length) => decodeImportFile(bytes.slice(0, length))),
  );

  expect(new Set(results.map(({ error }) => error?.kind))).toEqual(new Set(['damagedFile']));
});

test('a game file with a mutated value decodes to a failure or a valid game', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, jsonMutationArbitrary, async (game, mutateJson) => {
      const result = await decodeImportFile(encodeText(mutateJson(decodeText(encodeFile(game)))));

      expect(!result.ok || isValidGame(result.value.transfer.game)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
