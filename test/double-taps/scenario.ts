import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Sheet } from '@/components/sheet';
import { changeGameRules } from '@/domain/game-rules';

import { buildDefaultRounds, buildGame, buildRules } from '../builders';
import { advanceTime, renderApp } from '../render-app';
import type { TestServices } from '../test-services';
import { pressButton } from '../user-actions';

type Control = ReturnType<typeof screen.getByRole>;

/** The name of a button to press, or any other user action. */
type Step = string | RegExp | ((services: TestServices) => unknown);

interface Scenario {
  url?: string;
  store?: string;
  /** The actions that precede the two taps. */
  steps?: Step[];
  /** The name of the button that is tapped twice. */
  name: string | RegExp;
}

interface Outcome {
  /** The stack above the tabs, without the `game/[gameId]/` prefix. */
  routeNames: string[];
  sheetTitles: string[];
  commitCount: number;
  alertCount: number;
}

/** Lets batched work complete, and is shorter than the debounce interval of a draft write. */
const STEP_DELAY_MS = 100;

export const SCOREBOARD_URL = '/game/game-1';
export const SUMMARY_URL = '/game/game-1/summary';

const FIXTURE = {
  players: SAMPLE_PLAYERS.map((player) => ({ ...player, archived: player.id === 'alice' })),
  games: [
    changeGameRules(buildGame({ rounds: buildDefaultRounds(2) }), buildRules({ base: 30 })),
    buildGame({ id: 'game-2', title: 'Office', status: 'finished', createdAt: 0 }),
  ],
};

async function tapButtonTwiceBeforeRender(control: Control) {
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(STEP_DELAY_MS);
}

/** As on a phone, a control that the first tap unmounts does not receive the second one. */
async function tapButtonTwiceAroundRender(control: Control) {
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime(STEP_DELAY_MS);
}

export const TIMINGS = [
  { timing: 'before the next render', tapButtonTwice: tapButtonTwiceBeforeRender },
  { timing: 'with a render between them', tapButtonTwice: tapButtonTwiceAroundRender },
];

export async function renderScenario({ url, store, steps = [], name }: Scenario) {
  const { database, services } = await renderApp({ ...FIXTURE, url, store });
  await advanceTime(STEP_DELAY_MS);
  for (const step of steps) {
    await (typeof step === 'function' ? step(services) : pressButton(step));
    await advanceTime(STEP_DELAY_MS);
  }
  return { database, services, control: screen.getByRole('button', { name }) };
}

function getRouteNames(): string[] {
  const { routes } = screen.getRouterState().routes[0].state;
  return routes.slice(1).map(({ name }) => name.replace('game/[gameId]/', ''));
}

export async function runScenario(
  scenario: Scenario,
  tapButtonTwice: (control: Control) => Promise<void>,
): Promise<Outcome> {
  const { database, control } = await renderScenario(scenario);
  const initialStatementCount = database.executedStatements.length;
  await tapButtonTwice(control);
  const statements = database.executedStatements.slice(initialStatementCount);
  return {
    routeNames: getRouteNames(),
    sheetTitles: screen.UNSAFE_queryAllByType(Sheet).map(({ props }) => props.title),
    commitCount: statements.filter((sql) => sql === 'COMMIT').length,
    alertCount: screen.queryAllByRole('alert').length,
  };
}
