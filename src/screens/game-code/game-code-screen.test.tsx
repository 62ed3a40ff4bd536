import { generateGame } from '@dev/fixtures/generate-game';
import { createRandom } from '@dev/fixtures/random';
import { getSamplePlayerIds } from '@dev/fixtures/sample-players';
import { GAME_START_TIME } from '@test/builders';
import { renderApp } from '@test/render-app';
import { getLastSharedFile } from '@test/test-services';
import { pickImportFile } from '@test/transfer-helpers';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

function renderGameCode(roundCount: number) {
  const game = generateGame(createRandom(1), {
    playerIds: getSamplePlayerIds(5),
    createdAt: GAME_START_TIME,
    roundCount,
  });
  return renderApp({ games: [game], url: `/game/${game.id}/code` });
}

test('a game of 30 rounds shows a code with no density notice', async () => {
  await renderGameCode(30);

  expect(screen.getByRole('img', { name: 'QR code of this game' })).toBeVisible();
  expect(screen.queryByText(/dense code/)).toBeNull();
});

test('a game of 300 rounds shows a dense code and offers the game file', async () => {
  await renderGameCode(300);

  expect(screen.getByRole('img', { name: 'QR code of this game' })).toBeVisible();
  expect(screen.getByText(/dense code/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send the game file' })).toBeVisible();
});

test('a game over the limit shows "Game too large for QR" and offers CSV', async () => {
  await renderGameCode(800);

  expect(screen.getByRole('heading', { name: 'Game too large for QR' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export CSV, requires Premium' })).toBeVisible();
});

test('the free game file of a game over the limit opens on another phone', async () => {
  const sender = await renderGameCode(800);
  await pressButton('Send the game file');
  screen.unmount();
  const receiver = await renderApp({ url: '/import', players: [] });

  await pickImportFile(receiver.services, getLastSharedFile(sender.services).bytes);

  expect(screen.getByText('5 players · 800 rounds')).toBeVisible();
});
