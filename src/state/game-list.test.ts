import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { launchSeededApp } from '@test/app-session';
import { buildGame } from '@test/builders';
import { range } from 'es-toolkit/math';

import type { Game } from '@/domain/game';
import { pausePlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

import type { AppStore } from './dependencies';
import {
  gameListAtom,
  gameSearchAtom,
  latestGamePlayersAtom,
  loadNextGamePageAtom,
} from './game-list';

async function createStore(games: Game[], players = SAMPLE_PLAYERS) {
  return (await launchSeededApp({ games, players })).store;
}

const listGameIds = (store: AppStore) => store.get(gameListAtom).games.map(({ id }) => id);

describe('paging over 35 games', () => {
  /** Newest first. */
  const GAMES = range(35).map((index) =>
    buildGame({ id: `game-${index}`, title: `Soirée ${index}`, createdAt: 1000 - index }),
  );

  test.each([
    { loadCount: 0, expectedCount: 15 },
    { loadCount: 1, expectedCount: 30 },
    { loadCount: 3, expectedCount: 35 },
  ])(
    'lists the newest $expectedCount games with loadCount=$loadCount',
    async ({ loadCount, expectedCount }) => {
      const store = await createStore(GAMES);

      range(loadCount).forEach(() => store.set(loadNextGamePageAtom));

      expect(listGameIds(store)).toEqual(range(expectedCount).map((index) => `game-${index}`));
    },
  );

  test('a search finds a game beyond the loaded pages', async () => {
    const store = await createStore(GAMES);

    store.set(gameSearchAtom, '34');

    expect(listGameIds(store)).toEqual(['game-34']);
  });

  test('a search returns to the first page', async () => {
    const store = await createStore(GAMES);
    store.set(loadNextGamePageAtom);

    store.set(gameSearchAtom, 'soirée');

    expect(listGameIds(store)).toHaveLength(15);
  });
});

test.each([
  { searchText: 'REVEIL', expectedIds: ['titled'] },
  { searchText: ' leo ', expectedIds: ['untitled'] },
  { searchText: 'ill', expectedIds: ['untitled', 'titled'] },
  { searchText: '%', expectedIds: ['titled'] },
  { searchText: '_', expectedIds: [] },
  { searchText: 'Yann', expectedIds: [] },
])(
  'searching "$searchText" in titles and player names lists $expectedIds',
  async ({ searchText, expectedIds }) => {
    const store = await createStore([
      buildGame({
        id: 'titled',
        title: 'Réveillon 100%',
        playerIds: ['hugo', 'ines', 'rose'],
        createdAt: 1,
      }),
      buildGame({ id: 'untitled', playerIds: ['camille', 'hugo', 'leo'], createdAt: 2 }),
    ]);

    store.set(gameSearchAtom, searchText);

    expect(listGameIds(store)).toEqual(expectedIds);
  },
);

test('latestGamePlayersAtom keeps the paused but not the archived players of the newest game', async () => {
  const newestGame = buildGame({ playerIds: ['rose', 'leo', 'ines', 'hugo'] });
  const store = await createStore(
    [unwrapResult(pausePlayer(newestGame, 'leo')), buildGame({ id: 'older', createdAt: 1 })],
    SAMPLE_PLAYERS.map((player) => ({ ...player, archived: player.id === 'ines' })),
  );

  expect(store.get(latestGamePlayersAtom).map(({ id }) => id)).toEqual(['rose', 'leo', 'hugo']);
});

describe('a game whose only row is a penalty', () => {
  const game = buildGame({ playerCount: 3, rounds: [{ kind: 'penalty' }] });

  test('has roundCount=0', async () => {
    const store = await createStore([game]);

    expect(store.get(gameListAtom).games[0].roundCount).toBe(0);
  });

  test('has leaders', async () => {
    const store = await createStore([game]);

    expect(store.get(gameListAtom).games[0].players.map(({ isLeader }) => isLeader)).toEqual([
      false,
      true,
      true,
    ]);
  });
});
