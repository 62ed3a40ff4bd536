import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Sheet } from '@/components/sheet';
import { changeGameRules } from '@/domain/game-rules';
import { unwrapResult } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { encodeBackup } from '@/formats/backup';

import { buildDefaultRounds, buildGame, buildRules, GAME_START_TIME } from './builders';
import { advanceTime, renderApp } from './render-app';
import { setPickedFile, type TestServices } from './test-services';
import { changeText, fillRound, pressButton } from './user-actions';

type Control = ReturnType<typeof screen.getByRole>;

/** The name of a button to press, or any other user action. */
type Step = string | RegExp | ((services: TestServices) => unknown);

interface Scenario {
  url?: string;
  store?: string;
  /** The actions that lead to the control. */
  steps?: Step[];
  role?: string;
  name: string | RegExp;
}

interface Outcome {
  /** The stack above the tabs, without the `game/[gameId]/` prefix. */
  routeNames: string[];
  sheetTitles: string[];
  commitCount: number;
  alertCount: number;
}

const DEFAULT_OUTCOME: Outcome = { routeNames: [], sheetTitles: [], commitCount: 0, alertCount: 0 };

/** Lets batched work complete, and is shorter than the debounce interval of a draft write. */
const STEP_DELAY_MS = 100;

const SCOREBOARD_URL = '/game/game-1';
const SUMMARY_URL = '/game/game-1/summary';

const FIXTURE = {
  players: SAMPLE_PLAYERS.map((player) => ({ ...player, archived: player.id === 'alice' })),
  games: [
    changeGameRules(buildGame({ rounds: buildDefaultRounds(2) }), buildRules({ base: 30 })),
    buildGame({ id: 'game-2', title: 'Office', status: 'finished', createdAt: 0 }),
  ],
};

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

async function tapTwiceBeforeRender(control: Control) {
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(STEP_DELAY_MS);
}

/** As on a phone, a control that the first tap unmounts does not receive the second one. */
async function tapTwiceAroundRender(control: Control) {
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime(STEP_DELAY_MS);
}

async function renderScenario({ url, store, steps = [], role = 'button', name }: Scenario) {
  const { database, services } = await renderApp({ ...FIXTURE, url, store });
  await advanceTime(STEP_DELAY_MS);
  for (const step of steps) {
    await (typeof step === 'function' ? step(services) : pressButton(step));
    await advanceTime(STEP_DELAY_MS);
  }
  return { database, services, control: screen.getByRole(role, { name }) };
}

function getRouteNames(): string[] {
  const { routes } = screen.getRouterState().routes[0].state;
  return routes.slice(1).map(({ name }) => name.replace('game/[gameId]/', ''));
}

async function runScenario(scenario: Scenario, tapTwice: (control: Control) => Promise<void>) {
  const { database, control } = await renderScenario(scenario);
  const initialStatementCount = database.executedStatements.length;
  await tapTwice(control);
  const statements = database.executedStatements.slice(initialStatementCount);
  return {
    routeNames: getRouteNames(),
    sheetTitles: screen.UNSAFE_queryAllByType(Sheet).map(({ props }) => props.title),
    commitCount: statements.filter((sql) => sql === 'COMMIT').length,
    alertCount: screen.queryAllByRole('alert').length,
  };
}

