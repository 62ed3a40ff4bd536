import { getControl } from '@test/screen-queries';

import { runScenario, SCOREBOARD_URL, SUMMARY_URL, TIMINGS } from './scenario';

const NAVIGATION_CASES = [
  { title: 'Home, New game', name: 'New game', expectedRouteNames: ['new-game/index'] },
  { title: 'Home, Import', name: 'Import by QR', expectedRouteNames: ['import'] },
  { title: 'Home, Resume', name: 'Resume', expectedRouteNames: ['index'] },
  { title: 'Home, game row', name: 'Office', expectedRouteNames: ['index'] },
  {
    title: 'Home, menu item',
    steps: [/^Actions for Office/],
    name: 'Summary and sharing',
    expectedRouteNames: ['summary'],
  },
  {
    title: 'New game, Rules',
    steps: ['New game'],
    name: 'Rules',
    expectedRouteNames: ['new-game/index', 'new-game/rules'],
  },
  {
    title: 'Scoreboard, New round',
    url: SCOREBOARD_URL,
    name: 'New round',
    expectedRouteNames: ['index', 'round'],
  },
  {
    title: 'Scoreboard, player header',
    url: SCOREBOARD_URL,
    name: /^Hugo, /,
    expectedRouteNames: ['index', 'round'],
  },
  {
    title: 'Scoreboard, round row',
    url: SCOREBOARD_URL,
    name: /^Round 1, /,
    expectedRouteNames: ['index', 'round'],
  },
  {
    title: 'Scoreboard, Standings',
    url: SCOREBOARD_URL,
    name: 'Standings',
    expectedRouteNames: ['index', 'standings'],
  },
  {
    title: 'Scoreboard, Manage players',
    url: SCOREBOARD_URL,
    name: 'Manage players',
    expectedRouteNames: ['index', 'players'],
  },
  {
    title: 'Scoreboard, menu item',
    url: SCOREBOARD_URL,
    steps: ['More actions'],
    name: 'Rules reference',
    expectedRouteNames: ['index', 'reference'],
  },
  {
    title: 'Standings, Back',
    steps: ['Resume', 'Standings'],
    name: 'Back',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Manage players, Discard',
    steps: ['Resume', 'Manage players', 'Pause Léo', 'Close'],
    name: 'Discard',
    expectedRouteNames: ['index'],
  },
  {
    title: 'Round entry, Insert',
    steps: ['Resume', /^Round 1, /, 'More actions'],
    name: /^Insert/,
    expectedRouteNames: ['index', 'round'],
  },
  {
    title: 'Summary, Share image',
    url: SUMMARY_URL,
    name: 'Share image',
    expectedRouteNames: ['summary', 'image'],
  },
  {
    title: 'Summary, Share QR',
    url: SUMMARY_URL,
    name: 'Share QR',
    expectedRouteNames: ['summary', 'code'],
  },
  {
    title: 'Summary, locked Export CSV',
    url: SUMMARY_URL,
    name: /^Export CSV/,
    expectedRouteNames: ['summary', 'premium'],
  },
  {
    title: 'Stats, locked card',
    url: '/stats',
    name: /^Table records/,
    expectedRouteNames: ['premium'],
  },
  {
    title: 'Stats, Best round',
    url: '/players',
    store: 'owned',
    steps: ['Camille'],
    name: /^Best round/,
    expectedRouteNames: ['index'],
  },
  {
    title: 'Settings, Premium',
    url: '/settings',
    name: /^Premium, /,
    expectedRouteNames: ['premium'],
  },
  {
    title: 'Settings, All variants',
    url: '/settings',
    name: 'All variants',
    expectedRouteNames: ['default-rules'],
  },
  {
    title: 'Settings, Back up',
    url: '/settings',
    name: 'Back up, restore',
    expectedRouteNames: ['backup'],
  },
  {
    title: 'Settings, Rules reference',
    url: '/settings',
    name: 'Rules reference',
    expectedRouteNames: ['reference'],
  },
  {
    title: 'Settings, About',
    url: '/settings',
    name: 'About and privacy',
    expectedRouteNames: ['about'],
  },
  {
    title: 'About, licences',
    url: '/about',
    name: 'Open-source licences',
    expectedRouteNames: ['about', 'licenses'],
  },
];

describe.each(TIMINGS)('two taps $timing', ({ tapButtonTwice }) => {
  test.each(NAVIGATION_CASES)(
    '$title navigates once',
    async ({ expectedRouteNames, ...scenario }) => {
      const outcome = await runScenario(scenario, tapButtonTwice);

      expect(outcome).toEqual({
        routeNames: expectedRouteNames,
        sheetTitles: [],
        commitCount: 0,
        alertCount: 0,
      });
    },
  );

  test('Players, profile row selects the Stats tab without pushing a route', async () => {
    const outcome = await runScenario({ url: '/players', name: 'Hugo' }, tapButtonTwice);

    expect(getControl('tab', 'Stats')).toBeSelected();
    expect(outcome).toEqual({ routeNames: [], sheetTitles: [], commitCount: 0, alertCount: 0 });
  });
});
