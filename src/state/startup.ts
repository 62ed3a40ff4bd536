import {
  createStartupError,
  type DatabaseStartupError,
  initializeDatabase,
} from '@/database/initialize-database';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Services } from '@/services/services';

import { type AppStore, createAppStore } from './dependencies';
import { entitlementAtom } from './entitlement';
import { gameListAtom } from './game-list';
import { playersAtom } from './players';
import { settingsAtom } from './settings';

export type { DatabaseStartupError };
export type StartupResult = Result<AppStore, DatabaseStartupError>;

/** Opens the database and reads what Home shows, so that an unreadable file is reported here. */
export async function startApp(services: Services): Promise<StartupResult> {
  try {
    const database = await initializeDatabase(await services.database.openDatabase());
    if (!database.ok) {
      return database;
    }
    const store = createAppStore({ services, database: database.value });
    store.get(settingsAtom);
    store.get(entitlementAtom);
    store.get(playersAtom);
    store.get(gameListAtom);
    return createSuccess(store);
  } catch (error) {
    return createFailure(createStartupError(error, 'databaseUnavailable'));
  }
}
