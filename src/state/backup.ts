import { compact } from 'es-toolkit/array';
import { attemptAsync } from 'es-toolkit/util';
import { atom } from 'jotai';

import { selectAllGameIds } from '@/database/game-lookup-queries';
import { selectGame } from '@/database/game-queries';
import { mapInBatches } from '@/domain/batching';
import { createFailure } from '@/domain/result';
import { encodeBackup } from '@/formats/backup';
import { createFileName } from '@/formats/file-name';

import { databaseAtom, servicesAtom } from './dependencies';
import { playersAtom } from './players';
import { settingsAtom } from './settings';
import { attemptShare, type ShareResult } from './sharing';

export const shareBackupAtom = atom(null, async (get): Promise<ShareResult> => {
  const database = get(databaseAtom);
  const [, games] = await attemptAsync(() =>
    mapInBatches(selectAllGameIds(database), (gameId) => selectGame(database, gameId)),
  );
  if (!games) {
    return createFailure({ kind: 'readFailed' });
  }
  const createdAt = Date.now();
  const bytes = await encodeBackup({
    createdAt,
    settings: get(settingsAtom),
    players: get(playersAtom),
    games: compact(games),
  });
  if (!bytes.ok) {
    return bytes;
  }
  const fileName = createFileName({ createdAt, title: 'backup' }, 'json');
  return attemptShare(() =>
    get(servicesAtom).share.shareFile({
      fileName,
      mimeType: 'application/json',
      bytes: bytes.value,
    }),
  );
});
