import { createTestDatabase } from '@test/test-database';

import { unwrapResult } from '@/domain/result';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { initializeDatabase } from './initialize-database';
import { selectPreference } from './preference-queries';

test('selectPreference gives its default to a field that an older release did not store', async () => {
  const { service, getSqlite } = await createTestDatabase();
  getSqlite().run(`UPDATE preferences SET value = '{"language":"fr"}' WHERE key = 'settings'`);
  const database = unwrapResult(await initializeDatabase(await service.openDatabase()));

  expect(selectPreference(database, 'settings')).toEqual({ ...DEFAULT_SETTINGS, language: 'fr' });
});
