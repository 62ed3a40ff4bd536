import { attemptAsync } from 'es-toolkit/util';
import { atom } from 'jotai';

import { MAX_BACKUP_MEGABYTES } from '@/domain/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { checkFileSize } from '@/formats/file-size';
import { decodeGameCode } from '@/formats/game-code';
import { decodeImportFile, type ImportContent, type ImportFileError } from '@/formats/import-file';

import { servicesAtom } from './dependencies';

export type { ScoreSheet } from '@/formats/csv-import';
export { convertScoreSheet, type ScoreSheetOptions } from '@/formats/score-sheet-conversion';
export type { ImportContent };

/** The value is `null` when the user cancels a picker. */
export type ImportSourceResult = Result<
  ImportContent | null,
  ImportFileError | { kind: 'invalidGameCode' | 'noCodeInImage' | 'fileUnreadable' }
>;

const FILE_UNREADABLE = createFailure({ kind: 'fileUnreadable' });

export function readScannedCode(text: string): ImportSourceResult {
  const transfer = decodeGameCode(text);
  return transfer.ok ? createSuccess({ kind: 'game', transfer: transfer.value }) : transfer;
}

export const pickCodeImageAtom = atom(null, async (get): Promise<ImportSourceResult> => {
  const [error, codes] = await attemptAsync(get(servicesAtom).camera.scanPickedImage);
  if (!codes) {
    return error ? FILE_UNREADABLE : createSuccess(null);
  }
  const results = codes.map(readScannedCode);
  return (
    results.find((result) => result.ok) ?? results[0] ?? createFailure({ kind: 'noCodeInImage' })
  );
});

export const pickImportFileAtom = atom(null, async (get): Promise<ImportSourceResult> => {
  const [pickError, file] = await attemptAsync(get(servicesAtom).files.pickFile);
  if (!file) {
    return pickError ? FILE_UNREADABLE : createSuccess(null);
  }
  const sizeCheck = checkFileSize(file.byteCount, MAX_BACKUP_MEGABYTES);
  if (!sizeCheck.ok) {
    return sizeCheck;
  }
  const [, bytes] = await attemptAsync(file.readBytes);
  return bytes ? decodeImportFile(bytes) : FILE_UNREADABLE;
});
