import { createRandom, type Random } from '@dev/fixtures/random';
import { addHours } from 'date-fns/addHours';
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
import { type Lineup } from '@/domain/round';
import { DEFAULT_RULE_SET } from '@/domain/rule-set';
import { getActivePlayerIds, splitParticipants } from '@/domain/seating';

import { GAME_START_TIME } from './builders';
import {
  generateContractRound,
  generateImportedRound,
  generatePassedRound,
  generatePenaltyRound,
  generateRules,
} from './random-inputs';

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
