import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '@/services/database-service';

const DATABASE_FILE_NAME = 'tarot.db';

export const databaseService: DatabaseService = {
  openDatabase: () => openDatabaseAsync(DATABASE_FILE_NAME),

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
