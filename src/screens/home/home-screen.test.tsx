import { buildGame, GAME_START_TIME } from '@test/builders';
import { advanceTime, relaunchApp, renderApp } from '@test/render-app';
import { getDisplayedTotals, getLabels } from '@test/screen-queries';
import { changeText, pressButton, recordRound } from '@test/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { FlatList } from 'react-native';

/** Each listed game, the current one included, has a button "Actions for <name>, <time>". */
function getListedGameNames() {
  return getLabels(/^Actions for /).map((label) =>
    label.replace('Actions for ', '').replace(/, [\d:]+$/, ''),
  );
}

/** One finished game a day, from "Evening 1", the newest, backwards. */
function buildPastGames(gameCount: number) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildGame({
      id: `past-game-${index + 1}`,
      title: `Evening ${index + 1}`,
      status: 'finished',
      createdAt: subDays(GAME_START_TIME, index + 1).getTime(),
    }),
  );
}

async function openDeleteConfirmation(gameName: string) {
  await pressButton(new RegExp(`^Actions for ${gameName}, `));
  await pressButton('Delete the game');
}

describe('game list', () => {
  test('lists games newest first', async () => {
    const [newestGame, middleGame, oldestGame] = buildPastGames(3);

    await renderApp({ games: [middleGame, oldestGame, newestGame] });

    expect(getListedGameNames()).toEqual(['Evening 1', 'Evening 2', 'Evening 3']);
  });

  test('names both winners for totals of +100, +100 and −200', async () => {
    const rounds = [{ kind: 'penalty', penalizedPlayerId: 'ines', penaltyAmount: 100 }];

    await renderApp({ games: [buildGame({ playerCount: 3, status: 'finished', rounds })] });

    expect(screen.getByRole('button', { name: /Winners: Camille, Hugo \+100$/ })).toBeVisible();
  });

  test('distinguishes two games of the same day and players by their start time', async () => {
    const createdAt = subHours(GAME_START_TIME, 5).getTime();

    await renderApp({
      games: [buildGame({ status: 'finished' }), buildGame({ id: 'game-2', createdAt })],
    });

    expect(getLabels(/^Saturday/)).toEqual([
      'Saturday 9 January. Finished · 0 rounds · 20:00. Camille, Hugo, Inès, Léo',
      'Saturday 9 January. In progress · 0 rounds · 15:00. Camille, Hugo, Inès, Léo',
    ]);
  });

  test('shows the new leader after a round is saved', async () => {
    const olderGame = buildGame({ createdAt: subDays(GAME_START_TIME, 5).getTime() });
    await renderApp({ games: [...buildPastGames(1), olderGame] });
    await pressButton(/In progress/);
    await recordRound({ taker: 'Hugo' });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /1 round .* Leader: Hugo \+150$/ })).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    await renderApp({ games: buildPastGames(40) });

    fireEvent(screen.getByRole('button', { name: /^Evening 1\./ }), 'endReached');

    // Jest has no layout, so the list mounts only its first rows: count its data instead.
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(30);
  });
});

describe('deletion', () => {
  const games = [buildGame({ title: 'Office', rounds: [{}] }), ...buildPastGames(1)];

  test('the confirmation names the game, its round count and its players', async () => {
    await renderApp({ games });

    await openDeleteConfirmation('Office');

    expect(screen.getByText(/^Office, 1 round, with Camille, Hugo, Inès, Léo\./)).toBeOnTheScreen();
  });

  test('Cancel keeps the game', async () => {
    await renderApp({ games });
    await openDeleteConfirmation('Office');

    await pressButton('Cancel');

    expect(getListedGameNames()).toEqual(['Office', 'Evening 1']);
  });

  test('a deleted game is absent after a relaunch', async () => {
    const { database } = await renderApp({ games });
    await openDeleteConfirmation('Office');
    await pressButton('Delete');

    await relaunchApp(database);

    expect(getListedGameNames()).toEqual(['Evening 1']);
  });

  test('a damaged game can be deleted', async () => {
    const { database } = await renderApp({ games });
    database.applyFault('invalidRow');
    await openDeleteConfirmation('Office');

    await pressButton('Delete');

    expect(getListedGameNames()).toEqual(['Evening 1']);
  });

  test('Undo restores the only game with its scores', async () => {
    await renderApp({ games: [games[0]] });
    await openDeleteConfirmation('Office');
    await pressButton('Delete');

    await pressButton('Undo');
    await pressButton('Resume');

    expect(getDisplayedTotals()).toEqual({ Camille: '+150', Hugo: '−50', Inès: '−50', Léo: '−50' });
  });
});

describe('search', () => {
  // Older than the first page, so that the search must query the database.
  const oldestGame = buildGame({
    title: 'Été à Sète',
    playerIds: ['margot', 'noe', 'rose'],
    createdAt: subDays(GAME_START_TIME, 150).getTime(),
  });
  const games = [...buildPastGames(20), oldestGame];

  async function searchGames(searchText: string) {
    changeText('Search by player or title', searchText);
    await advanceTime(0);
  }

  test.each([
    { field: 'title', searchText: 'SETE' },
    { field: 'player', searchText: 'noe ' },
  ])('"$searchText" finds a game by $field, ignoring case and accents', async ({ searchText }) => {
    await renderApp({ games });

    await searchGames(searchText);

    expect(getListedGameNames()).toEqual(['Été à Sète']);
  });

  test('"%" is matched literally and finds no game', async () => {
    await renderApp({ games });

    await searchGames('%');

    expect(screen.getByRole('heading', { name: 'No game found' })).toBeVisible();
  });

  test('clearing the search lists the newest game again', async () => {
    await renderApp({ games });
    await searchGames('Rose');

    await pressButton('Clear the search');

    expect(getListedGameNames()[0]).toBe('Evening 1');
  });
});
