import { getTableColumns, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues } from 'es-toolkit/object';

import type { Database } from './database';

type ColumnRecord<Table extends SQLiteTable, Value> = Record<keyof Table['_']['columns'], Value>;

/**
 * Returns a getter that calls `prepareQuery` once per database. Drizzle's Expo driver never
 * finalizes a statement, so a query built on every call would leak one each time.
 */
export function defineQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}

/** For `insert().values()`: one placeholder per column, named after its property. */
export function getColumnPlaceholders<Table extends SQLiteTable>(
  table: Table,
): ColumnRecord<Table, Placeholder> {
  return mapValues(getTableColumns(table), (_column, key) => sql.placeholder(String(key)));
}

/** For `onConflictDoUpdate({ set })`: overwrites every column with the inserted value. */
export function getExcludedColumns<Table extends SQLiteTable>(
  table: Table,
): ColumnRecord<Table, SQL> {
  return mapValues(
    getTableColumns(table),
    (column) => sql`excluded.${sql.identifier(column.name)}`,
  );
}

/** Binding a list as one JSON array keeps the SQL text constant, so it is prepared once. */
export function isInJsonArray(column: SQLWrapper, placeholderName: string): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${sql.placeholder(placeholderName)}))`;
}
