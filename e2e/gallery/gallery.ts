import {
  gameRulesStates,
  managePlayersStates,
  roundEntryStates,
  scoreboardStates,
} from './play-states';
import { importStates, statsStates, summaryStates } from './result-states';
import { premiumStates, settingsStates } from './settings-states';
import { appStates, homeStates, newGameStates, playersStates } from './start-states';

const STATES_BY_SCREEN = {
  app: appStates,
  home: homeStates,
  players: playersStates,
  'new-game': newGameStates,
  scoreboard: scoreboardStates,
  'manage-players': managePlayersStates,
  'round-entry': roundEntryStates,
  'game-rules': gameRulesStates,
  summary: summaryStates,
  import: importStates,
  stats: statsStates,
  settings: settingsStates,
  premium: premiumStates,
};

export const GALLERY = Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
  Object.entries(states).map(([stateName, state]) => ({
    name: `${screenName}-${stateName}`,
    ...state,
  })),
);
