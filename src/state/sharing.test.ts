import { launchSeededApp } from '@test/app-session';
import { buildGame } from '@test/builders';
import { getLastSharedFile } from '@test/test-services';
import { unzipSync } from 'fflate';

import { shareDatabaseFiles, shareGameFileAtom } from './sharing';

const GAME = buildGame({ title: 'Chez Léo', rounds: [{}] });

test.each([
  ['csv', 'tarot-2027-01-09-chez-leo.csv', 'text/csv'],
  ['json', 'tarot-2027-01-09-chez-leo.json', 'application/json'],
])('shareGameFileAtom shares %s as %s', async (extension, fileName, mimeType) => {
  const { store, services } = await launchSeededApp();

  await store.set(shareGameFileAtom, GAME, extension);

  expect(getLastSharedFile(services)).toMatchObject({ fileName, mimeType });
});

test('shareGameFileAtom returns shareFailed when the share service rejects', async () => {
  const { store, services } = await launchSeededApp();
  services.share.shareFile.mockRejectedValue(new Error('ENOSPC'));

  expect((await store.set(shareGameFileAtom, GAME, 'json')).error).toEqual({ kind: 'shareFailed' });
});

test('shareDatabaseFiles shares a zip archive of the database files', async () => {
  const { services } = await launchSeededApp();

  await shareDatabaseFiles(services);

  expect(Object.keys(unzipSync(getLastSharedFile(services).bytes))).toEqual(['tarot.db']);
});
