import { readdirSync } from 'node:fs';

import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import {
  DARK_BACKGROUND,
  getDisplayedColors,
  getDisplayedTexts,
  LIGHT_BACKGROUND,
} from '@test/appearance-queries';
import { buildDefaultRounds, buildGame } from '@test/builders';
import { advanceTime, renderApp } from '@test/render-app';
import { getDisplayedTotals } from '@test/screen-queries';
import {
  pressButton,
  pressControl,
  recordPassedRound,
  recordRound,
  seatPlayers,
} from '@test/user-actions';
import { act } from '@testing-library/react-native';
import { difference, intersection } from 'es-toolkit/array';
import { flattenObject } from 'es-toolkit/object';
import { router } from 'expo-router';

import { getMessages } from '@/i18n/messages';

/** One English text of each screen, by its route file in src/app. */
const ENGLISH_TEXT_BY_ROUTE = {
  '(tabs)/index': 'New game',
  '(tabs)/players': 'New player',
  '(tabs)/settings': 'Appearance',
  '(tabs)/stats': 'Leaderboard',
  '+not-found': 'Nothing here',
  about: 'No data is collected',
  backup: 'Create a backup',
  'default-rules': 'Rules for new games',
  'game/[gameId]/code': 'Share the game',
  'game/[gameId]/image': 'Save image',
  'game/[gameId]/index': 'New round',
  'game/[gameId]/players': 'Manage players',
  'game/[gameId]/reference': 'Card values',
  'game/[gameId]/round': 'All passed',
  'game/[gameId]/rules': 'Rules of this game',
  'game/[gameId]/standings': 'Standings',
  'game/[gameId]/summary': 'How the game went',
  import: 'Import a game',
  licenses: 'Open-source licences',
  'new-game/index': 'Same table as last time',
  'new-game/rules': 'Rules of this game',
  premium: 'One purchase. No subscription.',
  reference: 'Card values',
};

const FRENCH_ONLY_MESSAGES = difference(
  Object.values(flattenObject(getMessages('fr'))),
  Object.values(flattenObject(getMessages('en'))),
);
/** The fixture's date and counts, which no message contains verbatim. */
const FRENCH_VALUE_PATTERN = /\b(janv|samedi|donne|joueur|partie\b)|^sam\.$/i;

const LIGHT_BACKGROUNDS = [LIGHT_BACKGROUND, '#FFFFFF', '#ECE6D8', '#DDEBE2'];
const LIGHT_TEXT_COLORS = ['#1C2420', '#5F675F', '#14573F', '#16713F', '#B3302B'];

function getRouteUrl(route: string) {
  return `/${route}`
    .replace('(tabs)/', '')
    .replace('index', '')
    .replace('[gameId]', 'game-1')
    .replace('+not-found', 'unknown');
}

function listDisplayedFrenchTexts() {
  return getDisplayedTexts().filter(
    (text) => FRENCH_ONLY_MESSAGES.includes(text) || FRENCH_VALUE_PATTERN.test(text),
  );
}

test('acceptance 07: with Pousse on in Settings, a Garde won by 0 after all passed scores 100', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('switch', 'Pousse: doubled round');
  await pressControl('tab', 'Home');
  await pressButton('New game');
  await seatPlayers(['Camille', 'Hugo', 'Inès', 'Léo']);
  await pressButton('Start');
  await recordPassedRound();
  await recordRound({ taker: 'Hugo', contract: 'Garde', oudlers: 2, points: 41 });

  expect(getDisplayedTotals()).toEqual({
    Camille: '−100',
    Hugo: '+300',
    Inès: '−100',
    Léo: '−100',
  });
});

test('acceptance 11: ENGLISH_TEXT_BY_ROUTE lists every screen of src/app', () => {
  const routes = readdirSync('src/app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace('.tsx', '').replaceAll('\\', '/'));

  expect(Object.keys(ENGLISH_TEXT_BY_ROUTE).sort()).toEqual(routes.sort());
});

test.each(Object.entries(ENGLISH_TEXT_BY_ROUTE))(
  'acceptance 11: %s is English and dark after the switch in Settings',
  async (route, englishText) => {
    const url = getRouteUrl(route);
    await renderApp({
      url,
      // The seventh sample name, Rose, is also a French message.
      players: SAMPLE_PLAYERS.slice(0, 6),
      games: [buildGame({ rounds: buildDefaultRounds(2) })],
      settings: { language: 'fr', darkMode: 'off' },
    });
    await act(async () => router.navigate('/settings'));

    await pressButton(/^Langue, /);
    await pressControl('radio', 'English');
    await pressButton(/^Dark mode, /);
    await pressControl('radio', 'On');
    await act(async () => router.navigate(url));
    await advanceTime(100);

    expect(getDisplayedTexts()).toContain(englishText);
    expect(listDisplayedFrenchTexts()).toEqual([]);
    expect(getDisplayedColors('backgroundColor')).toContain(DARK_BACKGROUND);
    expect(intersection(getDisplayedColors('backgroundColor'), LIGHT_BACKGROUNDS)).toEqual([]);
    expect(intersection(getDisplayedColors('color'), LIGHT_TEXT_COLORS)).toEqual([]);
  },
);
