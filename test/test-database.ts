import { applyDatabaseFault } from '@dev/database-faults';
import { SAMPLE_PLAYERS } from '@dev/fixtures/sample-players';
import { type Fixture, seedDatabase } from '@dev/fixtures/seed-database';
import { createSqlJsConnection } from '@dev/sqljs-connection';
import { once } from 'es-toolkit/function';
import initSqlJs from 'sql.js';

const loadSqlJs = once(() => initSqlJs());

/** A real SQLite database in memory, with a statement log and fault injection. */
export async function openTestDatabase(fileBytes?: Uint8Array) {
  const sqlJs = await loadSqlJs();
  let sqlite = new sqlJs.Database(fileBytes);
  let failingStatementNumber: number | null = null;
  const executedStatements: string[] = [];

  const recordStatement = (sql: string) => {
    executedStatements.push(sql);
    if (executedStatements.length === failingStatementNumber) {
      throw new Error(`Injected failure of statement: ${sql}`);
    }
  };

  return {
    service: {
      openDatabase: async () => createSqlJsConnection(sqlite, recordStatement),
      readDatabaseFiles: async () => ({ 'tarot.db': sqlite.export() }),
    },
    executedStatements,
    getSqlite: () => sqlite,
    /** Opens a copy of the committed bytes, as a new process would. */
    reopenDatabase: () => openTestDatabase(sqlite.export()),
    /** Fails one statement. An `offset` of 1 is the next statement. */
    failStatement: (offset = 1) => {
      failingStatementNumber = executedStatements.length + offset;
    },
    applyFault: (faultName: 'corrupt' | 'newer' | 'migration' | 'invalidRow' | 'full') => {
      sqlite = applyDatabaseFault(sqlJs, sqlite, faultName);
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

/** `players` defaults to the ten sample profiles. */
export async function createTestDatabase({
  players = SAMPLE_PLAYERS,
  games = [],
  settings,
}: Partial<Fixture> = {}) {
  const database = await openTestDatabase();
  await seedDatabase(database.getSqlite(), { players, games, settings });
  return database;
}

export function countStoredRows(database: TestDatabase, tableName: 'games' | 'players' | 'rounds') {
  return database.getSqlite().exec(`SELECT count(*) FROM ${tableName}`)[0].values[0][0];
}
