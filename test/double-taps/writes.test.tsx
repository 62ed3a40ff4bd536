import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';

import { unwrapResult } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { encodeBackup } from '@/formats/backup';

import { buildGame, GAME_START_TIME } from '../builders';
import { setPickedFile, type TestServices } from '../test-services';
import { changeText, fillRound } from '../user-actions';
import { runScenario, SCOREBOARD_URL, SUMMARY_URL, TIMINGS } from './scenario';

let backupFile: Uint8Array;

// encodeBackup awaits a timer, so it must run before renderApp installs the fake timers.
beforeAll(async () => {
  const result = await encodeBackup({
    createdAt: GAME_START_TIME,
    settings: DEFAULT_SETTINGS,
    players: SAMPLE_PLAYERS,
    games: [buildGame({ id: 'game-3' })],
  });
  backupFile = unwrapResult(result);
});

function typeName() {
  changeText('Name', 'Zoé');
}

function setPickedCsv(services: TestServices) {
  setPickedFile(services, 'Anne,Marc,Zoé\n100,-50,-50');
}

function setPickedBackup(services: TestServices) {
  setPickedFile(services, backupFile);
}

const WRITE_CASES = [
  {
    title: 'Home, Delete',
    steps: [/^Actions for Office/, 'Delete the game'],
    name: 'Delete',
    expectedRouteNames: [],
  },
  {
    title: 'Home, Undo',
    steps: [/^Actions for Office/, 'Delete the game', 'Delete'],
    name: 'Undo',
    expectedRouteNames: [],
  },
  {
    title: 'Players, Save a new profile',
    url: '/players',
    steps: ['New player', typeName],
    name: 'Save',
    expectedRouteNames: [],
  },
  {
    title: 'Players, Save a name',
    url: '/players',
    steps: ['Rose', 'Name and colour', typeName],
    name: 'Save',
    expectedRouteNames: [],
  },
  {
    title: 'Players, Delete',
    url: '/players',
    steps: ['Rose', 'Delete'],
    name: 'Delete',
    expectedRouteNames: [],
  },
  {
    title: 'Players, Restore',
    url: '/players',
    steps: ['Alice'],
    name: 'Restore',
    expectedRouteNames: [],
  },
  {
    title: 'Players, Merge',
    url: '/players',
    steps: ['Actions for Hugo', 'Merge with another player', 'Rose'],
    name: 'Merge',
    expectedRouteNames: [],
  },
  {
    title: 'New game, Start',
    steps: ['New game', 'Same table as last time'],
    name: 'Start',
    expectedRouteNames: ['index'],
  },
  {
    title: 'New game, Add a profile',
    steps: ['New game', 'New player', typeName],
    name: 'Add',
    expectedRouteNames: ['new-game/index'],
    expectedSheetTitles: ['New player'],
  },
  {
    title: 'New game, Done',
    steps: ['New game', 'New player', typeName],
    name: 'Done',
    expectedRouteNames: ['new-game/index'],
  },
  {
    title: 'Scoreboard, Finish the game',
    url: SCOREBOARD_URL,
    steps: ['Finish'],
    name: 'Finish the game',
    expectedRouteNames: ['index', 'summary'],
  },
  {
    title: 'Scoreboard, Resume',
    steps: ['Office'],
    name: 'Resume',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Scoreboard, Save the title',
    steps: ['Resume', 'More actions', 'Title and end'],
    name: 'Save',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Scoreboard, Save the date',
    steps: ['Resume', 'More actions', 'Change the date'],
    name: 'Save',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Scoreboard, replacement player',
    steps: ['Resume', 'More actions', 'Replace a player', 'Hugo'],
    name: 'Rose',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Manage players, Confirm',
    steps: ['Resume', 'Manage players', 'Pause Léo', 'Apply'],
    name: 'Confirm',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Round entry, Save',
    steps: ['Resume', () => fillRound()],
    name: 'Save',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Round entry, Save an edit',
    steps: ['Resume', /^Round 1, /, '9'],
    name: 'Save',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Round entry, Save an insertion',
    steps: ['Resume', /^Round 1, /, 'More actions', /^Insert/, 'All passed'],
    name: 'Save',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Round entry, Delete',
    steps: ['Resume', /^Round 1, /, 'More actions', 'Delete this round'],
    name: 'Delete',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Game rules, Save',
    steps: ['Resume', 'More actions', 'Rules of this game'],
    name: 'Save',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Game rules, Recompute',
    steps: ['Resume', 'More actions', 'Rules of this game', 'Recompute all'],
    name: 'Recompute',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Summary, Rematch',
    url: SUMMARY_URL,
    name: 'Rematch',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Import, Import the game',
    url: '/import',
    steps: [setPickedCsv, 'From a file'],
    name: 'Import the game',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Backup, Restore',
    url: '/backup',
    steps: [setPickedBackup, 'Restore a backup'],
    name: 'Restore',
    expectedRouteNames: [],
  },
  {
    title: 'Premium, Buy',
    url: SUMMARY_URL,
    steps: [/^Export CSV/],
    name: /^Buy/,
    expectedRouteNames: ['summary'],
  },
];

describe.each(TIMINGS)('two taps $timing', ({ tapButtonTwice }) => {
  test.each(WRITE_CASES)(
    '$title commits once',
    async ({ expectedRouteNames, expectedSheetTitles = [], ...scenario }) => {
      const outcome = await runScenario(scenario, tapButtonTwice);

      expect(outcome).toEqual({
        routeNames: expectedRouteNames,
        sheetTitles: expectedSheetTitles,
        commitCount: 1,
        alertCount: 0,
      });
    },
  );
});
