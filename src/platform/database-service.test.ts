import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseService } from './database-service';

// Both native modules report the directory as a path, without a scheme.
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(async () => ({})),
}));

const databaseDirectory = new Directory('file:///mock/document/SQLite');

beforeEach(() => databaseDirectory.create());
afterEach(() => databaseDirectory.delete());

test('openDatabase opens tarot.db, the file of every earlier release', async () => {
  await databaseService.openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('tarot.db');
});

test('openDatabase returns the same connection on every call', async () => {
  const connection = await databaseService.openDatabase();

  expect(await databaseService.openDatabase()).toBe(connection);
});

test.each([
  [
    'the database and its write-ahead log',
    { 'tarot.db': Uint8Array.of(1), 'tarot.db-wal': Uint8Array.of(2) },
  ],
  ['the database alone when it has no write-ahead log', { 'tarot.db': Uint8Array.of(1) }],
])('readDatabaseFiles returns %s', async (_description, files) => {
  for (const [fileName, bytes] of Object.entries(files)) {
    new File(databaseDirectory, fileName).write(bytes);
  }

  expect(await databaseService.readDatabaseFiles()).toEqual(files);
});
