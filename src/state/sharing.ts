import { zipSync } from 'fflate';
import { atom } from 'jotai';

import type { Game } from '@/domain/game';
import { createPlayerLookup } from '@/domain/player-lookup';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { encodeGameCsv } from '@/formats/csv-export';
import { createFileName } from '@/formats/file-name';
import { encodeGameFile } from '@/formats/game-file';
import { type PrintableSheet, renderScoreSheetHtml } from '@/formats/score-sheet-html';
import type { Services } from '@/services/services';
import type { ViewImage } from '@/services/share-service';

import { servicesAtom } from './dependencies';
import { playerByIdAtom } from './players';

export { encodeGameCode } from '@/formats/game-code';
export type { PrintableSheet };

export type ShareResult<Value = void> = Result<
  Value,
  { kind: 'shareFailed' | 'exportTooLarge' | 'readFailed' }
>;
export type ImageSource = Omit<ViewImage, 'fileName'>;

const FILE_FORMATS = {
  csv: { encodeFile: encodeGameCsv, mimeType: 'text/csv' },
  json: { encodeFile: encodeGameFile, mimeType: 'application/json' },
};

/** Converts the rejection of a native call into an expected failure. */
export async function attemptShare<Value>(
  shareContent: () => Promise<Value>,
): Promise<ShareResult<Value>> {
  try {
    return createSuccess(await shareContent());
  } catch {
    return createFailure({ kind: 'shareFailed' });
  }
}

export const shareGameFileAtom = atom(
  null,
  async (get, _set, game: Game, extension: keyof typeof FILE_FORMATS): Promise<ShareResult> => {
    const { encodeFile, mimeType } = FILE_FORMATS[extension];
    const bytes = encodeFile(game, createPlayerLookup(game.seats, get(playerByIdAtom)));
    if (!bytes.ok) {
      return bytes;
    }
    return attemptShare(() =>
      get(servicesAtom).share.shareFile({
        fileName: createFileName(game, extension),
        mimeType,
        bytes: bytes.value,
      }),
    );
  },
);

export const shareScoreSheetAtom = atom(null, (get, _set, game: Game, sheet: PrintableSheet) =>
  attemptShare(() =>
    get(servicesAtom).share.sharePdf(createFileName(game, 'pdf'), renderScoreSheetHtml(sheet)),
  ),
);

export const shareImageAtom = atom(null, (get, _set, game: Game, source: ImageSource) =>
  attemptShare(() =>
    get(servicesAtom).share.shareImage({ ...source, fileName: createFileName(game, 'png') }),
  ),
);

export const saveImageAtom = atom(null, (get, _set, game: Game, source: ImageSource) =>
  attemptShare(() =>
    get(servicesAtom).share.saveImage({ ...source, fileName: createFileName(game, 'png') }),
  ),
);

/** Not an atom: it runs when the database has failed to open, so there is no store. */
export function shareDatabaseFiles({ database, share }: Services): Promise<ShareResult> {
  return attemptShare(async () => {
    const fileName = createFileName({ createdAt: Date.now(), title: 'database' }, 'zip');
    await share.shareFile({
      fileName,
      mimeType: 'application/zip',
      bytes: zipSync(await database.readDatabaseFiles()),
    });
  });
}
