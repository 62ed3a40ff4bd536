import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import {
  createGame,
  type Game,
  type GameId,
  type GameSetup,
  getCurrentRules,
  type PlayerCountError,
} from '@/domain/game';
import { createSuccess } from '@/domain/result';
import type { RuleSet } from '@/domain/rule-set';
import { getRemainingPlayerIds } from '@/domain/seating';

import type { ActionResult } from './commit';
import { commitGameAtom } from './game-actions';
import { playerByIdAtom } from './players';
import { settingsAtom } from './settings';

type StartGameResult = ActionResult<GameId, PlayerCountError>;

/** The fields that the user has set. They outlive the screen, so going back loses none. */
const setupOverridesAtom = atom<Partial<GameSetup>>({});

/** The defaults that `rules` replaced. A later change in Settings takes precedence. */
const overriddenDefaultRulesAtom = atom<RuleSet | null>(null);

export const gameSetupAtom = atom(
  (get): GameSetup => {
    const { defaultRules } = get(settingsAtom);
    const overrides = get(setupOverridesAtom);
    // A profile can be archived, deleted or merged between two visits to the screen.
    const playerIds = (overrides.playerIds ?? []).filter(
      (playerId) => get(playerByIdAtom)[playerId]?.archived === false,
    );
    return {
      title: null,
      endCondition: null,
      ...overrides,
      rules: (get(overriddenDefaultRulesAtom) === defaultRules && overrides.rules) || defaultRules,
      playerIds,
      dealerPlayerId:
        playerIds.find((playerId) => playerId === overrides.dealerPlayerId) ?? playerIds[0] ?? null,
    };
  },
  (get, set, changes: Partial<GameSetup>): void => {
    if (changes.rules) {
      set(overriddenDefaultRulesAtom, get(settingsAtom).defaultRules);
    }
    set(setupOverridesAtom, (overrides) => ({ ...overrides, ...changes }));
  },
);

const createGameAtom = atom(null, (_get, set, setup: GameSetup): StartGameResult => {
  const game = createGame(setup, randomUUID(), Date.now());
  if (!game.ok) {
    return game;
  }
  const result = set(commitGameAtom, null, game.value);
  return result.ok ? createSuccess(game.value.id) : result;
});

export const startGameAtom = atom(null, (get, set): StartGameResult => {
  const result = set(createGameAtom, get(gameSetupAtom));
  if (result.ok) {
    set(setupOverridesAtom, {});
  }
  return result;
});

/** Starts a game with the remaining players and current rules of `game`, and its next dealer. */
export const startRematchAtom = atom(null, (_get, set, game: Game): StartGameResult =>
  set(createGameAtom, {
    title: null,
    endCondition: game.endCondition,
    playerIds: getRemainingPlayerIds(game.seats),
    dealerPlayerId: game.dealerPlayerId,
    rules: getCurrentRules(game),
  }),
);
