import { buildGame } from '@test/builders';
import { pressHardwareBack } from '@test/device-events';
import { relaunchApp, renderApp } from '@test/render-app';
import { getHeaderLabels, getLabels } from '@test/screen-queries';
import { changeText, pressButton, seatPlayers, selectOption } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

async function renderNewGame(seatedPlayerNames = ['Camille', 'Hugo', 'Inès']) {
  const app = await renderApp();
  await pressButton('New game');
  await seatPlayers(seatedPlayerNames);
  return app;
}

test('Start is disabled with 2 seated players', async () => {
  await renderNewGame(['Camille', 'Hugo']);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('profiles created inline are seated in the order they were typed', async () => {
  await renderApp({ players: [] });
  await pressButton('New game');
  await pressButton('New player');

  for (const name of ['Zoé', 'Anne', 'Marc']) {
    changeText('Name', name);
    await pressButton('Add');
  }
  await pressButton('Done');
  await pressButton('Start');

  expect(getHeaderLabels()).toEqual(['Zoé, 0, Dealer', 'Anne, 0', 'Marc, 0']);
});

test('no player can be added to 8 seated players', async () => {
  await renderNewGame(['Camille', 'Hugo', 'Inès', 'Léo', 'Margot', 'Noé', 'Rose', 'Yann']);

  expect(getLabels(/^(Add |New player)/)).toEqual([]);
});

test.each([
  { menuItem: 'Move up', expected: ['Camille, 0, Dealer', 'Inès, 0', 'Hugo, 0', 'Léo, 0'] },
  { menuItem: 'Deals first', expected: ['Camille, 0', 'Hugo, 0', 'Inès, 0, Dealer', 'Léo, 0'] },
  { menuItem: 'Remove from the game', expected: ['Camille, 0, Dealer', 'Hugo, 0', 'Léo, 0'] },
])('"$menuItem" on the third seat applies to the started game', async ({ menuItem, expected }) => {
  await renderNewGame(['Camille', 'Hugo', 'Inès', 'Léo']);
  await pressButton('Inès');

  await pressButton(menuItem);
  await pressButton('Start');

  expect(getHeaderLabels()).toEqual(expected);
});

test('Random dealer can select the last seat', async () => {
  await renderNewGame();
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.99);

  await pressButton('Random dealer');
  randomSpy.mockRestore();

  expect(getLabels(/Deals first$/)).toEqual(['Inès, Deals first']);
});

test('a game with the players of the previous game starts in 3 taps from Home', async () => {
  const playerIds = ['rose', 'camille', 'hugo'];
  await renderApp({ games: [buildGame({ playerIds, status: 'finished', rounds: [{}] })] });

  await pressButton('New game');
  await pressButton('Same table as last time');
  await pressButton('Start');

  expect(getHeaderLabels()).toEqual(['Rose, 0, Dealer', 'Camille, 0', 'Hugo, 0']);
});

test('the seats are kept after leaving with the back button', async () => {
  await renderNewGame(['Rose', 'Hugo', 'Inès']);

  await pressHardwareBack();
  await pressButton('New game');
  await pressButton('Start');

  expect(getHeaderLabels()).toEqual(['Rose, 0, Dealer', 'Hugo, 0', 'Inès, 0']);
});

test('Start succeeds with the same seats after a failed write', async () => {
  const { database } = await renderNewGame();
  database.getSqlite().run('PRAGMA query_only = ON');
  await pressButton('Start');
  database.getSqlite().run('PRAGMA query_only = OFF');

  await pressButton('Start');

  expect(getHeaderLabels()).toEqual(['Camille, 0, Dealer', 'Hugo, 0', 'Inès, 0']);
});

test('the dealing direction is kept after a relaunch', async () => {
  const { database } = await renderNewGame([]);
  await pressButton('Dealing clockwise. Reverse');

  await relaunchApp(database, { url: '/new-game' });

  expect(screen.getByRole('button', { name: 'Dealing counterclockwise. Reverse' })).toBeVisible();
});

describe('title and end condition', () => {
  beforeEach(async () => {
    await renderNewGame();
    await pressButton('Title and end');
  });

  test('the title becomes the heading of the scoreboard', async () => {
    changeText('Title', 'Friday night');
    await pressButton('Save');
    await pressButton('Start');

    expect(screen.getByRole('heading', { name: 'Friday night' })).toBeVisible();
  });

  test('the scoreboard shows the progress towards the chosen round count', async () => {
    await selectOption('End of the game', 'Rounds');
    changeText('Number of rounds', '12');
    await pressButton('Save');
    await pressButton('Start');

    expect(screen.getByText('0 of 12 rounds')).toBeVisible();
  });

  test('a round count of 0 shows a field error', async () => {
    await selectOption('End of the game', 'Rounds');

    changeText('Number of rounds', '0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 5,000.');
  });
});
