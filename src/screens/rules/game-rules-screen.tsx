import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentRules } from '@/domain/game';
import { changeGameRules } from '@/domain/game-rules';
import { updateGameAtom } from '@/state/game-actions';

import { type GameProps, GameRoute } from '../shared/game-route';
import { RecomputeButton } from './recompute-button';
import { RuleEditor } from './rule-editor';

function GameRules({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const updateGame = useSetAtom(updateGameAtom);
  return (
    <RuleEditor
      title={t('rules.gameRules')}
      initialRules={getCurrentRules(game)}
      notice={game.rounds.length > 0 ? t('rules.midGameNotice') : undefined}
      onSave={(rules) => updateGame(changeGameRules(game, rules))}
      renderSecondaryAction={(rules, handleSaveResult) => (
        <RecomputeButton game={changeGameRules(game, rules)} onSaveResult={handleSaveResult} />
      )}
    />
  );
}

export function GameRulesScreen(): ReactElement {
  return <GameRoute component={GameRules} />;
}
