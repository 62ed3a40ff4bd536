import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsAtom, updateSettingsAtom } from '@/state/settings';

import { RuleEditor } from './rule-editor';

export function DefaultRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  return (
    <RuleEditor
      title={t('settings.newGameRules')}
      initialRules={settings.defaultRules}
      onSave={(defaultRules) => updateSettings({ defaultRules })}
    />
  );
}
