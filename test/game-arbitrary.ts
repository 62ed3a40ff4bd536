import { createRandom, type Random } from '@dev/fixtures/random';
import { addHours } from 'date-fns/addHours';
import { zipObject } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import * as fc from 'fast-check';

import {
  createGame,
  END_CONDITION_KINDS,
  type Game,
  GAME_STATUSES,
  getNextLineup,
} from '@/domain/game';
import { appendRound, deleteRound, insertRound } from '@/domain/game-rounds';
import { changeGameRules, recomputeRounds } from '@/domain/game-rules';
import {
  addPlayer,
  moveSeat,
  pausePlayer,
  removePlayer,
  resumePlayer,
  setDealer,
} from '@/domain/game-seats';
import { type Player, PLAYER_COLORS } from '@/domain/player';
import { createSuccess, type Result, unwrapResult } from '@/domain/result';
import {
  allowsSecondPoignee,
  CHELEM_VALUES,
  CONTRACTS,
  hasPartnerStep,
  type Lineup,
  OUDLER_COUNTS,
  PETIT_AU_BOUT_VALUES,
  POIGNEE_VALUES,
  type RoundInput,
} from '@/domain/round';
import { DEFAULT_RULE_SET, type RuleSet } from '@/domain/rule-set';
import { getActivePlayerIds, splitParticipants } from '@/domain/seating';

import { GAME_START_TIME } from './builders';

const NAMES = [
  '=1+1',
  'A, "B"',
  'a;b',
  '007',
  'Points',
  'Total',
  '🃏 Zoé 👩‍🔬',
  "'=x",
  '/',
  'Sumi',
  'round',
  '<b>',
];
const TITLES = [null, 'Chez Léo', '"a", <b> 🃏'];

/** The profiles of `gameArbitrary`. Most of their names need escaping in some format. */
export const ARBITRARY_PLAYERS: Player[] = NAMES.map((name, index) => ({
  id: createRandom(index).nextUuid(),
  name,
  color: PLAYER_COLORS[index],
  archived: index % 5 === 4,
  createdAt: GAME_START_TIME - index,
}));

function generateRules(random: Random): RuleSet {
  return {
    ...DEFAULT_RULE_SET,
    base: random.pickItem([25, 0, -1000, 1000]),
    multipliers: { ...DEFAULT_RULE_SET.multipliers, pousse: random.pickItem([1.5, 2.5]) },
    thresholds: { ...DEFAULT_RULE_SET.thresholds, 2: random.pickItem([41, 46]) },
    pousseEnabled: random.nextBoolean(70),
    pousseFactor: random.nextInteger(2, 8),
    miseryEnabled: random.nextBoolean(70),
    maxDealtPlayerCount: random.pickItem([4, 5]),
    marginRoundingStep: random.pickItem([1, 5, 10]),
    scoringMethod: random.pickItem(['multiplier', 'fixedValue']),
  };
}

/** The game's next lineup, or one with a corrected dealer and corrected dead players. */
function generateLineup(random: Random, game: Game): Lineup {
  const lineup = getNextLineup(game);
  if (random.nextBoolean(75)) {
    return lineup;
  }
  const playerIds = getActivePlayerIds(game.seats);
  const deadPlayerIds = random.shuffleItems(playerIds).slice(0, lineup.deadPlayerIds.length);
  return splitParticipants(playerIds, random.pickItem(playerIds), deadPlayerIds);
}

function generateDeclaration(random: Random, lineup: Lineup) {
  const [takerId, calledPlayerId] = random.shuffleItems(lineup.dealtPlayerIds);
  return {
    takerId,
    partnerId: hasPartnerStep(lineup) ? random.pickItem([calledPlayerId, null]) : null,
    contract: random.pickItem(CONTRACTS),
    oudlers: random.pickItem(OUDLER_COUNTS),
    takerPoints: random.nextInteger(0, 182) / 2,
  };
}

function generateContractRound(random: Random, lineup: Lineup): RoundInput {
  const poignees = {
    poigneeAttack: random.pickItem(POIGNEE_VALUES),
    poigneeDefense: random.pickItem(POIGNEE_VALUES),
  };
  return {
    kind: 'contract',
    ...lineup,
    ...generateDeclaration(random, lineup),
    ...poignees,
    secondPoignee: allowsSecondPoignee(poignees) ? random.pickItem(POIGNEE_VALUES) : 'none',
    petitAuBout: random.pickItem(PETIT_AU_BOUT_VALUES),
    chelem: random.pickItem(CHELEM_VALUES),
    miseres: Array.from({ length: random.nextInteger(0, 2) }, () =>
      random.pickItem(lineup.dealtPlayerIds),
    ),
  };
}

