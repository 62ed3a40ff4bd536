import { createSamplePlayers } from '@dev/fixtures/sample-players';
import { appendRounds, buildDefaultRounds, buildGame } from '@test/builders';
import { changeAppState, pressHardwareBack } from '@test/device-events';
import { renderApp } from '@test/render-app';
import { getDisplayedTotals, getLabels } from '@test/screen-queries';
import { countStoredRows } from '@test/test-database';
import {
  buildGameCode,
  openImportWithPermission,
  pickImportFile,
  scanCode,
} from '@test/transfer-helpers';
import { pressButton, pressControl } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import { addPlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

/** Camille +200, Hugo -100, Inès -100. */
const GAME_CODE = buildGameCode(buildGame({ playerCount: 3, rounds: buildDefaultRounds(2) }));
const GAME_SIZE_TEXT = '3 players · 2 rounds';

function renderImport(options = {}) {
  return renderApp({ url: '/import', ...options });
}

async function openPreview(options = {}) {
  const app = await renderImport(options);
  await scanCode(GAME_CODE);
  return app;
}

function openPreviewWithLocalRounds(rounds) {
  return openPreview({ games: [buildGame({ playerCount: 3, rounds })] });
}

function getMappingLabels() {
  return getLabels(/, (On this phone: .+|New player)$/);
}

describe('camera', () => {
  test('the first visit explains the camera before the system prompt', async () => {
    const { camera } = await openImportWithPermission('undetermined');

    expect(screen.getByText(/^The camera is used only to read/)).toBeVisible();
    expect(camera.requestPermission).not.toHaveBeenCalled();
  });

  test('granting the permission starts the camera', async () => {
    await openImportWithPermission('undetermined');

    await pressButton('Continue');

    expect(screen.getByLabelText('Camera')).toBeVisible();
  });

  test('a permission granted in the system settings starts the camera on foreground', async () => {
    const { camera } = await openImportWithPermission('denied');

    camera.getPermission.mockResolvedValue('granted');
    await changeAppState('active');

    expect(screen.getByLabelText('Camera')).toBeVisible();
  });

  test('a truncated code is rejected while the camera keeps scanning', async () => {
    await renderImport();

    await scanCode(GAME_CODE.slice(0, 40));

    expect(screen.getByRole('alert')).toHaveTextContent('Not a valid game code');
    expect(screen.getByLabelText('Camera')).toBeVisible();
  });
});

describe('pictures and files', () => {
  test('a picture with several codes previews the game code', async () => {
    const { services } = await renderImport();
    services.camera.scanPickedImage.mockResolvedValue(['Restaurant menu', GAME_CODE]);

    await pressButton('From a picture');

    expect(screen.getByText(GAME_SIZE_TEXT)).toBeVisible();
  });

  test('a picture without a code shows an error', async () => {
    const { services } = await renderImport();
    services.camera.scanPickedImage.mockResolvedValue([]);

    await pressButton('From a picture');

    expect(screen.getByRole('alert')).toHaveTextContent('No QR code was found in this picture.');
  });

  test.each([
    ['{"format":"tarot-game","v":1,"rou', /^This file is damaged/],
    ['{"format":"tarot-game","v":2}', /^This file comes from a newer version/],
  ])('the game file %s is rejected', async (content, message) => {
    const { services } = await renderImport();

    await pickImportFile(services, content);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('preview', () => {
  test('shows each total and matches names to profiles, ignoring case', async () => {
    await openPreview({ players: createSamplePlayers(['INÈS', 'Hugo']) });

    expect(getMappingLabels()).toEqual([
      'Camille, +200, New player',
      'Hugo, −100, On this phone: Hugo',
      'Inès, −100, On this phone: INÈS',
    ]);
  });

  test('a name mapped to another profile gives that profile its scores', async () => {
    await openPreview();

    await pressButton(/^Camille, /);
    await pressControl('radio', 'Rose');
    await pressButton('Import the game');

    expect(getDisplayedTotals()).toEqual({ Rose: '+200', Hugo: '−100', Inès: '−100' });
  });

  test('two names never map to one profile', async () => {
    await openPreview();

    await pressButton(/^Camille, /);
    await pressControl('radio', 'Hugo');

    expect(getLabels(/On this phone: Hugo$/)).toEqual(['Camille, +200, On this phone: Hugo']);
  });

  test('a player with a duplicate name imported as a new player gets a unique name', async () => {
    await openPreview();

    await pressButton(/^Camille, /);
    await pressControl('radio', 'New player');
    await pressButton('Import the game');

    expect(Object.keys(getDisplayedTotals())).toEqual(['Camille 2', 'Hugo', 'Inès']);
  });

  test('the hardware back button returns to the camera and writes nothing', async () => {
    const { database } = await openPreview({ players: [] });

    await pressHardwareBack();

    expect(screen.getByLabelText('Camera')).toBeVisible();
    expect(countStoredRows(database, 'players')).toBe(0);
  });
});

describe('a failed write', () => {
  async function runFailingImport() {
    const { database } = await openPreview({ players: [] });
    // Statement 6 fails after the profiles are inserted.
    database.failStatement(6);
    await pressButton('Import the game');
    return database;
  }

  test('shows an error on the preview', async () => {
    await runFailingImport();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByText(GAME_SIZE_TEXT)).toBeVisible();
  });

  test('rolls back the inserted profiles', async () => {
    const database = await runFailingImport();

    expect(countStoredRows(database, 'players')).toBe(0);
  });
});

describe('a game that is already on the phone', () => {
  test('an identical game is reported and cannot be imported twice', async () => {
    await openPreviewWithLocalRounds(buildDefaultRounds(2));

    expect(screen.getByRole('status')).toHaveTextContent('This game is already on this phone.');
    expect(getLabels(/ the game$/)).toEqual(['Open the game']);
  });

  test('an extension updates the local game', async () => {
    const { database } = await openPreviewWithLocalRounds(buildDefaultRounds(1));

    await pressButton('Update the game');

    expect(getDisplayedTotals().Camille).toBe('+200');
    expect(countStoredRows(database, 'games')).toBe(1);
  });

  test('an old code keeps the newer local rounds by default', async () => {
    await openPreviewWithLocalRounds(buildDefaultRounds(3));

    await pressButton('Open the game');

    expect(getDisplayedTotals().Camille).toBe('+300');
  });

  test('a different version shows the first differing round', async () => {
    await openPreviewWithLocalRounds([{}, { takerId: 'hugo' }]);

    expect(screen.getByRole('status')).toHaveTextContent(/They differ from round 2\.$/);
  });

  test('a different version shows the local and incoming totals', async () => {
    await openPreviewWithLocalRounds([{}, { takerId: 'hugo' }]);

    expect(getLabels(/, from /)).toEqual([
      'Camille, from +50 to +200',
      'Hugo, from +50 to −100',
      'Inès, from −100 to −100',
    ]);
  });

  test.each([
    { resolution: 'Replace it', action: 'Update the game', gameCount: 1 },
    { resolution: 'Keep both', action: 'Import the game', gameCount: 2 },
  ])(
    '$resolution opens the incoming version, with gameCount $gameCount',
    async ({ resolution, action, gameCount }) => {
      const { database } = await openPreviewWithLocalRounds([{}, { takerId: 'hugo' }]);

      await pressControl('radio', resolution);
      await pressButton(action);

      expect(getDisplayedTotals().Camille).toBe('+200');
      expect(countStoredRows(database, 'games')).toBe(gameCount);
    },
  );

  test('Undo after Replace it restores the local version', async () => {
    await openPreviewWithLocalRounds(buildDefaultRounds(3));
    await pressControl('radio', 'Replace it');
    await pressButton('Update the game');

    await pressButton('Undo');

    expect(getDisplayedTotals().Camille).toBe('+300');
  });

  test('the comparison includes a player who joined only the local game', async () => {
    const game = buildGame({ playerCount: 3, rounds: buildDefaultRounds(2) });
    const localGame = appendRounds(unwrapResult(addPlayer(game, 'leo', 3)), [{ takerId: 'leo' }]);

    await openPreview({ games: [localGame] });

    expect(getLabels(/^Léo, from /)).toEqual(['Léo, from +150 to 0']);
  });
});
