/** Joins the messages of `error` and of its causes, since drizzle wraps the driver's errors. */
export function getErrorMessages(error: unknown): string {
  if (typeof error !== 'object' || error === null || !('message' in error)) {
    return String(error);
  }
  const causeMessages = 'cause' in error && error.cause ? `\n${getErrorMessages(error.cause)}` : '';
  return `${String(error.message)}${causeMessages}`;
}

/** SQLITE_FULL. expo-sqlite exposes SQLite's result only through the error message. */
export function isDiskFullError(error: unknown): boolean {
  return getErrorMessages(error).includes('database or disk is full');
}

/** SQLITE_CORRUPT or SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return /malformed|file is not a database/.test(getErrorMessages(error));
}
