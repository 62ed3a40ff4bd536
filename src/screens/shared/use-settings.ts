import { useAtomValue, useSetAtom } from 'jotai';

import { useToast } from '@/components/toast';
import type { Settings } from '@/domain/settings';
import { settingsAtom, updateSettingsAtom } from '@/state/settings';

interface SettingsAccess {
  settings: Settings;
  /** Shows a toast if the write fails. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsAccess {
  const { handleResult } = useToast();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  return { settings, updateSettings: (changes) => handleResult(updateSettings(changes)) };
}
