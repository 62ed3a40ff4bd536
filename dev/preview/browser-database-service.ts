import { debounce } from 'es-toolkit/function';
import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseService } from '@/services/database-service';

import { applyDatabaseFault } from '../database-faults';
import { createFixture } from '../fixtures/create-fixture';
import { seedDatabase } from '../fixtures/seed-database';
import { createSqlJsConnection } from '../sqljs-connection';

const STORAGE_KEY = 'database';
const PERSIST_DEBOUNCE_MS = 100;

/** Returns a function that schedules a write. The body has `data-unpersisted` until it completes. */
function createPersister(database: Database): () => void {
  let commitCount = 0;
  const writeDatabase = debounce(() => {
    const exportedCommitCount = commitCount;
    void set(STORAGE_KEY, database.export()).then(() =>
      document.body.toggleAttribute('data-unpersisted', commitCount > exportedCommitCount),
    );
  }, PERSIST_DEBOUNCE_MS);
  return () => {
    commitCount += 1;
    document.body.toggleAttribute('data-unpersisted', true);
    writeDatabase();
  };
}

/** Persists to IndexedDB, unless the scenario has a `fixture` or a `database` fault. */
export async function createBrowserDatabaseService(
  scenario: URLSearchParams,
): Promise<DatabaseService> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const fixtureName = scenario.get('fixture');
  const faultName = scenario.get('database');
  const isPersistent = fixtureName === null && faultName === null;

  let database = new sqlJs.Database(isPersistent ? await get<Uint8Array>(STORAGE_KEY) : undefined);
  if (!isPersistent) {
    await seedDatabase(
      database,
      createFixture(fixtureName ?? 'sample', Number(scenario.get('seed'))),
    );
  }
  if (faultName !== null) {
    database = applyDatabaseFault(sqlJs, database, faultName);
  }

  const persistDatabase = createPersister(database);
  const connection = createSqlJsConnection(database, (sql) => {
    if (isPersistent && sql === 'COMMIT') {
      persistDatabase();
    }
  });
  return {
    openDatabase: () => {
      // The benchmark times a launch from this mark, which follows the seeding of its fixture.
      performance.mark('openDatabase');
      return Promise.resolve(connection);
    },
    readDatabaseFiles: () => Promise.resolve({ 'tarot.db': database.export() }),
  };
}
