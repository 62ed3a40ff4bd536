import { type Game, type PlayerCountError, validateActivePlayerCount } from './game';
import { MAX_SEAT_COUNT } from './limits';
import type { PlayerId } from './player';
import { createFailure, createSuccess, type Result } from './result';
import { getParticipantIds } from './round';
import {
  getActivePlayerIds,
  moveItem,
  resolveActiveDealerId,
  type Seat,
  type SeatState,
} from './seating';

export type SeatError =
  | PlayerCountError
  | { kind: 'tooManySeats'; limit: number }
  | { kind: 'playerAlreadySeated' }
  | { kind: 'dealerNotActive' };

type SeatResult = Result<Game, SeatError>;

function hasRecordedRound(game: Game, playerId: PlayerId): boolean {
  return game.rounds.some((round) => getParticipantIds(round).includes(playerId));
}

/** A removed player keeps a seat only while a round refers to them. */
export function dropUnusedRemovedSeats(game: Game): Game {
  const seats = game.seats.filter(
    (seat) => seat.state !== 'removed' || hasRecordedRound(game, seat.playerId),
  );
  return seats.length === game.seats.length ? game : { ...game, seats };
}

function replaceSeats(game: Game, seats: Seat[]): SeatResult {
  const validation = validateActivePlayerCount(seats);
  if (!validation.ok) {
    return validation;
  }
  if (seats.length > MAX_SEAT_COUNT) {
    return createFailure({ kind: 'tooManySeats', limit: MAX_SEAT_COUNT });
  }
  const dealerPlayerId = resolveActiveDealerId(seats, game.dealerPlayerId);
  return createSuccess(dropUnusedRemovedSeats({ ...game, seats, dealerPlayerId }));
}

function setSeatState(game: Game, playerId: PlayerId, state: SeatState): SeatResult {
  return replaceSeats(
    game,
    game.seats.map((seat) => (seat.playerId === playerId ? { playerId, state } : seat)),
  );
}

export function pausePlayer(game: Game, playerId: PlayerId): SeatResult {
  return setSeatState(game, playerId, 'paused');
}

export function resumePlayer(game: Game, playerId: PlayerId): SeatResult {
  return setSeatState(game, playerId, 'active');
}

export function removePlayer(game: Game, playerId: PlayerId): SeatResult {
  return setSeatState(game, playerId, 'removed');
}

/** Inserts a seat before `game.seats[seatIndex]`. A removed player's seat moves there. */
export function addPlayer(game: Game, playerId: PlayerId, seatIndex: number): SeatResult {
  const existingSeat = game.seats.find((seat) => seat.playerId === playerId);
  if (existingSeat && existingSeat.state !== 'removed') {
    return createFailure({ kind: 'playerAlreadySeated' });
  }
  const seats = [...game.seats];
  seats.splice(seatIndex, 0, { playerId, state: 'active' });
  return replaceSeats(
    game,
    seats.filter((seat) => seat !== existingSeat),
  );
}

export function moveSeat(game: Game, fromIndex: number, toIndex: number): SeatResult {
  return replaceSeats(game, moveItem(game.seats, fromIndex, toIndex));
}

export function setDealer(game: Game, dealerPlayerId: PlayerId): SeatResult {
  return getActivePlayerIds(game.seats).includes(dealerPlayerId)
    ? createSuccess({ ...game, dealerPlayerId })
    : createFailure({ kind: 'dealerNotActive' });
}
