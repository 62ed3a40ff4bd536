import { startOfDay } from 'date-fns/startOfDay';
import { omit } from 'es-toolkit/object';

import type { Game } from '@/domain/game';
import { mapGamePlayerIds } from '@/domain/game-corrections';
import type { GameTransfer } from '@/domain/game-transfer';
import type { Player } from '@/domain/player';
import { getPlayingDayStart } from '@/domain/playing-day';
import { calculateTotals } from '@/domain/ranking';

export function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array) {
  return new TextDecoder().decode(bytes);
}

export function createProfileLookup(players: Player[]) {
  return (playerId: string) => players.find(({ id }) => id === playerId);
}

/** Makes games comparable across phones, where player ids differ. */
export function replaceIdsWithNames({ game, players }: GameTransfer): Game {
  return mapGamePlayerIds(game, (playerId) => players.find(({ id }) => id === playerId).name);
}

/** No format encodes a round's id. */
export function omitRoundIds(game: Game) {
  return { ...game, rounds: game.rounds.map((round) => omit(round, ['id'])) };
}

/** Of a round's time, a code or game file encodes only the date and the playing day. */
export function omitRoundIdsAndTimes(game: Game) {
  const rounds = game.rounds.map(({ createdAt, ...round }) => ({
    ...round,
    date: startOfDay(createdAt),
    playingDayStart: getPlayingDayStart(createdAt),
  }));
  return omitRoundIds({ ...game, rounds });
}

export function getTotalsByName(transfer: GameTransfer) {
  const totals = calculateTotals(replaceIdsWithNames(transfer));
  return Object.fromEntries(totals.map(({ playerId: name, total }) => [name, total]));
}