const CONTROL_CASES: (Scenario & { title: string; expected: Partial<Outcome> })[] = [
  { title: 'Home, New game', name: 'New game', expected: { routeNames: ['new-game/index'] } },
  { title: 'Home, Import', name: 'Import by QR', expected: { routeNames: ['import'] } },
  { title: 'Home, Resume', name: 'Resume', expected: { routeNames: ['index'] } },
  { title: 'Home, game row', name: 'Office', expected: { routeNames: ['index'] } },
  {
    title: 'Home, menu item',
    steps: [/^Actions for Office/],
    name: 'Summary and sharing',
    expected: { routeNames: ['summary'] },
  },
  {
    title: 'Home, Delete',
    steps: [/^Actions for Office/, 'Delete the game'],
    name: 'Delete',
    expected: { commitCount: 1 },
  },
  {
    title: 'Home, Undo',
    steps: [/^Actions for Office/, 'Delete the game', 'Delete'],
    name: 'Undo',
    expected: { commitCount: 1 },
  },
  { title: 'Players, profile row', url: '/players', name: 'Hugo', expected: {} },
  {
    title: 'Players, Save a new profile',
    url: '/players',
    steps: ['New player', typeName],
    name: 'Save',
    expected: { commitCount: 1 },
  },
  {
    title: 'Players, Save a name',
    url: '/players',
    steps: ['Rose', 'Name and colour', typeName],
    name: 'Save',
    expected: { commitCount: 1 },
  },
  {
    title: 'Players, Delete',
    url: '/players',
    steps: ['Rose', 'Delete'],
    name: 'Delete',
    expected: { commitCount: 1 },
  },
  {
    title: 'Players, Restore',
    url: '/players',
    steps: ['Alice'],
    name: 'Restore',
    expected: { commitCount: 1 },
  },
  {
    title: 'Players, Merge',
    url: '/players',
    steps: ['Actions for Hugo', 'Merge with another player', 'Rose'],
    name: 'Merge',
    expected: { commitCount: 1 },
  },
  {
    title: 'New game, Start',
    steps: ['New game', 'Same table as last time'],
    name: 'Start',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'New game, Add a profile',
    steps: ['New game', 'New player', typeName],
    name: 'Add',
    expected: { routeNames: ['new-game/index'], sheetTitles: ['New player'], commitCount: 1 },
  },
  {
    title: 'New game, Done',
    steps: ['New game', 'New player', typeName],
    name: 'Done',
    expected: { routeNames: ['new-game/index'], commitCount: 1 },
  },
  {
    title: 'New game, Rules',
    steps: ['New game'],
    name: 'Rules',
    expected: { routeNames: ['new-game/index', 'new-game/rules'] },
  },
  {
    title: 'Scoreboard, New round',
    url: SCOREBOARD_URL,
    name: 'New round',
    expected: { routeNames: ['index', 'round'] },
  },
  {
    title: 'Scoreboard, player header',
    url: SCOREBOARD_URL,
    name: /^Hugo, /,
    expected: { routeNames: ['index', 'round'] },
  },
  {
    title: 'Scoreboard, round row',
    url: SCOREBOARD_URL,
    name: /^Round 1, /,
    expected: { routeNames: ['index', 'round'] },
  },
  {
    title: 'Scoreboard, Standings',
    url: SCOREBOARD_URL,
    name: 'Standings',
    expected: { routeNames: ['index', 'standings'] },
  },
  {
    title: 'Scoreboard, Manage players',
    url: SCOREBOARD_URL,
    name: 'Manage players',
    expected: { routeNames: ['index', 'players'] },
  },
  {
    title: 'Scoreboard, menu item',
    url: SCOREBOARD_URL,
    steps: ['More actions'],
    name: 'Rules reference',
    expected: { routeNames: ['index', 'reference'] },
  },
  {
    title: 'Scoreboard, Finish the game',
    url: SCOREBOARD_URL,
    steps: ['Finish'],
    name: 'Finish the game',
    expected: { routeNames: ['index', 'summary'], commitCount: 1 },
  },
  {
    title: 'Scoreboard, Resume',
    steps: ['Office'],
    name: 'Resume',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Scoreboard, Save the title',
    steps: ['Resume', 'More actions', 'Title and end'],
    name: 'Save',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Scoreboard, Save the date',
    steps: ['Resume', 'More actions', 'Change the date'],
    name: 'Save',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Scoreboard, replacement player',
    steps: ['Resume', 'More actions', 'Replace a player', 'Hugo'],
    name: 'Rose',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Standings, Back',
    steps: ['Resume', 'Standings'],
    name: 'Back',
    expected: { routeNames: ['index'] },
  },
  {
    title: 'Manage players, Confirm',
    steps: ['Resume', 'Manage players', 'Pause Léo', 'Apply'],
    name: 'Confirm',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Manage players, Discard',
    steps: ['Resume', 'Manage players', 'Pause Léo', 'Close'],
    name: 'Discard',
    expected: { routeNames: ['index'] },
  },
  {
    title: 'Round entry, Save',
    steps: ['Resume', () => fillRound()],
    name: 'Save',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Round entry, Save an edit',
    steps: ['Resume', /^Round 1, /, '9'],
    name: 'Save',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Round entry, Insert',
    steps: ['Resume', /^Round 1, /, 'More actions'],
    name: /^Insert/,
    expected: { routeNames: ['index', 'round'] },
  },
  {
    title: 'Round entry, Save an insertion',
    steps: ['Resume', /^Round 1, /, 'More actions', /^Insert/, 'All passed'],
    name: 'Save',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Round entry, Delete',
    steps: ['Resume', /^Round 1, /, 'More actions', 'Delete this round'],
    name: 'Delete',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Game rules, Save',
    steps: ['Resume', 'More actions', 'Rules of this game'],
    name: 'Save',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Game rules, Recompute',
    steps: ['Resume', 'More actions', 'Rules of this game', 'Recompute all'],
    name: 'Recompute',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Summary, Share image',
    url: SUMMARY_URL,
    name: 'Share image',
    expected: { routeNames: ['summary', 'image'] },
  },
  {
    title: 'Summary, Share QR',
    url: SUMMARY_URL,
    name: 'Share QR',
    expected: { routeNames: ['summary', 'code'] },
  },
  {
    title: 'Summary, locked Export CSV',
    url: SUMMARY_URL,
    name: /^Export CSV/,
    expected: { routeNames: ['summary', 'premium'] },
  },
  {
    title: 'Summary, Rematch',
    url: SUMMARY_URL,
    name: 'Rematch',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Import, Import the game',
    url: '/import',
    steps: [setPickedCsv, 'From a file'],
    name: 'Import the game',
    expected: { routeNames: ['index'], commitCount: 1 },
  },
  {
    title: 'Backup, Restore',
    url: '/backup',
    steps: [setPickedBackup, 'Restore a backup'],
    name: 'Restore',
    expected: { commitCount: 1 },
  },
  {
    title: 'Stats, locked card',
    url: '/stats',
    name: /^Table records/,
    expected: { routeNames: ['premium'] },
  },
  {
    title: 'Stats, Best round',
    url: '/players',
    store: 'owned',
    steps: ['Camille'],
    name: /^Best round/,
    expected: { routeNames: ['index'] },
  },
  {
    title: 'Settings, Premium',
    url: '/settings',
    name: /^Premium, /,
    expected: { routeNames: ['premium'] },
  },
  {
    title: 'Settings, All variants',
    url: '/settings',
    name: 'All variants',
    expected: { routeNames: ['default-rules'] },
  },
  {
    title: 'Settings, Back up',
    url: '/settings',
    name: 'Back up, restore',
    expected: { routeNames: ['backup'] },
  },
  {
    title: 'Settings, Rules reference',
    url: '/settings',
    name: 'Rules reference',
    expected: { routeNames: ['reference'] },
  },
  {
    title: 'Settings, About',
    url: '/settings',
    name: 'About',
    expected: { routeNames: ['about'] },
  },
  {
    title: 'About, licences',
    url: '/about',
    name: 'Open-source licences',
    expected: { routeNames: ['about', 'licenses'] },
  },
  {
    title: 'Premium, Buy',
    url: SUMMARY_URL,
    steps: [/^Export CSV/],
    name: /^Buy/,
    expected: { routeNames: ['summary'], commitCount: 1 },
  },
];

