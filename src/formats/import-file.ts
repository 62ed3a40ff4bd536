import { attempt } from 'es-toolkit/util';

import { type } from '@/domain/arktype';
import type { Backup, GameTransfer } from '@/domain/game-transfer';
import { MAX_BACKUP_MEGABYTES, MAX_GAME_FILE_MEGABYTES } from '@/domain/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import { BACKUP_FORMAT, decodeBackup } from './backup';
import type { CsvError } from './csv-error';
import { decodeScoreSheet, type ScoreSheet } from './csv-import';
import { checkFileSize, type FileTooLargeError } from './file-size';
import { GAME_FILE_FORMAT } from './game-file';
import { decodeGamePayload, type GamePayloadError } from './game-payload';
import { FORMAT_VERSION } from './payload-schema';

export type ImportContent =
  | { kind: 'game'; transfer: GameTransfer }
  | { kind: 'csv'; sheet: ScoreSheet }
  | { kind: 'backup'; backup: Backup };

export type ImportFileError =
  | CsvError
  | GamePayloadError
  | FileTooLargeError
  | { kind: 'emptyFile' | 'fileNotUtf8' | 'unknownFile' | 'fileTooNew' };

type ImportResult = Result<ImportContent, ImportFileError>;

/** Finds the `format` field before parsing, since it selects the size limit. */
const FORMAT_FIELD_PATTERN = /"format"\s*:\s*"(tarot-[a-z]+)"/;

const envelopeSchema = type({
  format: type.enumerated(GAME_FILE_FORMAT, BACKUP_FORMAT),
  v: 'number',
});

async function decodeJsonFile(text: string): Promise<ImportResult> {
  const [parseError, json] = attempt((): unknown => JSON.parse(text));
  if (parseError) {
    return createFailure({ kind: 'damagedFile' });
  }
  if (!envelopeSchema.allows(json)) {
    return createFailure({ kind: 'unknownFile' });
  }
  if (json.v > FORMAT_VERSION) {
    return createFailure({ kind: 'fileTooNew' });
  }
  if (json.format === BACKUP_FORMAT) {
    const backup = await decodeBackup(json);
    return backup.ok ? createSuccess({ kind: 'backup', backup: backup.value }) : backup;
  }
  const transfer = decodeGamePayload(json);
  return transfer.ok ? createSuccess({ kind: 'game', transfer: transfer.value }) : transfer;
}

/** Decodes a game file, a backup or a CSV. The content decides which, since names are unreliable. */
export async function decodeImportFile(bytes: Uint8Array): Promise<ImportResult> {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null) {
    return createFailure({ kind: 'fileNotUtf8' });
  }
  if (text.trim() === '') {
    return createFailure({ kind: 'emptyFile' });
  }
  const declaredFormat = FORMAT_FIELD_PATTERN.exec(text)?.[1];
  const sizeCheck = checkFileSize(
    bytes.length,
    declaredFormat === BACKUP_FORMAT ? MAX_BACKUP_MEGABYTES : MAX_GAME_FILE_MEGABYTES,
  );
  if (!sizeCheck.ok) {
    return sizeCheck;
  }
  if (declaredFormat !== undefined || text.trimStart().startsWith('{')) {
    return decodeJsonFile(text);
  }
  const sheet = decodeScoreSheet(text);
  return sheet.ok ? createSuccess({ kind: 'csv', sheet: sheet.value }) : sheet;
}
