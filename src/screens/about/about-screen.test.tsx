import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const constants = { ...constantsModule.default, expoConfig: { version: '1.2.3' } };
  return { ...constantsModule, __esModule: true, default: constants };
});

async function openAbout() {
  await renderApp({ url: '/settings' });
  await pressButton('About and privacy');
}

test('shows the version of the app config', async () => {
  await openAbout();

  expect(screen.getByText('Version 1.2.3')).toBeVisible();
});

test('states that the system backup includes the data', async () => {
  await openAbout();

  expect(screen.getByText(/iCloud or Google backup is on, it includes these data/)).toBeVisible();
});

test('lists the open-source licences with their packages', async () => {
  await openAbout();

  await pressButton('Open-source licences');

  expect(screen.getByRole('heading', { name: 'MIT' })).toBeVisible();
  expect(screen.getByText('jotai')).toBeVisible();
});
