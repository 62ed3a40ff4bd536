import { buildGame, buildTiedGame } from '@test/builders';
import { changeAppState } from '@test/device-events';
import { advanceTime, renderApp } from '@test/render-app';
import { openRound } from '@test/scoreboard-actions';
import { getControl, getLabels } from '@test/screen-queries';
import type { TestDatabase } from '@test/test-database';
import { fillRound, pickDate, pressButton, pressControl, typeOnKeypad } from '@test/user-actions';
import { fireEvent, screen, within } from '@testing-library/react-native';

/** Finished, 10 rounds: Camille +1250, Hugo -150, Inès -550, Léo -550. */
const OFFICE_GAME = buildGame({
  id: 'office',
  title: 'Office',
  createdAt: new Date(2026, 10, 20, 12).getTime(),
  status: 'finished',
  rounds: [{ takerId: 'hugo', contract: 'gardeSans' }, ...Array(9).fill({ takerId: 'camille' })],
});

/** In progress today, 2 rounds: Camille -162, Hugo +231, Margot -69. */
const FAMILY_GAME = buildGame({
  id: 'family',
  title: 'Family',
  playerIds: ['camille', 'hugo', 'margot'],
  rounds: [
    { takerId: 'camille', contract: 'petite', takerPoints: 35 },
    { takerId: 'hugo', contract: 'gardeSans' },
  ],
});

const HIGHLIGHT_STYLE = { backgroundColor: '#FFFFFF' };

/** The statistics loader yields to the event loop before each query. */
function runStatisticsQueries() {
  return advanceTime(50);
}

async function renderStats(options = {}) {
  const app = await renderApp({ url: '/stats', games: [OFFICE_GAME, FAMILY_GAME], ...options });
  await runStatisticsQueries();
  return app;
}

async function pressAndRunQueries(role: string, name: string | RegExp) {
  await pressControl(role, name);
  await runStatisticsQueries();
}

async function selectPeriod(periodName: string) {
  await pressButton(/^Period, /);
  await pressAndRunQueries('radio', periodName);
}

function getTileLabels() {
  return getLabels(/^[+−—\d]+ (games?|rounds?|players?|wins?|average score)$/);
}

/** The name and value of each row, such as "Camille +1088". */
function getLeaderboardRows() {
  return getLabels(/games? · \d+ rounds?$/).map((label) => label.split(', ').slice(0, 2).join(' '));
}

/** The label of a row omits its rank, so this reads the row's single-digit text. */
function getLeaderboardRank(playerName: string) {
  const row = screen.getByRole('button', { name: new RegExp(`^${playerName}, `) });
  return within(row).getByText(/^\d$/).props.children;
}

describe('states', () => {
  test('a game without rounds shows the empty state', async () => {
    await renderStats({ games: [buildGame()] });

    expect(screen.getByRole('heading', { name: 'Play a round to see stats' })).toBeVisible();
  });

  test('the loading state is rendered before the first query', async () => {
    const { database } = await renderApp({ games: [OFFICE_GAME] });
    const statementCount = database.executedStatements.length;

    fireEvent.press(getControl('tab', 'Stats'));

    expect(screen.getByRole('status')).toHaveTextContent('Counting…');
    expect(database.executedStatements.slice(statementCount)).toEqual([]);
  });
});

describe('without Premium', () => {
  test('a player has games, wins and the average of finished games', async () => {
    await renderStats();

    await pressAndRunQueries('radio', 'Camille');

    expect(getTileLabels()).toEqual(['2 games', '1 win', '+1250 average score']);
  });

  test('locked cards show their description and no value', async () => {
    await renderStats();

    expect(getLabels(/requires Premium$|^Best round, /)).toEqual([
      'Contracts played, What your table bids, and how often, requires Premium',
      'Table records, Best round, best game, longest run, requires Premium',
    ]);
  });

  test('buying from a locked card returns to the detailed statistics of the same player', async () => {
    await renderStats();
    await pressAndRunQueries('radio', 'Camille');

    await pressButton(/^Contracts, /);
    await pressAndRunQueries('button', 'Buy · €3.99');

    expect(screen.getByRole('group', { name: 'Rounds taken, 83%, 10 of 12' })).toBeVisible();
  });
});

describe('All', () => {
  test.each([
    ['Total', ['Camille +1088', 'Hugo +81', 'Inès −550', 'Léo −550', 'Margot −69']],
    ['Per round', ['Camille +90.7', 'Hugo +6.8', 'Inès −55', 'Léo −55', 'Margot −34.5']],
  ])(
    'the leaderboard sorts by %s, with players under 10 rounds last',
    async (sortName, expectedRows) => {
      await renderStats();

      await pressControl('radio', sortName);

      expect(getLeaderboardRows()).toEqual(expectedRows);
    },
  );

  test('totals of +100, +100 and −200 count a win for both winners', async () => {
    await renderStats({ games: [buildTiedGame()] });

    expect(getLeaderboardRows()).toEqual(['Camille 1', 'Hugo 1', 'Inès 0']);
  });

  test('tied players share a rank', async () => {
    await renderStats();

    await pressControl('radio', 'Total');

    expect(getLeaderboardRank('Inès')).toBe(3);
    expect(getLeaderboardRank('Léo')).toBe(3);
  });

  test('the contract distribution shows each rate with its sample size', async () => {
    await renderStats({ store: 'owned' });

    expect(getLabels(/^(Petite|Garde)/)).toEqual([
      'Petite, 8%, 1 of 12',
      'Garde, 75%, 9 of 12',
      'Garde sans, 17%, 2 of 12',
      'Garde contre, 0%, 0 of 12',
    ]);
  });
});

