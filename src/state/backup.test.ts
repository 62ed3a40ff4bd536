import { launchSeededApp } from '@test/app-session';
import { decodeText } from '@test/format-helpers';
import { getLastSharedFile } from '@test/test-services';

import { shareBackupAtom } from './backup';
import { applyOwnershipAtom } from './entitlement';

test('shareBackupAtom shares a dated JSON file', async () => {
  const { store, services } = await launchSeededApp();

  await store.set(shareBackupAtom);

  expect(getLastSharedFile(services)).toMatchObject({
    fileName: expect.stringMatching(/^tarot-\d{4}-\d\d-\d\d-backup\.json$/),
    mimeType: 'application/json',
  });
});

test('the backup of a Premium user has no entitlement', async () => {
  const { store, services } = await launchSeededApp();
  store.set(applyOwnershipAtom, { productId: 'premium_unlock', owned: true });

  await store.set(shareBackupAtom);

  expect(decodeText(getLastSharedFile(services).bytes)).not.toMatch(/premium|entitlement/i);
});
