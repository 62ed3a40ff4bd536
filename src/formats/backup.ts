import { keyBy, zipWith } from 'es-toolkit/array';

import { type } from '@/domain/arktype';
import { mapInBatches } from '@/domain/batching';
import type { Game } from '@/domain/game';
import type { Backup } from '@/domain/game-transfer';
import { MAX_BACKUP_MEGABYTES } from '@/domain/limits';
import { type PlayerId, validatePlayerNames } from '@/domain/player';
import { createPlayerLookup } from '@/domain/player-lookup';
import { collectResults, createFailure, createSuccess, type Result } from '@/domain/result';
import { settingsSchema } from '@/domain/settings';

import { type EncodedFile, encodeTextFile } from './file-size';
import { decodeGamePayload, encodeGamePayload, type GamePayloadError } from './game-payload';
import { FORMAT_VERSION, idSchema, timestampSchema } from './payload-schema';

export const BACKUP_FORMAT = 'tarot-backup';

const gameEntrySchema = type({
  id: idSchema,
  updatedAt: timestampSchema,
  /** The payload has each round's day only, and statistics order rounds by their exact time. */
  roundTimes: timestampSchema.array(),
  payload: 'unknown',
});

const backupSchema = type({
  format: type.unit(BACKUP_FORMAT),
  v: type.unit(FORMAT_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema.onDeepUndeclaredKey('delete'),
  players: type({
    id: idSchema,
    name: 'string',
    color: /^#[0-9A-Fa-f]{6}$/,
    archived: 'boolean',
    createdAt: timestampSchema,
  })
    .onUndeclaredKey('delete')
    .array(),
  games: gameEntrySchema.array(),
});

export async function encodeBackup({
  createdAt,
  settings,
  players,
  games,
}: Backup): Promise<EncodedFile> {
  const playerById = keyBy(players, ({ id }) => id);
  const gameEntries = await mapInBatches(games, (game) => ({
    id: game.id,
    updatedAt: game.updatedAt,
    roundTimes: game.rounds.map((round) => round.createdAt),
    payload: encodeGamePayload(game, createPlayerLookup(game.seats, playerById)),
  }));
  const content = {
    format: BACKUP_FORMAT,
    v: FORMAT_VERSION,
    createdAt,
    settings,
    players,
    games: gameEntries,
  };
  return encodeTextFile(JSON.stringify(content), MAX_BACKUP_MEGABYTES);
}

function decodeGameEntry(
  { id, updatedAt, roundTimes, payload }: typeof gameEntrySchema.infer,
  playerIds: Set<PlayerId>,
): Result<Game, GamePayloadError> {
  const transfer = decodeGamePayload(payload);
  if (!transfer.ok) {
    return transfer;
  }
  const { game } = transfer.value;
  const hasEveryProfile = game.seats.every(({ playerId }) => playerIds.has(playerId));
  if (!hasEveryProfile || roundTimes.length !== game.rounds.length) {
    return createFailure({ kind: 'damagedFile' });
  }
  const rounds = zipWith(game.rounds, roundTimes, (round, createdAt) => ({ ...round, createdAt }));
  const sourceGameId = game.id === id ? null : game.id;
  return createSuccess({ ...game, id, sourceGameId, updatedAt, rounds });
}

export async function decodeBackup(json: unknown): Promise<Result<Backup, GamePayloadError>> {
  const content = backupSchema(json);
  if (content instanceof type.errors) {
    return createFailure({ kind: 'damagedFile' });
  }
  const players = validatePlayerNames(content.players);
  const playerIds = new Set(content.players.map(({ id }) => id));
  const gameIds = new Set(content.games.map(({ id }) => id));
  if (
    !players.ok ||
    playerIds.size < content.players.length ||
    gameIds.size < content.games.length
  ) {
    return createFailure({ kind: 'damagedFile' });
  }
  const games = collectResults(
    await mapInBatches(content.games, (entry) => decodeGameEntry(entry, playerIds)),
  );
  return games.ok
    ? createSuccess({
        createdAt: content.createdAt,
        settings: content.settings,
        players: players.value,
        games: games.value,
      })
    : games;
}
