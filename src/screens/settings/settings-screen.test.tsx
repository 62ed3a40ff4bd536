import { getDisplayedColors } from '@test/appearance-queries';
import { changeAppState } from '@test/device-events';
import { relaunchApp, renderApp } from '@test/render-app';
import { getLabels } from '@test/screen-queries';
import { pressButton, pressControl } from '@test/user-actions';
import { screen, within } from '@testing-library/react-native';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const constants = { ...constantsModule.default, expoConfig: { version: '1.2.3' } };
  return { ...constantsModule, __esModule: true, default: constants };
});

const LIGHT_BACKGROUND = '#F7F3EA';
const DARK_BACKGROUND = '#0F1513';

function renderSettings(options = {}) {
  return renderApp({ url: '/settings', ...options });
}

function renderWithDynamicColor(color: string, options = {}) {
  const appearance = { applyDarkMode: jest.fn(), getDynamicColor: jest.fn(() => color) };
  return renderSettings({ services: { appearance }, ...options });
}

async function selectChoice(rowTitle: string, choiceTitle: string) {
  await pressButton(rowTitle);
  await pressControl('radio', choiceTitle);
}

function getSelectedTabColor() {
  const tabLabel = within(screen.getByRole('tab', { selected: true })).getByText('Settings');
  return StyleSheet.flatten(tabLabel.props.style).color.toUpperCase();
}

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('language', () => {
  test('Français translates the screen and the tab bar at once', async () => {
    await renderSettings();

    await selectChoice('Language', 'Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeVisible();
  });

  test('System returns to the language of the phone', async () => {
    await renderSettings({ settings: { language: 'fr' } });

    await selectChoice('Langue', 'Système');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('dark mode', () => {
  test.each([
    { choice: 'On', systemScheme: 'light', expected: DARK_BACKGROUND },
    { choice: 'Off', systemScheme: 'dark', expected: LIGHT_BACKGROUND },
    { choice: 'System', systemScheme: 'dark', expected: DARK_BACKGROUND },
  ])(
    '$choice on a $systemScheme phone gives the background $expected',
    async ({ choice, systemScheme, expected }) => {
      jest.mocked(useColorScheme).mockReturnValue(systemScheme);
      await renderSettings();

      await selectChoice('Dark mode', choice);

      expect(getDisplayedColors('backgroundColor')).toContain(expected);
    },
  );

  test('On applies to the status bar and to native views', async () => {
    const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
    const { services } = await renderSettings();

    await selectChoice('Dark mode', 'On');

    expect(setBarStyle.mock.lastCall[0]).toBe('light-content');
    expect(services.appearance.applyDarkMode).toHaveBeenLastCalledWith('on');
  });

  test('the status bar is dark again after leaving a screen with a felt header', async () => {
    const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
    await renderSettings();
    setBarStyle.mockClear();

    await pressButton(/^Premium, /);
    await pressButton('Close');

    expect(setBarStyle.mock.calls.map(([style]) => style)).toEqual([
      'light-content',
      'dark-content',
    ]);
  });
});

describe('accents', () => {
  test('two accents are free and four are locked', async () => {
    await renderSettings();

    expect(getLabels(/^(Green|Blue|Burgundy|Violet|Copper|Slate)/)).toEqual([
      'Green',
      'Blue',
      'Burgundy, requires Premium',
      'Violet, requires Premium',
      'Copper, requires Premium',
      'Slate, requires Premium',
    ]);
  });

  test.each([
    { accent: 'Blue', store: undefined, color: '#24507F' },
    { accent: 'Burgundy', store: 'owned', color: '#7A2236' },
  ])('$accent recolours the selected tab at once', async ({ accent, store, color }) => {
    await renderSettings({ store });

    await pressControl('radio', accent);

    expect(getSelectedTabColor()).toBe(color);
  });

  test('System colour is absent on a phone without dynamic colour', async () => {
    await renderSettings();

    expect(screen.queryByRole('switch', { name: 'System colour' })).toBeNull();
  });

  test('System colour applies the dynamic colour without Premium', async () => {
    await renderWithDynamicColor('#5A3F66');

    await pressControl('switch', 'System colour');

    expect(getSelectedTabColor()).toBe('#5A3F66');
  });

  test('System colour follows a wallpaper change on foreground', async () => {
    const { services } = await renderWithDynamicColor('#5A3F66', {
      settings: { theme: 'dynamic' },
    });

    services.appearance.getDynamicColor.mockReturnValue('#2F4F6F');
    await changeAppState('active');

    expect(getSelectedTabColor()).toBe('#2F4F6F');
  });
});

describe('persistence', () => {
  test('every choice survives a relaunch', async () => {
    const { database } = await renderSettings();
    await selectChoice('Language', 'English');
    await selectChoice('Dark mode', 'On');
    await pressControl('radio', 'Blue');
    await pressControl('switch', 'Misère');

    await relaunchApp(database, { url: '/settings' });

    expect(getLabels(/^(Language|Dark mode), /)).toEqual(['Language, English', 'Dark mode, On']);
    expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Misère' })).toBeChecked();
  });

  test('a failed write shows an error and keeps the stored choice', async () => {
    const { database } = await renderSettings();
    database.failStatement();

    await pressControl('radio', 'Blue');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  });
});

test.each([
  { store: 'owned', role: 'status', message: 'Premium is unlocked. Thank you!' },
  { store: undefined, role: 'status', message: 'No purchase to restore on this store account.' },
  { store: 'unavailable', role: 'alert', message: 'Store unavailable, try later' },
])('Restore purchase reports "$message"', async ({ store, role, message }) => {
  await renderSettings({ store });

  await pressButton('Restore purchase');

  expect(screen.getByRole(role)).toHaveTextContent(message);
});

describe('About', () => {
  test('shows the version of the app config', async () => {
    await renderSettings();

    await pressButton('About');

    expect(screen.getByText('Version 1.2.3')).toBeVisible();
  });

  test('says that the system backup includes the data', async () => {
    await renderSettings();

    await pressButton('About');

    expect(screen.getByText(/iCloud or Google backup is on, it includes these data/)).toBeVisible();
  });

  test('lists the open-source licences with their packages', async () => {
    await renderSettings();

    await pressButton('About');
    await pressButton('Open-source licences');

    expect(screen.getByRole('heading', { name: 'MIT' })).toBeVisible();
    expect(screen.getByText('jotai')).toBeVisible();
  });
});
