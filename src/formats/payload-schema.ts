import { type } from '@/domain/arktype';
import { END_CONDITION_KINDS } from '@/domain/game';
import { MAX_ROUND_COUNT, MAX_SEAT_COUNT } from '@/domain/limits';

// Version 1 of the game payload. docs/formats.md describes every field.

export const FORMAT_VERSION = 1;

/** About 3,000 years on each side of 1970. */
const MAX_TIMESTAMP = 1e14;

const indexSchema = type('number.integer >= 0');
const seatListSchema = indexSchema.array().atMostLength(MAX_SEAT_COUNT);

/** Ids end up in routes and as object keys, so their alphabet is that of a uuid. */
export const idSchema = type(/^[A-Za-z0-9-]{1,64}$/).narrow((id) => !(id in Object.prototype));
export const timestampSchema = type('number.integer').atLeast(-MAX_TIMESTAMP).atMost(MAX_TIMESTAMP);

const roundContextSchema = type({
  'd?': indexSchema.or('null'),
  'p?': seatListSchema,
  'x?': seatListSchema,
  'r?': indexSchema,
  'y?': '-1000000 <= number.integer <= 1000000',
  'n?': '0 | 1',
});

const encodedRoundSchema = type([roundContextSchema.or('0'), '...', '(number.integer | null)[]']);

export const gamePayloadSchema = type({
  v: type.unit(FORMAT_VERSION),
  id: idSchema,
  at: timestampSchema,
  't?': 'string',
  'e?': [type.enumerated(...END_CONDITION_KINDS), 'number.integer'],
  f: '0 | 1',
  d: [indexSchema, indexSchema.lessThan(MAX_SEAT_COUNT)],
  rules: type('object[] >= 1').atMostLength(MAX_ROUND_COUNT + 1),
  players: type({ n: 'string', s: '0 | 1 | 2', 'c?': indexSchema, 'id?': idSchema })
    .array()
    .atMostLength(MAX_SEAT_COUNT),
  rounds: encodedRoundSchema.array().atMostLength(MAX_ROUND_COUNT),
});

export type RoundContext = typeof roundContextSchema.infer;
export type EncodedRound = typeof encodedRoundSchema.infer;
export type GamePayload = typeof gamePayloadSchema.infer;

/** Thrown while decoding a payload that has the right shape but inconsistent values. */
export class PayloadError extends Error {}

/** Resolves an index read from a payload. */
export function getItemAt<Item>(items: readonly Item[], index: number | null): Item {
  const item = index === null ? undefined : items[index];
  if (item === undefined) {
    throw new PayloadError(`index must be below ${items.length}, got ${index}`);
  }
  return item;
}