describe('one player', () => {
  test('success by contract shows a dash for a contract never taken', async () => {
    await renderStats({ store: 'owned' });

    await pressAndRunQueries('radio', 'Camille');

    expect(getLabels(/^(Petite|Garde)/)).toEqual([
      'Petite, 0%, 0 of 1',
      'Garde, 100%, 9 of 9',
      'Garde sans, —, 0 of 0',
      'Garde contre, —, 0 of 0',
    ]);
  });

  test('the average as taker is shown as card points and as score', async () => {
    await renderStats({ store: 'owned' });

    await pressAndRunQueries('radio', 'Camille');

    expect(getLabels(/^(Average card points|Taker), /)).toEqual([
      'Average card points, 40.4',
      'Taker, +129, 10 rounds',
    ]);
  });

  test('the best round opens its game with that round highlighted', async () => {
    await renderStats({ store: 'owned' });
    await pressAndRunQueries('radio', 'Hugo');

    await pressButton(/^Best round, \+300, /);

    expect(screen.getByRole('heading', { name: 'Office' })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Round 1, / })).toHaveStyle(HIGHLIGHT_STYLE);
    expect(screen.getByRole('button', { name: /^Round 2, / })).not.toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('a profile in Players opens its statistics', async () => {
    await renderStats({ url: '/players' });

    await pressAndRunQueries('button', 'Margot, 1 game');

    expect(getTileLabels()).toEqual(['1 game', '0 wins', '— average score']);
  });
});

describe('filters', () => {
  test.each([
    ['This month', ['1 game', '2 rounds', '3 players']],
    ['Last year', ['1 game', '10 rounds', '4 players']],
  ])('%s counts only the rounds of that period', async (periodName, expectedTiles) => {
    await renderStats();

    await selectPeriod(periodName);

    expect(getTileLabels()).toEqual(expectedTiles);
  });

  test('a custom range of one day includes that whole day', async () => {
    const midnight = new Date(2026, 10, 20).getTime();
    await renderStats();
    await selectPeriod('Custom dates');

    pickDate('From', midnight);
    pickDate('To', midnight);
    await pressAndRunQueries('button', 'Apply');

    expect(getTileLabels()).toEqual(['1 game', '10 rounds', '4 players']);
  });

  test('an empty period offers to show everything', async () => {
    await renderStats({ games: [OFFICE_GAME] });
    await selectPeriod('This month');

    await pressAndRunQueries('button', 'Show everything');

    expect(getTileLabels()).toEqual(['1 game', '10 rounds', '4 players']);
  });

  test('This month is recalculated on foreground in the next month', async () => {
    await renderStats();
    await selectPeriod('This month');
    await pressControl('tab', 'Home');
    await changeAppState('background');

    jest.setSystemTime(new Date(2027, 1, 1, 9));
    await changeAppState('active');
    await pressAndRunQueries('tab', 'Stats');

    expect(screen.getByRole('heading', { name: 'No rounds to show' })).toBeVisible();
  });

  test('the table filter keeps the games in which every selected player has a seat', async () => {
    await renderStats();
    await pressControl('radio', 'Total');

    await pressButton('Filter by table');
    await pressControl('switch', 'Camille');
    await pressControl('switch', 'Margot');
    await pressAndRunQueries('button', 'Done');

    expect(getLeaderboardRows()).toEqual(['Hugo +231', 'Margot −69', 'Camille −162']);
  });
});

describe('in a background tab', () => {
  async function listSaveStatements(database: TestDatabase) {
    await pressControl('tab', 'Home');
    await pressButton('Resume');
    await fillRound();
    const statementCount = database.executedStatements.length;
    await pressAndRunQueries('button', 'Save');
    return database.executedStatements.slice(statementCount);
  }

  test('the statistics update after a round is edited', async () => {
    await renderStats({ games: [FAMILY_GAME] });
    await pressControl('radio', 'Total');
    await pressControl('tab', 'Home');
    await pressButton('Resume');

    await openRound(1);
    await typeOnKeypad(41);
    await pressButton('Save');
    await pressButton('Back');
    await pressAndRunQueries('tab', 'Stats');

    expect(getLeaderboardRows()).toEqual(['Hugo +175', 'Camille −50', 'Margot −125']);
  });

  test('Stats adds no SQL statement to Save', async () => {
    const baselineApp = await renderApp({ games: [FAMILY_GAME], store: 'owned' });
    const baselineStatements = await listSaveStatements(baselineApp.database);
    screen.unmount();
    const { database } = await renderStats({ games: [FAMILY_GAME], store: 'owned' });

    const statements = await listSaveStatements(database);

    expect(statements).toEqual(baselineStatements);
  });
});
