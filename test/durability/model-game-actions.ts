import { subDays } from 'date-fns/subDays';

import { type Game, GAME_STATUSES, getNextLineup } from '@/domain/game';
import { changeGameDate, replacePlayer } from '@/domain/game-corrections';
import { getInsertionLineup } from '@/domain/game-rounds';
import { changeGameRules, recomputeRounds } from '@/domain/game-rules';
import {
  addPlayer,
  moveSeat,
  pausePlayer,
  removePlayer,
  resumePlayer,
  type SeatError,
  setDealer,
} from '@/domain/game-seats';
import { createSuccess, type Result } from '@/domain/result';
import { selectDraftTakerAtom } from '@/state/drafts';
import { deleteGameAtom, updateGameAtom } from '@/state/game-actions';
import { playersAtom } from '@/state/players';
import { deleteRoundAtom, saveRoundAtom } from '@/state/round-actions';

import {
  generateContractRound,
  generatePassedRound,
  generatePenaltyRound,
  generateRules,
} from '../random-inputs';
import { assertEqualScores, assertOnlyActivePlayersScoredLastRound } from './game-invariants';
import type { ModelAction, ModelContext } from './model-action';

/** All-passed rounds are frequent, so that Pousse multipliers stack. */
const generateRound: typeof generateContractRound = (random, lineup) =>
  random.nextBoolean(30)
    ? generatePassedRound(random, lineup)
    : generateContractRound(random, lineup);

const pickSeatedPlayerId = ({ random, game }: ModelContext) => random.pickItem(game.seats).playerId;
const pickSeatIndex = ({ random, game }: ModelContext) =>
  random.nextInteger(0, game.seats.length - 1);
const pickProfileId = ({ random, store }: ModelContext) =>
  random.pickItem(store.get(playersAtom)).id;

function createAppendAction(weight: number, generateInput: typeof generateRound): ModelAction {
  return {
    weight,
    runAction: ({ store, game, random }) =>
      store.set(
        saveRoundAtom,
        game,
        { mode: 'append' },
        generateInput(random, getNextLineup(game)),
      ),
    assertPostcondition: assertOnlyActivePlayersScoredLastRound,
  };
}

function createCorrectionAction(mode: 'edit' | 'insert'): ModelAction {
  return {
    weight: 4,
    requiresRound: true,
    runAction: ({ store, game, random }) => {
      const roundIndex = random.nextInteger(0, game.rounds.length - 1);
      const input = generateRound(random, getInsertionLineup(game, roundIndex));
      return store.set(saveRoundAtom, game, { mode, roundId: game.rounds[roundIndex].id }, input);
    },
  };
}

function createSeatAction(
  applyTransition: (game: Game, context: ModelContext) => Result<Game, SeatError>,
): ModelAction {
  return {
    weight: 2,
    runAction: (context) => {
      const transition = applyTransition(context.game, context);
      const options = { undoableAction: { kind: 'seatsChanged' } } as const;
      return transition.ok
        ? context.store.set(updateGameAtom, transition.value, options)
        : transition;
    },
    assertPostcondition: assertEqualScores,
  };
}

function createScoreNeutralAction(applyTransition: (context: ModelContext) => Game): ModelAction {
  return {
    weight: 2,
    runAction: (context) => context.store.set(updateGameAtom, applyTransition(context)),
    assertPostcondition: assertEqualScores,
  };
}

/** The actions that write `context.game` only. */
export const GAME_ACTIONS: Record<string, ModelAction> = {
  saveRound: createAppendAction(16, generateRound),
  savePenalty: createAppendAction(2, generatePenaltyRound),
  editRound: createCorrectionAction('edit'),
  insertRound: createCorrectionAction('insert'),
  deleteRound: {
    weight: 6,
    requiresRound: true,
    runAction: ({ store, game, random }) =>
      store.set(deleteRoundAtom, game, random.pickItem(game.rounds).id),
  },
  addPlayer: createSeatAction((game, context) =>
    addPlayer(game, pickProfileId(context), pickSeatIndex(context)),
  ),
  pausePlayer: createSeatAction((game, context) => pausePlayer(game, pickSeatedPlayerId(context))),
  resumePlayer: createSeatAction((game, context) =>
    resumePlayer(game, pickSeatedPlayerId(context)),
  ),
  removePlayer: createSeatAction((game, context) =>
    removePlayer(game, pickSeatedPlayerId(context)),
  ),
  moveSeat: createSeatAction((game, context) =>
    moveSeat(game, pickSeatIndex(context), pickSeatIndex(context)),
  ),
  setDealer: createSeatAction((game, context) => setDealer(game, pickSeatedPlayerId(context))),
  replacePlayer: createSeatAction((game, context) =>
    replacePlayer(game, pickSeatedPlayerId(context), pickProfileId(context)),
  ),
  changeRules: createScoreNeutralAction(({ game, random }) =>
    changeGameRules(game, generateRules(random)),
  ),
  changeDate: createScoreNeutralAction(({ game, random }) =>
    changeGameDate(game, subDays(Date.now(), random.nextInteger(0, 400)).getTime()),
  ),
  changeDetails: createScoreNeutralAction(({ game, random }) => ({
    ...game,
    status: random.pickItem(GAME_STATUSES),
    title: random.pickItem([null, 'Réveillon', 'L’été, "chez Léo"']),
    endCondition: random.pickItem([null, { kind: 'roundCount', value: 20 }] as const),
  })),
  recomputeRounds: {
    runAction: ({ store, game }) =>
      store.set(updateGameAtom, recomputeRounds(game), {
        undoableAction: { kind: 'roundsRecomputed' },
      }),
  },
  updateDraft: {
    runAction: (context) =>
      createSuccess(
        context.store.set(selectDraftTakerAtom, context.game.id, pickSeatedPlayerId(context)),
      ),
    assertPostcondition: assertEqualScores,
  },
  deleteGame: { runAction: ({ store, game }) => store.set(deleteGameAtom, game.id) },
};
