import { range } from 'es-toolkit/math';

import { startApp } from '@/state/startup';

import { launchApp } from '../app-session';
import { buildDefaultRounds, buildGame } from '../builders';
import { createTestDatabase, openTestDatabase, type TestDatabase } from '../test-database';
import { createTestServices } from '../test-services';

const FILE_HEADER_BYTE_COUNT = 100;

const readSchema = (database: TestDatabase) =>
  database.getSqlite().exec('SELECT sql FROM sqlite_master');

/**
 * sql.js cannot export a corrupt database, but it uses a Buffer as the file itself, without a copy.
 * Outside WAL mode, every commit therefore changes the returned bytes.
 */
async function createDatabaseFile(faultName?: 'newer' | 'migration'): Promise<Buffer> {
  const database = await createTestDatabase({
    games: [buildGame({ rounds: buildDefaultRounds(3) })],
  });
  if (faultName) {
    database.applyFault(faultName);
  }
  return Buffer.from(database.getSqlite().run('PRAGMA journal_mode = DELETE').export());
}

describe.each([
  {
    description: 'overwritten pages',
    expectedKind: 'databaseCorrupt',
    createFile: async () => (await createDatabaseFile()).fill(0xff, FILE_HEADER_BYTE_COUNT),
  },
  {
    description: 'an overwritten header',
    expectedKind: 'databaseCorrupt',
    createFile: async () => (await createDatabaseFile()).fill(0xff, 0, FILE_HEADER_BYTE_COUNT),
  },
  {
    description: 'a truncated file',
    expectedKind: 'databaseCorrupt',
    createFile: async () => (await createDatabaseFile()).subarray(0, 20_000),
  },
  {
    description: 'the schema of a newer release',
    expectedKind: 'databaseTooNew',
    createFile: () => createDatabaseFile('newer'),
  },
  {
    description: 'a failing migration',
    expectedKind: 'migrationFailed',
    createFile: () => createDatabaseFile('migration'),
  },
])('startApp with $description', ({ expectedKind, createFile }) => {
  test(`returns ${expectedKind}`, async () => {
    const result = await startApp(createTestServices(await openTestDatabase(await createFile())));

    expect(result).toMatchObject({ ok: false, error: { kind: expectedKind } });
  });

  test('leaves the bytes of the file unchanged', async () => {
    const file = await createFile();
    const initialBytes = Buffer.from(file);

    await startApp(createTestServices(await openTestDatabase(file)));

    expect(file.equals(initialBytes)).toBe(true);
  });
});

test('the byte comparison of the tests above detects a commit', async () => {
  const file = await createDatabaseFile();
  const initialBytes = Buffer.from(file);

  (await openTestDatabase(file)).getSqlite().run('DELETE FROM preferences');

  expect(file.equals(initialBytes)).toBe(false);
});

test('startApp returns databaseUnavailable when openDatabase rejects', async () => {
  const services = createTestServices(await openTestDatabase());
  jest.spyOn(services.database, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));

  expect(await startApp(services)).toEqual({
    ok: false,
    error: { kind: 'databaseUnavailable', details: 'disk I/O error' },
  });
});

test('a retry creates the complete schema after any one statement of the first launch fails', async () => {
  const { database: referenceDatabase } = await launchApp(await openTestDatabase());

  for (const statementNumber of range(1, referenceDatabase.executedStatements.length + 1)) {
    const database = await openTestDatabase();
    database.failStatement(statementNumber);

    expect(await startApp(createTestServices(database))).toMatchObject({ ok: false });
    expect(await startApp(createTestServices(database))).toMatchObject({ ok: true });
    expect(readSchema(database)).toEqual(readSchema(referenceDatabase));
  }
});
