import type { Fixture } from '@dev/fixtures/seed-database';

import { selectAllGameIds } from '@/database/game-lookup-queries';
import { unwrapResult } from '@/domain/result';
import { databaseAtom } from '@/state/dependencies';
import { getDraftAtom } from '@/state/drafts';
import { entitlementAtom } from '@/state/entitlement';
import { gameListAtom } from '@/state/game-list';
import { getGameAtom } from '@/state/games';
import { playersAtom } from '@/state/players';
import { settingsAtom } from '@/state/settings';
import { startApp } from '@/state/startup';

import { createTestDatabase, type TestDatabase } from './test-database';
import { createTestServices } from './test-services';

/** Runs the app's startup on `database`, without rendering a screen. */
export async function launchApp(database: TestDatabase) {
  const services = createTestServices(database);
  return { database, services, store: unwrapResult(await startApp(services)) };
}

export async function launchSeededApp(fixture: Partial<Fixture> = {}) {
  return launchApp(await createTestDatabase(fixture));
}

export type AppSession = Awaited<ReturnType<typeof launchApp>>;

/** Simulates process death: closes the connection, then launches on the committed bytes. */
export async function relaunchSession({ database }: AppSession): Promise<AppSession> {
  const reopenedDatabase = await database.reopenDatabase();
  database.getSqlite().close();
  return launchApp(reopenedDatabase);
}

/** Everything that the app stores, as its atoms report it. */
export function readAppState({ store }: AppSession) {
  const gameIds = selectAllGameIds(store.get(databaseAtom));
  return {
    games: gameIds.map((gameId) => store.get(getGameAtom(gameId))),
    drafts: gameIds.map((gameId) => store.get(getDraftAtom(gameId))),
    gameList: store.get(gameListAtom),
    players: store.get(playersAtom),
    settings: store.get(settingsAtom),
    entitlement: store.get(entitlementAtom),
  };
}
