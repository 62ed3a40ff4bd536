import { atom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';

import { selectPreference, writePreference } from '@/database/preference-queries';
import type { Settings } from '@/domain/settings';

import { type ActionResult, commitAtom } from './commit';
import { databaseAtom } from './dependencies';

export const settingsAtom = atomWithDefault((get) =>
  selectPreference(get(databaseAtom), 'settings'),
);

export const updateSettingsAtom = atom(
  null,
  (get, set, changes: Partial<Settings>): ActionResult => {
    const settings = { ...get(settingsAtom), ...changes };
    const result = set(commitAtom, (database) => writePreference(database, 'settings', settings));
    if (result.ok) {
      set(settingsAtom, settings);
    }
    return result;
  },
);
