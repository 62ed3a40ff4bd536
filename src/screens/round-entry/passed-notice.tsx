import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { calculatePousseMultiplier } from '@/domain/pousse';
import type { RuleSet } from '@/domain/rule-set';

import type { RoundEntry, UpdateDraft } from './round-entry';

interface PassedNoticeProps {
  entry: RoundEntry;
  rules: RuleSet;
  onUpdateDraft: UpdateDraft;
}

export function PassedNotice({ entry, rules, onUpdateDraft }: PassedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const rounds = [...entry.game.rounds.slice(0, entry.roundIndex), { kind: 'passed' } as const];
  const multiplier = calculatePousseMultiplier(rounds, rounds.length, rules);
  const isLastRound =
    entry.target.mode !== 'insert' && entry.roundIndex >= entry.game.rounds.length - 1;
  return (
    <EmptyState
      icon={SkipForward}
      title={t('tarot.allPassed')}
      message={
        isLastRound && multiplier > 1
          ? t('roundEntry.passedPousseMessage', { multiplier })
          : t('roundEntry.passedMessage')
      }
    >
      <Button
        label={t('roundEntry.someoneTook')}
        variant="text"
        onPress={() => onUpdateDraft((draft) => ({ ...draft, isPassed: false }))}
      />
    </EmptyState>
  );
}
