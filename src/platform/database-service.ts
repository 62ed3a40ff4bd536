import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseService } from '@/services/database-service';

const DATABASE_FILE_NAME = 'tarot.db';

/**
 * Android mounts the app again in the same runtime after a change of text size. A second open would
 * return the same native connection, which garbage collection of the first object then closes.
 */
let connection: SQLiteDatabase | undefined;

export const databaseService: DatabaseService = {
  openDatabase: async () => {
    connection ??= await openDatabaseAsync(DATABASE_FILE_NAME);
    return connection;
  },

  readDatabaseFiles: async () => {
    // The write-ahead log holds the commits that are not yet checkpointed.
    const files = [DATABASE_FILE_NAME, `${DATABASE_FILE_NAME}-wal`]
      .map((fileName) => new File(`file://${defaultDatabaseDirectory}`, fileName))
      .filter((file) => file.exists);
    return Object.fromEntries(
      await Promise.all(files.map(async (file) => [file.name, await file.bytes()] as const)),
    );
  },
};
