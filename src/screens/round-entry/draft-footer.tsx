import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import type { DraftError } from '@/domain/draft-resolution';
import { findRescoredRound } from '@/domain/game-rounds';
import { createSuccess, type Result } from '@/domain/result';
import type { Lineup, RoundInput } from '@/domain/round';
import { findRoundHint } from '@/domain/round-hints';
import { describeContract } from '@/i18n/descriptions';
import { applyRoundInput } from '@/state/round-actions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';

import type { DraftPreview } from './draft-preview';
import type { RoundEntry } from './round-entry';
import { type RoundPreview, SaveFooter } from './save-footer';
import type { RoundSubmission } from './use-round-submission';

/** Warns when saving `round` would change the Pousse multiplier of a later contract. */
function describePousseChange(
  t: TFunction,
  { game, target, roundIndex }: RoundEntry,
  round: RoundInput,
): string | undefined {
  if (target.mode === 'append') {
    return undefined;
  }
  const transition = applyRoundInput(game, target, round);
  const rescoredRound = transition.ok && findRescoredRound(game, transition.value, roundIndex + 1);
  return rescoredRound
    ? t('roundEntry.pousseChange', { multiplier: rescoredRound.pousseMultiplier })
    : undefined;
}

function describePreview(
  t: TFunction,
  entry: RoundEntry,
  { round, deltas, contract }: DraftPreview,
): RoundPreview {
  const pousseHint = describePousseChange(t, entry, round);
  if (!contract) {
    return { round, deltas, summary: t('tarot.allPassed'), hints: compact([pousseHint]) };
  }
  const { breakdown, pousseMultiplier } = contract;
  const outcomeText = describeContract(t, contract.round.contract, breakdown);
  const hint = findRoundHint(contract.round, breakdown.isWon);
  return {
    round,
    deltas,
    summary: pousseMultiplier > 1 ? `${outcomeText} · ×${pousseMultiplier}` : outcomeText,
    summaryColor: breakdown.isWon ? 'positive' : 'negative',
    hints: compact([hint && t(`roundEntry.hints.${hint}`), pousseHint]),
  };
}

interface DraftFooterProps {
  entry: RoundEntry;
  lineup: Lineup;
  preview: Result<DraftPreview, DraftError>;
  submission: RoundSubmission;
  showsDetails: boolean;
  onToggleDetails: () => void;
}

export function DraftFooter({
  entry,
  lineup,
  preview,
  submission,
  showsDetails,
  onToggleDetails,
}: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const hasDetails = preview.ok && preview.value.contract !== null;
  return (
    <SaveFooter
      players={lineup.dealtPlayerIds.map(entry.getPlayer)}
      preview={preview.ok ? createSuccess(describePreview(t, entry, preview.value)) : preview}
      submission={submission}
      accessory={
        hasDetails && (
          <Touchable
            aria-label={t('roundEntry.details')}
            aria-expanded={showsDetails}
            onPress={onToggleDetails}
            style={styles.detailsButton}
          >
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {t('roundEntry.details')}
            </Text>
            <Icon icon={showsDetails ? ChevronDown : ChevronUp} color="textMuted" size={16} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without making the footer taller.
  detailsButton: {
    height: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.m,
  },
});
