import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import { createFailure, createSuccess, type Result } from '@/domain/result';

import type { Database } from './database';
import migrationBundle from './migrations/migrations';
import { getErrorMessages, isCorruptionError } from './sqlite-error';

export interface DatabaseStartupError {
  kind: 'databaseCorrupt' | 'databaseTooNew' | 'migrationFailed' | 'databaseUnavailable';
  details: string;
}

export function createStartupError(
  error: unknown,
  defaultKind: DatabaseStartupError['kind'],
): DatabaseStartupError {
  return {
    kind: isCorruptionError(error) ? 'databaseCorrupt' : defaultKind,
    details: getErrorMessages(error),
  };
}

/** The timestamp of the last applied migration, or 0 for a new database. */
function selectSchemaTimestamp(database: Database): number {
  const journalTables = database.all(
    sql`SELECT name FROM sqlite_master WHERE name = '__drizzle_migrations'`,
  );
  if (journalTables.length === 0) {
    return 0;
  }
  const [row] = database.all<{ timestamp: number | null }>(
    sql`SELECT max(created_at) AS timestamp FROM __drizzle_migrations`,
  );
  return row?.timestamp ?? 0;
}

/** Migrates and configures `connection`. Writes nothing to a database from a newer release. */
export async function initializeDatabase(
  connection: SQLiteDatabase,
): Promise<Result<Database, DatabaseStartupError>> {
  const database = drizzle(connection);
  const storedTimestamp = selectSchemaTimestamp(database);
  const supportedTimestamp = Math.max(
    ...migrationBundle.journal.entries.map((entry) => entry.when),
  );
  if (storedTimestamp > supportedTimestamp) {
    return createFailure({
      kind: 'databaseTooNew',
      details: `Schema timestamp must be at most ${supportedTimestamp}, got ${storedTimestamp}`,
    });
  }
  if (storedTimestamp < supportedTimestamp) {
    try {
      await migrate(database, migrationBundle);
    } catch (error) {
      return createFailure(createStartupError(error, 'migrationFailed'));
    }
  }
  // With foreign_keys on, a migration that rebuilds a table would cascade-delete its child rows.
  // synchronous = FULL makes a commit durable across a power loss in WAL mode.
  connection.execSync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  // Statistics sort and scan every round: give them a 32 MB page cache and no temporary files.
  connection.execSync('PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY');
  return createSuccess(database);
}
