import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildGame, buildRules, GAME_START_TIME } from '@test/builders';
import { decodeText, encodeText, omitRoundIds } from '@test/format-helpers';
import { ARBITRARY_PLAYERS, gameArbitrary } from '@test/game-arbitrary';
import { buildLargestGame } from '@test/largest-game';
import { jsonMutationArbitrary } from '@test/mutation-arbitraries';
import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import type { Backup } from '@/domain/game-transfer';
import { isValidGame } from '@/domain/game-validation';
import { unwrapResult } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { decodeBackup, encodeBackup } from './backup';
import { decodeImportFile } from './import-file';

const BACKUP: Backup = {
  createdAt: GAME_START_TIME,
  settings: { ...DEFAULT_SETTINGS, language: 'fr', defaultRules: buildRules({ base: 20 }) },
  players: SAMPLE_PLAYERS,
  games: [buildGame({ rounds: [{}] })],
};

async function encodeBackupText(overrides: Partial<Backup> = {}) {
  return decodeText(unwrapResult(await encodeBackup({ ...BACKUP, ...overrides })));
}

async function decodeBackupText(text: string): Promise<Backup> {
  return unwrapResult(await decodeImportFile(encodeText(text))).backup;
}

test('a backup decodes to the same games, with their id, sourceGameId and timestamps', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, async (game) => {
      const games = [game, { ...game, id: 'copy', sourceGameId: game.id, updatedAt: 42 }];

      const backup = await decodeBackupText(
        await encodeBackupText({ players: ARBITRARY_PLAYERS, games }),
      );

      expect(backup.games.map(omitRoundIds)).toEqual(games.map(omitRoundIds));
    }),
  );
});

test('a backup decodes to the same players and settings', async () => {
  const content = { ...BACKUP, players: ARBITRARY_PLAYERS, games: [] };

  expect(await decodeBackupText(await encodeBackupText(content))).toEqual(content);
});

test('a backup over 2 MB, with games of 32 seats and 5,000 rounds, decodes to the same games', async () => {
  const { game, players } = buildLargestGame();
  const games = [game, { ...game, id: 'game-2' }];

  const backup = await decodeBackupText(await encodeBackupText({ players, games }));

  expect(backup.games).toEqual(games);
});

test('encodeBackup returns exportTooLarge past 25 MB', async () => {
  const players = range(400_000).map(() => SAMPLE_PLAYERS[0]);

  const result = await encodeBackup({ ...BACKUP, players, games: [] });

  expect(result.error).toEqual({ kind: 'exportTooLarge', limit: 25 });
});

test('decodeBackup drops unknown keys', async () => {
  const json = JSON.parse(await encodeBackupText({ games: [] }));
  json.entitlement = { premium: true };
  json.settings.premium = true;
  json.players[0].premium = true;

  expect(unwrapResult(await decodeBackup(json))).toEqual({ ...BACKUP, games: [] });
});

test.each([
  ['a seat without a profile', (json) => json.players.shift()],
  ['a repeated player id', (json) => json.players.push({ ...json.players[0], name: 'Zoé' })],
  ['a repeated name', (json) => json.players.push({ ...json.players[0], id: 'zoe' })],
  ['a repeated game id', (json) => json.games.push(json.games[0])],
  ['an invalid round', (json) => json.games[0].payload.rounds.fill([0, 9])],
  ['a missing round time', (json) => json.games[0].roundTimes.pop()],
  ['no settings', (json) => delete json.settings],
])('decodeBackup returns damagedFile for %s', async (_description, mutateJson) => {
  const json = JSON.parse(await encodeBackupText());
  mutateJson(json);

  expect((await decodeBackup(json)).error).toEqual({ kind: 'damagedFile' });
});

test('a backup with a mutated value decodes to a failure or valid games', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, jsonMutationArbitrary, async (game, mutateJson) => {
      const text = await encodeBackupText({ players: ARBITRARY_PLAYERS, games: [game] });

      const result = await decodeImportFile(encodeText(mutateJson(text)));

      expect(!result.ok || result.value.backup.games.every(isValidGame)).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test('every truncation of a backup is refused', async () => {
  const bytes = encodeText(await encodeBackupText());

  const results = await Promise.all(
    range(1, bytes.length).map((length) => decodeImportFile(bytes.slice(0, length))),
  );

  // A truncation inside a multi-byte character is also invalid UTF-8.
  expect(new Set(results.map(({ error }) => error?.kind))).toEqual(
    new Set(['damagedFile', 'fileNotUtf8']),
  );
});
