import { fromByteArray, toByteArray } from 'base64-js';
import { omit } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';
import { deflateSync, inflateSync } from 'fflate';

import type { Game } from '@/domain/game';
import type { GameTransfer } from '@/domain/game-transfer';
import { MAX_GAME_CODE_BYTE_COUNT, MAX_INFLATED_CODE_BYTE_COUNT } from '@/domain/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import { decodeGamePayload, encodeGamePayload, type GetProfile } from './game-payload';

const INVALID_GAME_CODE = createFailure({ kind: 'invalidGameCode' });

export function encodeGameCode(
  game: Game,
  getProfile: GetProfile,
): Result<string, { kind: 'gameTooLargeForQr' }> {
  const payload = encodeGamePayload(game, getProfile);
  // Five profile ids would take as many bytes as twenty rounds.
  const players = payload.players.map((player) => omit(player, ['id']));
  const jsonBytes = new TextEncoder().encode(JSON.stringify({ ...payload, players }));
  const code = fromByteArray(deflateSync(jsonBytes, { level: 9 }));
  return code.length > MAX_GAME_CODE_BYTE_COUNT || jsonBytes.length > MAX_INFLATED_CODE_BYTE_COUNT
    ? createFailure({ kind: 'gameTooLargeForQr' })
    : createSuccess(code);
}

export function decodeGameCode(text: string): Result<GameTransfer, { kind: 'invalidGameCode' }> {
  const code = text.trim();
  // This check also bounds inflation: DEFLATE expands its input 1,032 times at most.
  if (code.length > MAX_GAME_CODE_BYTE_COUNT) {
    return INVALID_GAME_CODE;
  }
  const [, jsonBytes] = attempt(() => inflateSync(toByteArray(code)));
  if (!jsonBytes || jsonBytes.length > MAX_INFLATED_CODE_BYTE_COUNT) {
    return INVALID_GAME_CODE;
  }
  const [, json] = attempt((): unknown => JSON.parse(new TextDecoder().decode(jsonBytes)));
  const transfer = decodeGamePayload(json);
  return transfer.ok ? transfer : INVALID_GAME_CODE;
}
