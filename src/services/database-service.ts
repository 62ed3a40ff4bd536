import type { SQLiteDatabase } from 'expo-sqlite';

export interface DatabaseService {
  /** Opens the database file, creating it on first launch. */
  openDatabase: () => Promise<SQLiteDatabase>;
  /** The bytes of the database and of its journal by file name, read without SQLite. */
  readDatabaseFiles: () => Promise<Record<string, Uint8Array>>;
}
