import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';

export type EncodedFile = Result<Uint8Array, { kind: 'exportTooLarge'; limit: number }>;

export interface FileTooLargeError {
  kind: 'fileTooLarge';
  /** In megabytes. */
  limit: number;
}

export function checkFileSize(
  byteCount: number,
  maxMegabytes: number,
): Result<void, FileTooLargeError> {
  return byteCount > maxMegabytes * BYTES_PER_MEGABYTE
    ? createFailure({ kind: 'fileTooLarge', limit: maxMegabytes })
    : createSuccess(undefined);
}

/** Refuses to produce a file that the app would refuse to import. */
export function encodeTextFile(text: string, maxMegabytes: number): EncodedFile {
  const bytes = new TextEncoder().encode(text);
  return checkFileSize(bytes.length, maxMegabytes).ok
    ? createSuccess(bytes)
    : createFailure({ kind: 'exportTooLarge', limit: maxMegabytes });
}
