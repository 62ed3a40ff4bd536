import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Game } from './game';
import type { SeatError } from './game-seats';
import type { PlayerId } from './player';
import { createFailure, createSuccess, type Result } from './result';
import type { Round } from './round';
import { getSeatedPlayerIds } from './seating';

type PlayerIdMapper = (playerId: PlayerId) => PlayerId;

function mapRoundPlayerIds(round: Round, mapId: PlayerIdMapper): Round {
  const mapOptionalId = (playerId: PlayerId | null): PlayerId | null =>
    playerId === null ? null : mapId(playerId);
  const sharedFields = {
    dealtPlayerIds: round.dealtPlayerIds.map(mapId),
    deadPlayerIds: round.deadPlayerIds.map(mapId),
    deltas: Object.fromEntries(
      Object.entries(round.deltas).map(([playerId, delta]) => [mapId(playerId), delta]),
    ),
  };
  if (round.kind === 'imported') {
    return {
      ...round,
      ...sharedFields,
      dealerPlayerId: mapOptionalId(round.dealerPlayerId),
      takerId: mapOptionalId(round.takerId),
      partnerId: mapOptionalId(round.partnerId),
    };
  }
  const lineupFields = { ...sharedFields, dealerPlayerId: mapId(round.dealerPlayerId) };
  switch (round.kind) {
    case 'passed':
      return { ...round, ...lineupFields };
    case 'penalty':
      return { ...round, ...lineupFields, penalizedPlayerId: mapId(round.penalizedPlayerId) };
    case 'contract':
      return {
        ...round,
        ...lineupFields,
        takerId: mapId(round.takerId),
        partnerId: mapOptionalId(round.partnerId),
        miseres: round.miseres.map(mapId),
      };
  }
}

/** Rewrites every player id of `game`. `mapId` must be injective. */
export function mapGamePlayerIds(game: Game, mapId: PlayerIdMapper): Game {
  return {
    ...game,
    dealerPlayerId: mapId(game.dealerPlayerId),
    seats: game.seats.map((seat) => ({ ...seat, playerId: mapId(seat.playerId) })),
    rounds: game.rounds.map((round) => mapRoundPlayerIds(round, mapId)),
  };
}

/** Gives the seat and every round of `oldPlayerId` to `newPlayerId`. */
export function replacePlayer(
  game: Game,
  oldPlayerId: PlayerId,
  newPlayerId: PlayerId,
): Result<Game, SeatError> {
  if (getSeatedPlayerIds(game.seats).includes(newPlayerId)) {
    return createFailure({ kind: 'playerAlreadySeated' });
  }
  return createSuccess(
    mapGamePlayerIds(game, (playerId) => (playerId === oldPlayerId ? newPlayerId : playerId)),
  );
}

/** Moves the game to the local day of `timestamp`. Its rounds move by the same number of days. */
export function changeGameDate(game: Game, timestamp: number): Game {
  const dayOffset = differenceInCalendarDays(timestamp, game.createdAt);
  if (dayOffset === 0) {
    return game;
  }
  return {
    ...game,
    createdAt: addDays(game.createdAt, dayOffset).getTime(),
    rounds: game.rounds.map((round) => ({
      ...round,
      createdAt: addDays(round.createdAt, dayOffset).getTime(),
    })),
  };
}
