import type { Database, SqlJsStatic } from 'sql.js';

const FILE_HEADER_BYTE_COUNT = 100;

const FAULT_STATEMENTS: Record<string, string> = {
  newer: 'UPDATE __drizzle_migrations SET created_at = created_at + 1',
  // The first migration then runs again and finds that its tables exist.
  migration: 'DELETE FROM __drizzle_migrations',
  missingTable: 'DROP TABLE round_drafts',
  invalidRow: `
    UPDATE rounds SET taker_id = NULL
    WHERE game_id = (SELECT id FROM games ORDER BY created_at DESC LIMIT 1)`,
  // The file cannot grow, and the trigger makes every update of a game need a new page.
  full: `
    CREATE TABLE padding (content BLOB);
    CREATE TRIGGER add_padding AFTER UPDATE ON games
    BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END;
    PRAGMA max_page_count = 1`,
};

/** Puts a migrated `database` into the faulty state `faultName`. */
export function applyDatabaseFault(
  sqlJs: SqlJsStatic,
  database: Database,
  faultName: string,
): Database {
  if (faultName === 'corrupt') {
    const corruptBytes = database.export().fill(0xff, FILE_HEADER_BYTE_COUNT);
    // sql.js exports through SQLite, which refuses a corrupt file. A phone reads the file itself.
    return Object.assign(new sqlJs.Database(corruptBytes), { export: () => corruptBytes });
  }
  const statements = FAULT_STATEMENTS[faultName];
  if (statements === undefined) {
    throw new Error(`Unknown database fault: ${faultName}`);
  }
  return database.run(statements);
}
