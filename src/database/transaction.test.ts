import { createTestDatabase } from '@test/test-database';

import { unwrapResult } from '@/domain/result';

import type { Database } from './database';
import { initializeDatabase } from './initialize-database';
import { deletePlayer, selectPlayers } from './player-queries';
import { runTransaction } from './transaction';

let database: Database;

beforeEach(async () => {
  const { service } = await createTestDatabase();
  database = unwrapResult(await initializeDatabase(await service.openDatabase()));
});

test('runTransaction rolls back when writeRows throws an error that is not from SQLite', () => {
  runTransaction(database, () => {
    deletePlayer(database, 'hugo');
    throw new Error('Round deltas must sum to 0');
  });

  expect(selectPlayers(database)).toHaveLength(10);
});

test('runTransaction returns storageFull when SQLITE_FULL has already rolled back', () => {
  const result = runTransaction(database, () => {
    database.$client.execSync('ROLLBACK');
    throw new Error('Error code 13: database or disk is full');
  });

  expect(result).toMatchObject({ ok: false, error: { kind: 'storageFull' } });
});

test('runTransaction finds SQLITE_FULL in the cause of a wrapped error', () => {
  const result = runTransaction(database, () => {
    throw new Error('Failed to run the query', { cause: new Error('database or disk is full') });
  });

  expect(result).toEqual({
    ok: false,
    error: { kind: 'storageFull', details: 'Failed to run the query\ndatabase or disk is full' },
  });
});

test('runTransaction returns storageCorrupt for SQLITE_CORRUPT', () => {
  const result = runTransaction(database, () => {
    throw new Error('Error code 11: database disk image is malformed');
  });

  expect(result).toMatchObject({ ok: false, error: { kind: 'storageCorrupt' } });
});
