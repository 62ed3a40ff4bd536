import { MAX_ACTIVE_PLAYER_COUNT } from './limits';
import type { PlayerId } from './player';
import type { Lineup } from './round';

export const SEAT_STATES = ['active', 'paused', 'removed'] as const;
export type SeatState = (typeof SEAT_STATES)[number];

export interface Seat {
  playerId: PlayerId;
  state: SeatState;
}

/** A seat's state in one round. */
export type PlayerStatus = SeatState | 'dead';

function rotateArray<Item>(items: readonly Item[], startIndex: number): Item[] {
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

export function createActiveSeats(playerIds: readonly PlayerId[]): Seat[] {
  return playerIds.map((playerId) => ({ playerId, state: 'active' }));
}

export function getSeatedPlayerIds(seats: readonly Seat[]): PlayerId[] {
  return seats.map((seat) => seat.playerId);
}

export function getActivePlayerIds(seats: readonly Seat[]): PlayerId[] {
  return getSeatedPlayerIds(seats.filter((seat) => seat.state === 'active'));
}

/** The players for a following game: paused ones too, unless that exceeds the player limit. */
export function getRemainingPlayerIds(seats: readonly Seat[]): PlayerId[] {
  const playerIds = getSeatedPlayerIds(seats.filter((seat) => seat.state !== 'removed'));
  return playerIds.length > MAX_ACTIVE_PLAYER_COUNT ? getActivePlayerIds(seats) : playerIds;
}

export function getPlayerStatus(seat: Seat, lineup: Lineup): PlayerStatus {
  const isDead = seat.state === 'active' && !lineup.dealtPlayerIds.includes(seat.playerId);
  return isDead ? 'dead' : seat.state;
}

/** The first active player after the seat of `dealerPlayerId`, which need not be active. */
export function getNextDealerId(seats: readonly Seat[], dealerPlayerId: PlayerId): PlayerId {
  const dealerIndex = seats.findIndex((seat) => seat.playerId === dealerPlayerId);
  const [nextDealerId] = getActivePlayerIds(rotateArray(seats, dealerIndex + 1));
  if (dealerIndex === -1 || nextDealerId === undefined) {
    throw new Error(`No active seat follows dealerPlayerId=${dealerPlayerId}`);
  }
  return nextDealerId;
}

/** `playerId` if that player is active, otherwise the next active player. */
export function resolveActiveDealerId(seats: readonly Seat[], playerId: PlayerId): PlayerId {
  return getActivePlayerIds(seats).includes(playerId) ? playerId : getNextDealerId(seats, playerId);
}

/** The dealer and the following players are dead until `maxDealtPlayerCount` remain. */
export function createLineup(
  participantIds: readonly PlayerId[],
  dealerPlayerId: PlayerId,
  maxDealtPlayerCount: number,
): Lineup {
  const deadPlayerCount = Math.max(0, participantIds.length - maxDealtPlayerCount);
  const deadPlayerIds = rotateArray(participantIds, participantIds.indexOf(dealerPlayerId)).slice(
    0,
    deadPlayerCount,
  );
  return splitParticipants(participantIds, dealerPlayerId, deadPlayerIds);
}

/** Both lists of the returned lineup follow the order of `participantIds`. */
export function splitParticipants(
  participantIds: readonly PlayerId[],
  dealerPlayerId: PlayerId,
  deadPlayerIds: readonly PlayerId[],
): Lineup {
  return {
    dealerPlayerId,
    dealtPlayerIds: participantIds.filter((playerId) => !deadPlayerIds.includes(playerId)),
    deadPlayerIds: participantIds.filter((playerId) => deadPlayerIds.includes(playerId)),
  };
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
