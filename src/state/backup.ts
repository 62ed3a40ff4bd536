import { compact } from 'es-toolkit/array';
import { attemptAsync } from 'es-toolkit/util';
import { atom } from 'jotai';

import { catchDamagedGame, type DamagedGame } from '@/database/damaged-game';
import { selectAllGameIds } from '@/database/game-lookup-queries';
import { selectValidGame } from '@/database/game-queries';
import { mapInBatches } from '@/domain/batching';
import { createFailure, type Result } from '@/domain/result';
import { encodeBackup } from '@/formats/backup';
import { createFileName } from '@/formats/file-name';

import { databaseAtom, servicesAtom } from './dependencies';
import { playersAtom } from './players';
import { settingsAtom } from './settings';
import { attemptShare, type ShareResult } from './sharing';

type BackupResult = ShareResult | Result<never, { kind: 'damagedGames'; games: DamagedGame[] }>;

/** Shares nothing if a game is damaged, unless `omitsDamagedGames`. */
export const shareBackupAtom = atom(
  null,
  async (
    get,
    _set,
    { omitsDamagedGames }: { omitsDamagedGames?: boolean } = {},
  ): Promise<BackupResult> => {
    const database = get(databaseAtom);
    const [, readResults] = await attemptAsync(() =>
      mapInBatches(selectAllGameIds(database), (gameId) =>
        catchDamagedGame(() => selectValidGame(database, gameId)),
      ),
    );
    if (!readResults) {
      return createFailure({ kind: 'readFailed' });
    }
    const damagedGames = readResults.flatMap((result) => (result.ok ? [] : [result.error.game]));
    if (damagedGames.length > 0 && !omitsDamagedGames) {
      return createFailure({ kind: 'damagedGames', games: damagedGames });
    }
    const createdAt = Date.now();
    const bytes = await encodeBackup({
      createdAt,
      settings: get(settingsAtom),
      players: get(playersAtom),
      games: compact(readResults.map((result) => result.ok && result.value)),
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
  },
);
