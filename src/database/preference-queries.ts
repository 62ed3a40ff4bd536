import { eq, sql } from 'drizzle-orm';

import { DEFAULT_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Database } from './database';
import { defineQuery, getColumnPlaceholders, getExcludedColumns } from './prepared-query';
import { preferences } from './schema';

interface Preferences {
  settings: Settings;
  entitlement: Entitlement;
}

const DEFAULT_PREFERENCES: Preferences = {
  settings: DEFAULT_SETTINGS,
  entitlement: DEFAULT_ENTITLEMENT,
};

const getPreferenceQuery = defineQuery((database) =>
  database
    .select()
    .from(preferences)
    .where(eq(preferences.key, sql.placeholder('key')))
    .prepare(),
);

const getUpsertQuery = defineQuery((database) =>
  database
    .insert(preferences)
    .values(getColumnPlaceholders(preferences))
    .onConflictDoUpdate({ target: preferences.key, set: getExcludedColumns(preferences) })
    .prepare(),
);

/** A top-level field that is absent from the stored value takes its default. */
export function selectPreference<Key extends keyof Preferences>(
  database: Database,
  key: Key,
): Preferences[Key] {
  return { ...DEFAULT_PREFERENCES[key], ...getPreferenceQuery(database).get({ key })?.value };
}

export function writePreference<Key extends keyof Preferences>(
  database: Database,
  key: Key,
  value: Preferences[Key],
): void {
  getUpsertQuery(database).run({ key, value });
}
