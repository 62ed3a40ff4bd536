import { getSamplePlayerIds } from '@dev/fixtures/sample-players';

import { createGame, type Game, getNextLineup } from '@/domain/game';
import { appendRound } from '@/domain/game-rounds';
import { unwrapResult } from '@/domain/result';
import { type Lineup, NO_BONUSES, type RoundInput } from '@/domain/round';
import { DEFAULT_RULE_SET, type RuleSet } from '@/domain/rule-set';

/** Saturday 9 January 2027, 20:00 local time. */
export const GAME_START_TIME = new Date(2027, 0, 9, 20).getTime();

export type RoundOverrides = Partial<RoundInput> & { id?: string; createdAt?: number };

export function buildRules(overrides: Partial<RuleSet> = {}): RuleSet {
  return { ...DEFAULT_RULE_SET, ...overrides };
}

const FOUR_PLAYER_LINEUP: Lineup = {
  dealerPlayerId: 'camille',
  dealtPlayerIds: getSamplePlayerIds(4),
  deadPlayerIds: [],
};

/** By default a Garde won by 0 (worth 50) that the first dealt player takes alone. */
export function buildRound(overrides: RoundOverrides = {}, lineup = FOUR_PLAYER_LINEUP) {
  const [firstPlayerId] = lineup.dealtPlayerIds;
  const defaultsByKind = {
    contract: {
      ...NO_BONUSES,
      takerId: firstPlayerId,
      contract: 'garde',
      partnerId: null,
      oudlers: 2,
      takerPoints: 41,
    },
    passed: {},
    penalty: { penalizedPlayerId: firstPlayerId, penaltyAmount: 10 },
    imported: {
      dealerPlayerId: null,
      takerId: null,
      contract: null,
      partnerId: null,
      oudlers: null,
      takerPoints: null,
    },
  };
  const kind = overrides.kind ?? 'contract';
  return { kind, pousseMultiplier: 1, ...lineup, ...defaultsByKind[kind], ...overrides };
}

/** Appends each round with the game's next lineup. Ids are `round-1`, `round-2`, and so on. */
export function appendRounds(initialGame: Game, rounds: RoundOverrides[]): Game {
  return rounds.reduce((game, overrides) => {
    const roundNumber = game.rounds.length + 1;
    const metadata = { id: `round-${roundNumber}`, createdAt: game.createdAt + roundNumber * 1000 };
    return unwrapResult(
      appendRound(game, { ...metadata, ...buildRound(overrides, getNextLineup(game)) }),
    );
  }, initialGame);
}

export interface GameOverrides extends Partial<
  Pick<Game, 'id' | 'sourceGameId' | 'title' | 'endCondition' | 'status' | 'createdAt'>
> {
  /** Seats camille, hugo, ines, leo, margot, noe, rose, yann, in that order. Camille deals. */
  playerCount?: number;
  playerIds?: string[];
  rules?: Partial<RuleSet>;
  /** The overrides of `buildRound` for each round, so `{}` is one default round. */
  rounds?: RoundOverrides[];
}

export function buildGame({
  playerCount = 4,
  playerIds = getSamplePlayerIds(playerCount),
  rules,
  rounds = [],
  createdAt = GAME_START_TIME,
  ...fields
}: GameOverrides = {}): Game {
  const setup = {
    playerIds,
    dealerPlayerId: playerIds[0],
    rules: buildRules(rules),
    title: null,
    endCondition: null,
  };
  return {
    ...appendRounds(unwrapResult(createGame(setup, 'game-1', createdAt)), rounds),
    ...fields,
  };
}

/** `roundCount` default rounds, for the `rounds` of `buildGame`. */
export function buildDefaultRounds(roundCount: number): RoundOverrides[] {
  return Array.from({ length: roundCount }, () => ({}));
}

/** A finished game with totals of Camille +100, Hugo +100 and Inès -200. */
export function buildTiedGame(): Game {
  return buildGame({
    playerCount: 3,
    status: 'finished',
    rounds: [{ takerId: 'ines', takerPoints: 16 }],
  });
}