function generatePassedRound(_random: Random, lineup: Lineup): RoundInput {
  return { kind: 'passed', ...lineup };
}

function generatePenaltyRound(random: Random, lineup: Lineup): RoundInput {
  return {
    kind: 'penalty',
    ...lineup,
    penalizedPlayerId: random.pickItem(lineup.dealtPlayerIds),
    penaltyAmount: random.nextInteger(1, 1000),
  };
}

function generateImportedRound(random: Random, lineup: Lineup): RoundInput {
  const details = { dealerPlayerId: lineup.dealerPlayerId, ...generateDeclaration(random, lineup) };
  const otherDeltas = lineup.dealtPlayerIds.slice(1).map(() => random.nextInteger(-2000, 2000));
  const deltas = [0 - sum(otherDeltas), ...otherDeltas];
  return {
    kind: 'imported',
    ...lineup,
    ...mapValues(details, (value) => random.pickItem([value, null])),
    deltas: zipObject(lineup.dealtPlayerIds, deltas),
  };
}

function generateRound(random: Random, game: Game) {
  const generateInput = random.pickItem([
    generateContractRound,
    generateContractRound,
    generatePassedRound,
    generatePenaltyRound,
    generateImportedRound,
  ]);
  const { createdAt: previousTime } = game.rounds.at(-1) ?? game;
  return {
    ...generateInput(random, generateLineup(random, game)),
    id: random.nextUuid(),
    createdAt: addHours(previousTime, random.pickItem([0, 0, 1, 23, 2000])).getTime(),
  };
}

type Transition = (random: Random, game: Game) => Result<Game, { kind: string }>;

const pickSeatIndex = (random: Random, game: Game) => random.nextInteger(0, game.seats.length - 1);
const pickPlayerId = (random: Random, game: Game) => random.pickItem(game.seats).playerId;
const pickRoundId = (random: Random, game: Game) => random.shuffleItems(game.rounds)[0]?.id;

const TRANSITIONS: Record<string, Transition> = {
  appendRound: (random, game) => appendRound(game, generateRound(random, game)),
  insertRound: (random, game) =>
    insertRound(game, pickRoundId(random, game), generateRound(random, game)),
  deleteRound: (random, game) => deleteRound(game, pickRoundId(random, game)),
  addPlayer: (random, game) =>
    addPlayer(game, random.pickItem(ARBITRARY_PLAYERS).id, pickSeatIndex(random, game)),
  pausePlayer: (random, game) => pausePlayer(game, pickPlayerId(random, game)),
  resumePlayer: (random, game) => resumePlayer(game, pickPlayerId(random, game)),
  removePlayer: (random, game) => removePlayer(game, pickPlayerId(random, game)),
  moveSeat: (random, game) =>
    moveSeat(game, pickSeatIndex(random, game), pickSeatIndex(random, game)),
  setDealer: (random, game) => setDealer(game, pickPlayerId(random, game)),
  changeGameRules: (random, game) => createSuccess(changeGameRules(game, generateRules(random))),
  recomputeRounds: (_random, game) => createSuccess(recomputeRounds(game)),
};

function generateEmptyGame(random: Random): Game {
  const playerIds = random
    .shuffleItems(ARBITRARY_PLAYERS)
    .slice(0, random.nextInteger(3, 8))
    .map(({ id }) => id);
  const endCondition = {
    kind: random.pickItem(END_CONDITION_KINDS),
    value: random.nextInteger(1, 5000),
  };
  const setup = {
    playerIds,
    dealerPlayerId: random.pickItem(playerIds),
    rules: random.pickItem([DEFAULT_RULE_SET, generateRules(random)]),
    title: random.pickItem(TITLES),
    endCondition: random.pickItem([null, endCondition]),
  };
  const game = unwrapResult(createGame(setup, random.nextUuid(), GAME_START_TIME));
  return { ...game, status: random.pickItem(GAME_STATUSES) };
}

const transitionNameArbitrary = fc.oneof(
  fc.constant('appendRound'),
  fc.constantFrom(...Object.keys(TRANSITIONS)),
);

/** A game built by the domain's own transitions. A transition that the domain refuses is skipped. */
export const gameArbitrary = fc
  .tuple(
    fc.noShrink(fc.integer()),
    fc.array(transitionNameArbitrary, { maxLength: 60, size: 'max' }),
  )
  .map(([seed, transitionNames]) => {
    const random = createRandom(seed);
    return transitionNames.reduce((game, transitionName) => {
      const result = TRANSITIONS[transitionName](random, game);
      return result.ok ? result.value : game;
    }, generateEmptyGame(random));
  });
