import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { type } from '@/domain/arktype';
import { type Game, GAME_STATUSES } from '@/domain/game';
import {
  createPlaceholderPlayerId,
  type GameTransfer,
  getOriginalGameId,
} from '@/domain/game-transfer';
import { isValidGame, type UnscoredGame } from '@/domain/game-validation';
import { MAX_ROUND_COUNT, MAX_SEAT_COUNT } from '@/domain/limits';
import { type Player, PLAYER_COLORS, type PlayerId, validatePlayerNames } from '@/domain/player';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { scoreRounds } from '@/domain/round-scoring';
import { DEFAULT_RULE_SET, type RuleSet, ruleSetSchema } from '@/domain/rule-set';
import { getSeatedPlayerIds, SEAT_STATES } from '@/domain/seating';

import {
  FORMAT_VERSION,
  type GamePayload,
  gamePayloadSchema,
  getItemAt,
  PayloadError,
} from './payload-schema';
import { decodeRounds, encodeRounds } from './round-encoding';

export type GetProfile = (playerId: PlayerId) => Pick<Player, 'name' | 'color'>;

export type GamePayloadError =
  { kind: 'damagedFile' } | { kind: 'tooManySeats' | 'tooManyRounds'; limit: number };

const SEAT_STATE_CODES = { active: 0, paused: 1, removed: 2 } as const;

const LIMIT_ERRORS: Record<string, GamePayloadError> = {
  players: { kind: 'tooManySeats', limit: MAX_SEAT_COUNT },
  rounds: { kind: 'tooManyRounds', limit: MAX_ROUND_COUNT },
};

const exactRuleSetSchema = ruleSetSchema.onDeepUndeclaredKey('reject');

/** Keeps the top-level fields that differ from `DEFAULT_RULE_SET`, which is thus part of the format. */
function encodeRules(rules: RuleSet): Partial<RuleSet> {
  return pickBy(rules, (value, key) => !isEqual(value, DEFAULT_RULE_SET[key]));
}

function decodeRules(differences: object): RuleSet {
  const rules = exactRuleSetSchema({ ...DEFAULT_RULE_SET, ...differences });
  if (rules instanceof type.errors) {
    throw new PayloadError(rules.summary);
  }
  return rules;
}

export function encodeGamePayload(game: Game, getProfile: GetProfile): GamePayload {
  const playerIds = getSeatedPlayerIds(game.seats);
  return {
    v: FORMAT_VERSION,
    id: getOriginalGameId(game),
    at: game.createdAt,
    ...(game.title !== null && { t: game.title }),
    ...(game.endCondition && { e: [game.endCondition.kind, game.endCondition.value] }),
    f: game.status === 'finished' ? 1 : 0,
    d: [playerIds.indexOf(game.dealerPlayerId), game.firstDealerSeat],
    rules: game.ruleSetRevisions.map(encodeRules),
    players: game.seats.map(({ playerId, state }) => {
      const { name, color } = getProfile(playerId);
      const colorIndex = PLAYER_COLORS.findIndex((paletteColor) => paletteColor === color);
      return {
        n: name,
        s: SEAT_STATE_CODES[state],
        ...(colorIndex !== -1 && { c: colorIndex }),
        id: playerId,
      };
    }),
    rounds: encodeRounds(game.rounds, { playerIds, gameCreatedAt: game.createdAt }),
  };
}

/** Throws `PayloadError`. */
function convertPayloadToTransfer(payload: GamePayload): GameTransfer {
  const entries = payload.players.map((player, seatIndex) => ({
    ...player,
    id: player.id ?? createPlaceholderPlayerId(seatIndex),
  }));
  const playerIds = entries.map(({ id }) => id);
  const [dealerIndex, firstDealerSeat] = payload.d;
  const game: UnscoredGame = {
    id: payload.id,
    sourceGameId: null,
    title: payload.t?.normalize('NFC') ?? null,
    endCondition: payload.e ? { kind: payload.e[0], value: payload.e[1] } : null,
    createdAt: payload.at,
    updatedAt: payload.at,
    status: GAME_STATUSES[payload.f],
    firstDealerSeat,
    dealerPlayerId: getItemAt(playerIds, dealerIndex),
    seats: entries.map((entry) => ({ playerId: entry.id, state: SEAT_STATES[entry.s] })),
    ruleSetRevisions: payload.rules.map(decodeRules),
    rounds: decodeRounds(payload.rounds, { playerIds, gameCreatedAt: payload.at }),
  };
  const players = validatePlayerNames(
    entries.map(({ id, n: name, c: colorIndex }) => ({
      id,
      name,
      color: colorIndex === undefined ? undefined : PLAYER_COLORS[colorIndex],
    })),
  );
  if (!players.ok) {
    throw new PayloadError(`Invalid player name: ${players.error.name} (id=${payload.id})`);
  }
  if (!isValidGame(game)) {
    throw new PayloadError(`isValidGame returned false (id=${payload.id})`);
  }
  return { game: { ...game, rounds: scoreRounds(game) }, players: players.value };
}

/** Validates the shape of `json`, then the game that it describes, and recomputes the deltas. */
export function decodeGamePayload(json: unknown): Result<GameTransfer, GamePayloadError> {
  const payload = gamePayloadSchema(json);
  if (payload instanceof type.errors) {
    const oversizedPath =
      payload.issues.find(({ code }) => code === 'maxLength')?.path.join('.') ?? '';
    return createFailure(LIMIT_ERRORS[oversizedPath] ?? { kind: 'damagedFile' });
  }
  try {
    return createSuccess(convertPayloadToTransfer(payload));
  } catch (error) {
    if (error instanceof PayloadError) {
      return createFailure({ kind: 'damagedFile' });
    }
    throw error;
  }
}
