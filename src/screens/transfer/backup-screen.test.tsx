import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { buildDefaultRounds, buildGame, buildRules } from '@test/builders';
import { decodeText, omitRoundIds } from '@test/format-helpers';
import { advanceTime, relaunchApp, renderApp } from '@test/render-app';
import { getCheckedOptionLabels, getControl, getLabels } from '@test/screen-queries';
import { countStoredRows, openTestDatabase, type TestDatabase } from '@test/test-database';
import { getLastSharedFile, setPickedFile } from '@test/test-services';
import { pressButton, pressControl } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import { selectAllGameIds, selectGameCopies } from '@/database/game-lookup-queries';
import { selectGame } from '@/database/game-queries';
import { initializeDatabase } from '@/database/initialize-database';
import { selectPlayers } from '@/database/player-queries';
import { selectPreference } from '@/database/preference-queries';
import { unwrapResult } from '@/domain/result';

function buildTitledGame(title: string, roundCount: number) {
  return buildGame({ id: title, title, rounds: buildDefaultRounds(roundCount) });
}

/** Backup and restore yield to the event loop between batches of games. */
async function pressAndRunBatches(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(50);
  await advanceTime(50);
}

/** Creates a backup on a phone seeded with `fixture`, then closes that app. */
async function createBackup(fixture) {
  const { database, services } = await renderApp({ url: '/backup', ...fixture });
  await pressAndRunBatches('Create a backup');
  screen.unmount();
  return { database, bytes: getLastSharedFile(services).bytes };
}

async function openRestorePreview(bytes: Uint8Array, options = {}) {
  const { database, services } = await renderApp({ url: '/backup', ...options });
  setPickedFile(services, bytes);
  await pressAndRunBatches('Restore a backup');
  return database;
}

async function openStoredDatabase({ service }: TestDatabase) {
  return unwrapResult(await initializeDatabase(await service.openDatabase()));
}

async function readStoredData(testDatabase: TestDatabase) {
  const database = await openStoredDatabase(testDatabase);
  const games = selectAllGameIds(database)
    .sort()
    .map((gameId) => selectGame(database, gameId));
  return {
    settings: selectPreference(database, 'settings'),
    players: selectPlayers(database),
    games: games.map(omitRoundIds),
  };
}

test('restoring on a new phone makes every game, player and setting equal', async () => {
  const variedGame = buildGame({
    playerCount: 6,
    status: 'finished',
    createdAt: new Date(2026, 5, 20, 20).getTime(),
    endCondition: { kind: 'roundCount', value: 3 },
    rules: { base: 20, pousseEnabled: true, miseryEnabled: true },
    rounds: [
      { kind: 'passed' },
      { kind: 'penalty' },
      {
        takerId: 'ines',
        partnerId: 'leo',
        takerPoints: 53.5,
        miseres: ['noe'],
        createdAt: new Date(2026, 5, 21, 0, 30).getTime(),
      },
    ],
  });
  const backup = await createBackup({
    games: [variedGame, buildTitledGame('Friday', 2)],
    players: SAMPLE_PLAYERS.map((player) => ({ ...player, archived: player.id === 'noe' })),
    settings: {
      language: 'en',
      theme: 'blue',
      darkMode: 'on',
      defaultRules: buildRules({ base: 30 }),
    },
  });
  const database = await openRestorePreview(backup.bytes, { database: await openTestDatabase() });

  await pressAndRunBatches('Restore');

  expect(await readStoredData(database)).toEqual(await readStoredData(backup.database));
});

test('Home confirms the restore and lists the restored game', async () => {
  const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });
  await openRestorePreview(bytes);

  await pressAndRunBatches('Restore');

  expect(screen.getByRole('status')).toHaveTextContent('Backup restored');
  expect(screen.getByText('Friday')).toBeVisible();
});

test('the preview counts new, extended and identical games, and new players', async () => {
  const { bytes } = await createBackup({
    games: ['Monday', 'Tuesday', 'Friday', 'Sunday'].map((title) => buildTitledGame(title, 2)),
  });

  await openRestorePreview(bytes, {
    games: [buildTitledGame('Monday', 1), buildTitledGame('Tuesday', 2)],
    players: SAMPLE_PLAYERS.slice(0, 4),
  });

  expect(getLabels(/, \d+$/)).toEqual([
    'New games, 2',
    'Games to update, 1',
    'Already on this phone, 1',
    'New players, 6',
  ]);
});

test('the preview omits a count of 0', async () => {
  const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });

  await openRestorePreview(bytes);

  expect(getLabels(/, \d+$/)).toEqual(['New games, 1']);
});

test('restoring twice changes nothing', async () => {
  const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });
  const database = await openRestorePreview(bytes, { players: [] });
  await pressAndRunBatches('Restore');
  const dataAfterFirstRestore = await readStoredData(database);
  screen.unmount();
  await openRestorePreview(bytes, { database });

  await pressAndRunBatches('Restore');

  expect(await readStoredData(database)).toEqual(dataAfterFirstRestore);
});

