import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSuccess } from '@/domain/result';
import { gameSetupAtom } from '@/state/game-setup';

import { RuleEditor } from './rule-editor';

export function NewGameRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const [setup, updateSetup] = useAtom(gameSetupAtom);
  return (
    <RuleEditor
      title={t('rules.gameRules')}
      initialRules={setup.rules}
      onSave={(rules) => {
        updateSetup({ rules });
        return createSuccess(undefined);
      }}
    />
  );
}
