import { buildGame } from '@test/builders';
import { renderApp } from '@test/render-app';
import { getControl } from '@test/screen-queries';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

test.each([
  ['/unknown', 'Nothing here'],
  ['/game/deleted/summary', 'Game not found'],
  ['/game/deleted/round', 'Game not found'],
  ['/game/game-1/round?mode=edit&roundId=deleted', 'Round not found'],
])('%s shows "%s"', async (url, expectedHeading) => {
  await renderApp({ games: [buildGame()], url });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('Back to Home opens Home from an unknown route', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Back to Home');

  expect(screen.getByRole('heading', { name: 'No games yet' })).toBeVisible();
});

test('Back to Home opens Home from a deleted game', async () => {
  await renderApp({ games: [buildGame()], url: '/game/deleted' });

  await pressButton('Back to Home');

  expect(getControl('tab', 'Home')).toBeSelected();
});
