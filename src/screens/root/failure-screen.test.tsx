import { buildDefaultRounds, buildGame } from '@test/builders';
import { renderApp } from '@test/render-app';
import { getControl, getDisplayedTotals } from '@test/screen-queries';
import { createTestDatabase } from '@test/test-database';
import { getLastSharedFile } from '@test/test-services';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

const GAME = buildGame({ title: 'Friday', rounds: buildDefaultRounds(2) });

async function createFaultyDatabase(faultName: 'corrupt' | 'newer' | 'migration') {
  const database = await createTestDatabase({ games: [GAME] });
  database.applyFault(faultName);
  return database;
}

test.each([
  ['corrupt', 'Your games cannot be read'],
  ['newer', 'Update Tarot'],
  ['migration', 'The update did not finish'],
])('the database fault "%s" shows "%s"', async (faultName, heading) => {
  await renderApp({ database: await createFaultyDatabase(faultName) });

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

test.each(['newer', 'migration'])(
  'after the fault "%s" and a retry, the shared file is unchanged',
  async (faultName) => {
    const database = await createFaultyDatabase(faultName);
    const originalBytes = database.getSqlite().export();
    const { services } = await renderApp({ database });
    await pressButton('Try again');

    await pressButton('Share the data file');

    const sharedBytes = unzipSync(getLastSharedFile(services).bytes)['tarot.db'];
    expect(Buffer.compare(sharedBytes, originalBytes)).toBe(0);
  },
);

test('a corrupt database is shared with its write-ahead log', async () => {
  const { services } = await renderApp({ database: await createFaultyDatabase('corrupt') });
  const databaseFiles = { 'tarot.db': Uint8Array.of(1, 2), 'tarot.db-wal': Uint8Array.of(3) };
  jest.spyOn(services.database, 'readDatabaseFiles').mockResolvedValue(databaseFiles);

  await pressButton('Share the data file');

  expect(unzipSync(getLastSharedFile(services).bytes)).toEqual(databaseFiles);
});

test('Try again opens the games after a transient failure at launch', async () => {
  const database = await createTestDatabase({ games: [GAME] });
  database.failStatement();
  await renderApp({ database });

  await pressButton('Try again');

  expect(screen.getByText('Friday')).toBeVisible();
});

test('a failure to share the data file shows an error', async () => {
  const { services } = await renderApp({ database: await createFaultyDatabase('newer') });
  services.share.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share the data file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That did not work/);
});

describe('render error', () => {
  let consoleError: jest.SpyInstance;

  // React logs every error that an error boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function openGameWithFailingQuery() {
    const { database } = await renderApp({ games: [GAME] });
    database.failStatement();
    await pressButton('Resume');
  }

  test('a query that throws during render shows the error screen', async () => {
    await openGameWithFailingQuery();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  test('the game opens after Try again when the failure was transient', async () => {
    await openGameWithFailingQuery();

    await pressButton('Try again');
    await pressButton('Resume');

    expect(getDisplayedTotals().Camille).toBe('+300');
  });

  async function openDamagedGame() {
    const { database } = await renderApp({ games: [GAME] });
    database.applyFault('invalidRow');
    await pressButton('Resume');
  }

  test('a game with an invalid row shows the damaged game screen', async () => {
    await openDamagedGame();

    expect(screen.getByRole('heading', { name: 'This game is damaged' })).toBeVisible();
  });

  test('the damaged game screen navigates to Home', async () => {
    await openDamagedGame();

    await pressButton('Back to Home');

    expect(getControl('tab', 'Home')).toBeSelected();
  });
});
