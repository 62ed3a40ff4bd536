import type { SQLiteDatabase } from 'expo-sqlite';
import type { BindParams, Database, SqlValue, Statement } from 'sql.js';

function readRows<Row>(statement: Statement, parameters: BindParams, readRow: () => Row): Row[] {
  const rows: Row[] = [];
  try {
    statement.bind(parameters);
    while (statement.step()) {
      rows.push(readRow());
    }
  } finally {
    statement.reset();
  }
  return rows;
}

/** sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

/**
 * Implements over sql.js the part of expo-sqlite's connection that the app and drizzle call.
 * `onExecute` runs before each statement, and fails that statement by throwing.
 */
export function createSqlJsConnection(
  database: Database,
  onExecute?: (sql: string) => void,
): SQLiteDatabase {
  let lastRowIdStatement: Statement | undefined;
  const selectLastRowId = (): SqlValue | undefined => {
    const statement = (lastRowIdStatement ??= database.prepare('SELECT last_insert_rowid()'));
    return readRows(statement, [], () => statement.get()[0])[0];
  };

  const prepareStatement = (sql: string): object => {
    const statement = database.prepare(sql);
    const executeStatement = (parameters: BindParams, readRow: () => unknown): object => {
      onExecute?.(sql);
      const rows = readRows(statement, parameters, readRow);
      return {
        lastInsertRowId: selectLastRowId(),
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    };
    return {
      executeSync: (parameters: BindParams) =>
        executeStatement(parameters, () => statement.getAsObject()),
      executeForRawResultSync: (parameters: BindParams) =>
        executeStatement(parameters, () => statement.get()),
    };
  };

  const connection = {
    prepareSync: prepareStatement,
    isInTransactionSync: (): boolean => isInTransaction(database),
    execSync: (sql: string): void => {
      onExecute?.(sql);
      database.run(sql);
    },
  };
  return connection as SQLiteDatabase;
}
