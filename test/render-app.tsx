import type { Fixture } from '@dev/fixtures/seed-database';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { Game } from '@/domain/game';
import { AppProviders } from '@/screens/root/app-providers';
import type { Services } from '@/services/services';

import { installDeviceEventMocks } from './device-events';
import { createTestDatabase, type TestDatabase } from './test-database';
import { createTestServices } from './test-services';

/** The fake clock of screen tests: Saturday 9 January 2027, 21:00 local time. */
const CURRENT_TIME = new Date(2027, 0, 9, 21).getTime();

interface RenderOptions extends Partial<Fixture> {
  url?: string;
  /** Replaces the database that the fixture fields would seed. */
  database?: TestDatabase;
  /** A scenario of `createFakePurchaseService`. `owned` unlocks Premium. */
  store?: string;
  services?: Partial<Services>;
  window?: { width?: number; height?: number; fontScale?: number };
}

/** Launches the whole app, in English, with the real router, SQLite and translations. */
export async function renderApp({ url = '/', ...options }: RenderOptions = {}) {
  jest.useRealTimers();
  const database = options.database ?? (await createTestDatabase(options));
  const services = { ...createTestServices(database, options.store), ...options.services };
  installDeviceEventMocks();
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1, ...options.window },
  });
  jest.useFakeTimers({ now: CURRENT_TIME });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return { database, services };
}

/** Launches the app on the scoreboard of `game`. */
export function renderScoreboard(game: Game, options: RenderOptions = {}) {
  return renderApp({ games: [game], url: `/game/${game.id}`, ...options });
}

/** Launches the app on the summary of `game`. */
export function renderSummary(game: Game, options: RenderOptions = {}) {
  return renderApp({ games: [game], url: `/game/${game.id}/summary`, ...options });
}

/** Simulates process death and a launch on Home: only committed rows persist. */
export async function relaunchApp(database: TestDatabase, options: RenderOptions = {}) {
  const reopenedDatabase = await database.reopenDatabase();
  screen.unmount();
  return renderApp({ ...options, database: reopenedDatabase });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
