import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { MAX_DEALT_PLAYER_COUNT } from '@/domain/limits';
import type { PlayerId } from '@/domain/player';
import { isOvernight, PLAYING_DAY_START_HOUR } from '@/domain/playing-day';
import { getParticipantIds, type UnscoredRound } from '@/domain/round';
import { createActiveSeats, createLineup, getNextDealerId } from '@/domain/seating';

import { getItemAt, type RoundContext } from './payload-schema';

export interface EncodingScope {
  /** In seat order. A payload refers to a player by index in this array. */
  playerIds: PlayerId[];
  gameCreatedAt: number;
}

type LineupFields = Pick<UnscoredRound, 'dealerPlayerId' | 'dealtPlayerIds' | 'deadPlayerIds'>;

export type ContextFields = LineupFields & Pick<UnscoredRound, 'ruleSetRevisionId' | 'createdAt'>;

/** The players of `previousRound` with the deal moved on one seat. */
function predictLineup(
  previousRound: UnscoredRound | undefined,
  playerIds: PlayerId[],
): LineupFields {
  if (!previousRound) {
    return createLineup(playerIds, getItemAt(playerIds, 0), MAX_DEALT_PLAYER_COUNT);
  }
  const { kind, dealerPlayerId, dealtPlayerIds } = previousRound;
  const previousIds = getParticipantIds(previousRound);
  if (kind === 'penalty' || dealerPlayerId === null || !previousIds.includes(dealerPlayerId)) {
    return previousRound;
  }
  const participantIds = playerIds.filter((playerId) => previousIds.includes(playerId));
  return createLineup(
    participantIds,
    getNextDealerId(createActiveSeats(participantIds), dealerPlayerId),
    dealtPlayerIds.length,
  );
}

function encodeAllFields(
  fields: ContextFields,
  { playerIds, gameCreatedAt }: EncodingScope,
): Required<RoundContext> {
  const getSeatIndex = (playerId: PlayerId): number => playerIds.indexOf(playerId);
  return {
    d: fields.dealerPlayerId === null ? null : getSeatIndex(fields.dealerPlayerId),
    p: fields.dealtPlayerIds.map(getSeatIndex),
    x: fields.deadPlayerIds.map(getSeatIndex),
    r: fields.ruleSetRevisionId,
    y: differenceInCalendarDays(fields.createdAt, gameCreatedAt),
    n: isOvernight(fields.createdAt) ? 1 : 0,
  };
}

function predictContext(
  previousRound: UnscoredRound | undefined,
  scope: EncodingScope,
): Required<RoundContext> {
  const { ruleSetRevisionId = 0, createdAt = scope.gameCreatedAt } = previousRound ?? {};
  return encodeAllFields(
    { ...predictLineup(previousRound, scope.playerIds), ruleSetRevisionId, createdAt },
    scope,
  );
}

/** The fields that differ from the prediction, or 0 when none does. */
export function encodeRoundContext(
  round: UnscoredRound,
  previousRound: UnscoredRound | undefined,
  scope: EncodingScope,
): RoundContext | 0 {
  const prediction = predictContext(previousRound, scope);
  const differences = pickBy(
    encodeAllFields(round, scope),
    (value, key) => !isEqual(value, prediction[key]),
  );
  return Object.keys(differences).length > 0 ? differences : 0;
}

/** The earliest time that the fields allow, so that a round recorded afterwards sorts later. */
function decodeRoundTime(
  gameCreatedAt: number,
  dayOffset: number,
  isRoundOvernight: boolean,
): number {
  if (dayOffset === 0 && isRoundOvernight === isOvernight(gameCreatedAt)) {
    return gameCreatedAt;
  }
  const date = startOfDay(addDays(gameCreatedAt, dayOffset));
  return setHours(date, isRoundOvernight ? 0 : PLAYING_DAY_START_HOUR).getTime();
}

export function decodeRoundContext(
  context: RoundContext | 0,
  previousRound: UnscoredRound | undefined,
  scope: EncodingScope,
): ContextFields {
  const {
    d: dealerIndex,
    p: dealtIndexes,
    x: deadIndexes,
    r: ruleSetRevisionId,
    y: dayOffset,
    n: overnightFlag,
  } = { ...predictContext(previousRound, scope), ...(context || {}) };
  const getPlayerId = (seatIndex: number): PlayerId => getItemAt(scope.playerIds, seatIndex);
  return {
    dealerPlayerId: dealerIndex === null ? null : getPlayerId(dealerIndex),
    dealtPlayerIds: dealtIndexes.map(getPlayerId),
    deadPlayerIds: deadIndexes.map(getPlayerId),
    ruleSetRevisionId,
    createdAt: decodeRoundTime(scope.gameCreatedAt, dayOffset, overnightFlag === 1),
  };
}