describe('a local game with 3 rounds, of which the backup has 2', () => {
  async function openConflict() {
    const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });
    return openRestorePreview(bytes, { games: [buildTitledGame('Friday', 3)] });
  }

  test('offers both versions with their totals', async () => {
    await openConflict();

    await pressButton(/^Friday/);

    expect(
      screen.getByText('3 rounds · Camille +450, Hugo −150, Inès −150, Léo −150'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('2 rounds · Camille +300, Hugo −100, Inès −100, Léo −100'),
    ).toBeOnTheScreen();
  });

  test('is listed as a conflict', async () => {
    await openConflict();

    expect(
      screen.getByText('Here: 3 rounds. Backup: 2 rounds. They differ from round 3.'),
    ).toBeVisible();
  });

  test('keeps its rounds by default', async () => {
    const database = await openConflict();

    await pressAndRunBatches('Restore');

    expect(countStoredRows(database, 'rounds')).toBe(3);
  });

  test.each([
    ['Replace it', 2],
    ['Keep both', 5],
  ])('"%s" leaves %i stored rounds', async (resolution, expectedRoundCount) => {
    const database = await openConflict();

    await pressButton(/^Friday, /);
    await pressControl('radio', resolution);
    await pressAndRunBatches('Restore');

    expect(countStoredRows(database, 'rounds')).toBe(expectedRoundCount);
  });
});

test('the local settings are unchanged when "Restore the settings too" is off', async () => {
  const { bytes } = await createBackup({ settings: { theme: 'blue' } });
  await openRestorePreview(bytes);

  await pressControl('switch', 'Restore the settings too');
  await pressAndRunBatches('Restore');
  await pressControl('tab', 'Settings');

  expect(getCheckedOptionLabels()).toContain('Green');
});

test('a backup does not restore the Premium entitlement', async () => {
  const { bytes } = await createBackup({ store: 'owned', settings: { theme: 'violet' } });
  const database = await openRestorePreview(bytes, { store: 'unavailable' });

  await pressAndRunBatches('Restore');
  await relaunchApp(database, { url: '/settings', store: 'unavailable' });

  expect(getControl('radio', 'Violet, requires Premium')).toBeVisible();
});

describe('a failed write', () => {
  async function runFailingRestore() {
    const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });
    const database = await openRestorePreview(bytes, { players: [] });
    // Statement 8 fails after the first profiles are inserted.
    database.failStatement(8);
    await pressAndRunBatches('Restore');
    return database;
  }

  test('shows an error on the preview', async () => {
    await runFailingRestore();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByRole('group', { name: 'New games, 1' })).toBeVisible();
  });

  test('rolls back the inserted profiles', async () => {
    const database = await runFailingRestore();

    expect(countStoredRows(database, 'players')).toBe(0);
  });
});

describe('a failed read', () => {
  test('while creating a backup shows an error', async () => {
    const { database } = await renderApp({ url: '/backup' });
    database.failStatement();

    await pressAndRunBatches('Create a backup');

    expect(screen.getByRole('alert')).toBeVisible();
  });

  test('while creating a backup has its error cleared by a successful retry', async () => {
    const { database } = await renderApp({ url: '/backup' });
    database.failStatement();
    await pressAndRunBatches('Create a backup');

    await pressAndRunBatches('Create a backup');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('while comparing a backup ends the loading state with an error', async () => {
    const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });
    const { database, services } = await renderApp({ url: '/backup' });
    setPickedFile(services, bytes);
    database.failStatement();

    await pressAndRunBatches('Restore a backup');

    expect(screen.queryByText('Comparing with this phone…')).toBeNull();
    expect(screen.getByRole('alert')).toBeVisible();
  });

  test('at the start of a restore shows an error', async () => {
    const { bytes } = await createBackup({ games: [buildTitledGame('Friday', 2)] });
    const database = await openRestorePreview(bytes);
    database.failStatement();

    await pressAndRunBatches('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
  });
});

describe('a damaged game', () => {
  const games = [buildTitledGame('Monday', 2), buildTitledGame('Friday', 2)];

  async function renderWithDamagedGame() {
    const app = await renderApp({ url: '/backup', games });
    app.database.getSqlite().run("UPDATE rounds SET taker_id = NULL WHERE game_id = 'Friday'");
    return app;
  }

  test('is named in a confirmation', async () => {
    await renderWithDamagedGame();

    await pressAndRunBatches('Create a backup');

    expect(screen.getByText(/^Friday cannot be read/)).toBeOnTheScreen();
  });

  test('prevents sharing until the confirmation', async () => {
    const { services } = await renderWithDamagedGame();

    await pressAndRunBatches('Create a backup');

    expect(services.share.shareFile).not.toHaveBeenCalled();
  });

  test('is omitted from the backup after the confirmation', async () => {
    const { services } = await renderWithDamagedGame();
    await pressAndRunBatches('Create a backup');

    await pressAndRunBatches('Back up the rest');

    const backup = JSON.parse(decodeText(getLastSharedFile(services).bytes));
    expect(backup.games.map(({ id }) => id)).toEqual(['Monday']);
  });

  test('is restored as a readable copy', async () => {
    const { bytes } = await createBackup({ games });
    const { database, services } = await renderWithDamagedGame();
    setPickedFile(services, bytes);
    await pressAndRunBatches('Restore a backup');

    await pressAndRunBatches('Restore');

    const copies = selectGameCopies(await openStoredDatabase(database), 'Friday');
    expect(copies).toMatchObject([
      { sourceGameId: 'Friday', rounds: [{ takerId: 'camille' }, { takerId: 'camille' }] },
    ]);
  });
});
