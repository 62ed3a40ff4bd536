import type { Game } from '@/domain/game';
import { MAX_GAME_FILE_MEGABYTES } from '@/domain/limits';

import { type EncodedFile, encodeTextFile } from './file-size';
import { encodeGamePayload, type GetProfile } from './game-payload';

export const GAME_FILE_FORMAT = 'tarot-game';

/** `decodeImportFile` reads it. */
export function encodeGameFile(game: Game, getProfile: GetProfile): EncodedFile {
  return encodeTextFile(
    JSON.stringify({ format: GAME_FILE_FORMAT, ...encodeGamePayload(game, getProfile) }),
    MAX_GAME_FILE_MEGABYTES,
  );
}
