import { createFailure, createSuccess, type Result } from '@/domain/result';

import { DamagedGameError } from './damaged-game';
import type { Database } from './database';
import { getErrorMessages, isCorruptionError, isDiskFullError } from './sqlite-error';

export interface WriteError {
  kind: 'storageFull' | 'storageCorrupt' | 'damagedGame' | 'writeFailed';
  details: string;
}

function getWriteErrorKind(error: unknown): WriteError['kind'] {
  if (isDiskFullError(error)) {
    return 'storageFull';
  }
  if (isCorruptionError(error)) {
    return 'storageCorrupt';
  }
  return error instanceof DamagedGameError ? 'damagedGame' : 'writeFailed';
}

function createWriteError(error: unknown): WriteError {
  return { kind: getWriteErrorKind(error), details: getErrorMessages(error) };
}

/** Runs the queries that an action needs before it writes. Their failure is that of the write. */
export function readBeforeWrite<Value>(readRows: () => Value): Result<Value, WriteError> {
  try {
    return createSuccess(readRows());
  } catch (error) {
    return createFailure(createWriteError(error));
  }
}

/**
 * Runs the synchronous `writeRows` in one transaction.
 *
 * Drizzle's `transaction()` is not used: it leaks a prepared BEGIN and COMMIT per call, and its
 * unconditional ROLLBACK throws, masking the cause, when SQLITE_FULL has already rolled back.
 */
export function runTransaction(
  database: Database,
  writeRows: () => void,
): Result<void, WriteError> {
  const connection = database.$client;
  try {
    connection.execSync('BEGIN IMMEDIATE');
    writeRows();
    connection.execSync('COMMIT');
    return createSuccess(undefined);
  } catch (error) {
    if (connection.isInTransactionSync()) {
      connection.execSync('ROLLBACK');
    }
    return createFailure(createWriteError(error));
  }
}
