import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';

import { gameSetupAtom, startGameAtom, startRematchAtom } from '@/state/game-setup';
import { createPlayerAtom, deleteOrArchivePlayerAtom } from '@/state/player-actions';
import { mergePlayersAtom } from '@/state/player-merge';
import { playersAtom } from '@/state/players';
import { updateSettingsAtom } from '@/state/settings';

import { generateRules } from '../random-inputs';
import { assertEqualScores } from './game-invariants';
import type { ModelAction } from './model-action';

/** The actions that create games, or write profiles or settings. */
export const LIBRARY_ACTIONS: Record<string, ModelAction> = {
  startGame: {
    writesOtherGames: true,
    runAction: ({ store, random }) => {
      const players = random.shuffleItems(store.get(playersAtom));
      const playerIds = players.slice(0, random.nextInteger(3, 8)).map(({ id }) => id);
      store.set(gameSetupAtom, { playerIds, dealerPlayerId: random.pickItem(playerIds) });
      return store.set(startGameAtom);
    },
    assertPostcondition: assertEqualScores,
  },
  startRematch: {
    writesOtherGames: true,
    runAction: ({ store, game }) => store.set(startRematchAtom, game),
    assertPostcondition: assertEqualScores,
  },
  createPlayer: {
    weight: 2,
    runAction: ({ store, random }) => {
      const { name, color } = random.pickItem(SAMPLE_PLAYERS);
      return store.set(createPlayerAtom, { name: `${name} ${random.nextInteger(1, 2)}`, color });
    },
  },
  deleteOrArchivePlayer: {
    runAction: ({ store, random }) =>
      store.set(deleteOrArchivePlayerAtom, random.pickItem(store.get(playersAtom))),
    assertPostcondition: assertEqualScores,
  },
  mergePlayers: {
    writesOtherGames: true,
    runAction: ({ store, random }) => {
      const [source, target] = random.shuffleItems(store.get(playersAtom));
      return store.set(mergePlayersAtom, source.id, target.id);
    },
    assertPostcondition: assertEqualScores,
  },
  updateSettings: {
    runAction: ({ store, random }) =>
      store.set(updateSettingsAtom, { defaultRules: generateRules(random) }),
  },
};
