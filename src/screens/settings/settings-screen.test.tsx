import { DARK_BACKGROUND, getDisplayedColors, LIGHT_BACKGROUND } from '@test/appearance-queries';
import { changeAppState } from '@test/device-events';
import { relaunchApp, renderApp } from '@test/render-app';
import { getCheckedOptionLabels, getControl, getLabels } from '@test/screen-queries';
import { pressButton, pressControl } from '@test/user-actions';
import { screen, within } from '@testing-library/react-native';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

function renderSettings(options = {}) {
  return renderApp({ url: '/settings', ...options });
}

function renderSettingsWithDynamicColor(color: string, options = {}) {
  const appearance = { applyDarkMode: jest.fn(), getDynamicColor: jest.fn(() => color) };
  return renderSettings({ services: { appearance }, ...options });
}

async function selectChoice(rowTitle: string, choiceTitle: string) {
  await pressButton(rowTitle);
  await pressControl('radio', choiceTitle);
}

function getSelectedTabColor() {
  const tabLabel = within(getControl('tab', 'Settings')).getByText('Settings');
  return StyleSheet.flatten(tabLabel.props.style).color.toUpperCase();
}

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('language', () => {
  test('Français translates the screen and the tab bar immediately', async () => {
    await renderSettings();

    await selectChoice('Language', 'Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeVisible();
    expect(getControl('tab', 'Accueil')).toBeVisible();
  });

  test('System applies the device language', async () => {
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

  test('On sets the status bar style to light-content', async () => {
    const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
    await renderSettings();

    await selectChoice('Dark mode', 'On');

    expect(setBarStyle.mock.lastCall[0]).toBe('light-content');
  });

  test('On applies to native views', async () => {
    const { services } = await renderSettings();

    await selectChoice('Dark mode', 'On');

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
  ])('$accent recolours the selected tab immediately', async ({ accent, store, color }) => {
    await renderSettings({ store });

    await pressControl('radio', accent);

    expect(getSelectedTabColor()).toBe(color);
  });

  test('System colour is absent on a phone without dynamic colour', async () => {
    await renderSettings();

    expect(screen.queryByRole('switch', { name: 'System colour' })).toBeNull();
  });

  test('System colour applies the dynamic colour without Premium', async () => {
    await renderSettingsWithDynamicColor('#5A3F66');

    await pressControl('switch', 'System colour');

    expect(getSelectedTabColor()).toBe('#5A3F66');
  });

  test('System colour applies a changed dynamic colour on foreground', async () => {
    const { services } = await renderSettingsWithDynamicColor('#5A3F66', {
      settings: { theme: 'dynamic' },
    });

    services.appearance.getDynamicColor.mockReturnValue('#2F4F6F');
    await changeAppState('active');

    expect(getSelectedTabColor()).toBe('#2F4F6F');
  });
});

describe('persistence', () => {
  test('every setting persists across a relaunch', async () => {
    const { database } = await renderSettings();
    await selectChoice('Language', 'English');
    await selectChoice('Dark mode', 'On');
    await pressControl('radio', 'Blue');
    await pressControl('switch', 'Misère');

    await relaunchApp(database, { url: '/settings' });

    expect(getLabels(/^(Language|Dark mode), /)).toEqual(['Language, English', 'Dark mode, On']);
    expect(getCheckedOptionLabels()).toContain('Blue');
    expect(screen.getByRole('switch', { name: 'Misère' })).toBeChecked();
  });

  test('a failed write shows an error and keeps the stored setting', async () => {
    const { database } = await renderSettings();
    database.failStatement();

    await pressControl('radio', 'Blue');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(getCheckedOptionLabels()).toContain('Green');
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
