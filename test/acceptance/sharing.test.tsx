import { appendRounds, buildGame } from '@test/builders';
import { decodeText } from '@test/format-helpers';
import { renderApp, renderScoreboard, renderSummary } from '@test/render-app';
import { getDisplayedTotals, getHeaderLabels, getRoundSentences } from '@test/screen-queries';
import { openTestDatabase } from '@test/test-database';
import { getLastSharedFile } from '@test/test-services';
import { getDisplayedGameCode, openImportWithPermission, scanCode } from '@test/transfer-helpers';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import { pausePlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

/** Round 1 with a partner; Margot pauses; all pass; then a doubled Petite lost by half a point. */
function buildFinishedGame() {
  const game = buildGame({
    playerCount: 5,
    rules: { pousseEnabled: true },
    rounds: [{ takerId: 'hugo', partnerId: 'leo', oudlers: 1, takerPoints: 61 }],
  });
  const playedGame = appendRounds(unwrapResult(pausePlayer(game, 'margot')), [
    { kind: 'passed' },
    { takerId: 'ines', contract: 'petite', takerPoints: 40.5 },
  ]);
  return { ...playedGame, status: 'finished' };
}

test('acceptance 09: a finished game scanned on a second phone has an identical scoreboard', async () => {
  await renderScoreboard(buildFinishedGame());
  const originalHeaderLabels = getHeaderLabels();
  await pressButton('Results');
  await pressButton('Share QR');
  const code = getDisplayedGameCode();
  screen.unmount();
  await renderApp({ database: await openTestDatabase() });

  await pressButton('Import by QR');
  await scanCode(code);
  await pressButton('Import the game');

  expect(getHeaderLabels()).toEqual(originalHeaderLabels);
  expect(getDisplayedTotals()).toEqual({
    Camille: '−18',
    Hugo: '+192',
    Inès: '−226',
    Léo: '+122',
    Margot: '−70',
  });
  expect(getRoundSentences()).toEqual([
    'Round 1, Garde won by 10, taken by Hugo, with Léo, Camille −70, Hugo +140, Inès −70, Léo +70, Margot −70',
    'Round 2, All passed, Camille 0, Hugo 0, Inès 0, Léo 0',
    'Round 3, Petite lost by 1, taken by Inès, ×2, Camille +52, Hugo +52, Inès −156, Léo +52',
  ]);
  expect(screen.getByText('Game finished · 3 rounds')).toBeVisible();
});

test('acceptance 10: without Premium, Export CSV opens Premium and shares nothing', async () => {
  const { services } = await renderSummary(buildFinishedGame());

  await pressButton('Export CSV, requires Premium');

  expect(screen.getByRole('heading', { name: 'Tarot Premium' })).toBeVisible();
  expect(services.share.shareFile).not.toHaveBeenCalled();
});

test('acceptance 10: after buying, Export CSV shares the header and one row per round', async () => {
  const { services } = await renderSummary(buildFinishedGame());
  await pressButton('Export CSV, requires Premium');
  await pressButton('Buy · €3.99');

  await pressButton('Export CSV');

  const csvText = decodeText(getLastSharedFile(services).bytes);
  expect(csvText.trim().split('\r\n')).toEqual([
    'round,dealer,taker,contract,partner,oudlers,points,Camille,Hugo,Inès,Léo,Margot',
    '1,Camille,Hugo,garde,Léo,1,61,-70,140,-70,70,-70',
    '2,Hugo,,passed,,,,0,0,0,0,',
    '3,Inès,Inès,petite,,2,40.5,52,52,-156,52,',
  ]);
});

test('acceptance 12: with the camera denied, Import explains why it needs the camera', async () => {
  await openImportWithPermission('denied');

  expect(screen.getByText(/^Tarot needs the camera to read a game’s QR code/)).toBeVisible();
});

test('acceptance 12: with the camera denied, Import links to the system settings', async () => {
  const services = await openImportWithPermission('denied');

  await pressButton('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