const SERVICE_CASES = [
  { url: SUMMARY_URL, store: 'owned', name: 'Export CSV', service: 'share', method: 'shareFile' },
  { url: SUMMARY_URL, name: 'Printable score sheet', service: 'share', method: 'sharePdf' },
  { url: '/game/game-1/image', name: 'Share image', service: 'share', method: 'shareImage' },
  { url: '/game/game-1/image', name: 'Save image', service: 'share', method: 'saveImage' },
  { url: '/game/game-1/code', name: 'Send the code', service: 'share', method: 'shareImage' },
  { url: '/backup', name: 'Create a backup', service: 'share', method: 'shareFile' },
  { url: '/backup', name: 'Restore a backup', service: 'files', method: 'pickFile' },
  { url: '/import', name: 'From a file', service: 'files', method: 'pickFile' },
  { url: '/import', name: 'From a picture', service: 'camera', method: 'scanPickedImage' },
  { url: '/premium', name: /^Buy/, service: 'purchase', method: 'purchase' },
  { url: '/premium', name: 'Restore purchase', service: 'purchase', method: 'restore' },
  { url: '/settings', name: 'Restore purchase', service: 'purchase', method: 'restore' },
];

const TIMINGS = [
  {
    timing: 'before the next render',
    tapTwice: tapTwiceBeforeRender,
  },
  {
    timing: 'with a render between them',
    tapTwice: tapTwiceAroundRender,
  },
];

describe.each(TIMINGS)('two taps $timing', ({ tapTwice }) => {
  for (const { title, expected, ...scenario } of CONTROL_CASES) {
    test(`${title} acts once`, async () => {
      expect(await runScenario(scenario, tapTwice)).toEqual({ ...DEFAULT_OUTCOME, ...expected });
    });
  }

  test.each(SERVICE_CASES)(
    '$name on $url calls $method once',
    async ({ service, method, ...scenario }) => {
      const { services, control } = await renderScenario(scenario);
      const methodSpy = jest.spyOn(services[service], method);

      await tapTwice(control);

      expect(methodSpy).toHaveBeenCalledTimes(1);
    },
  );
});
