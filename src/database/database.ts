import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

export type Database = ExpoSQLiteDatabase & { $client: SQLiteDatabase };
