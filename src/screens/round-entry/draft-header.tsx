import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { playSelectionHaptic } from '@/components/haptics';
import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { ScreenHeader } from '@/components/screen-header';
import { Touchable } from '@/components/touchable';
import { useHasLargeText } from '@/components/use-has-large-text';
import type { Lineup, RoundId } from '@/domain/round';
import { describeLineup } from '@/i18n/descriptions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';

import { LineupSheet } from './lineup-sheet';
import type { RoundEntry, UpdateDraft } from './round-entry';
import { RoundMenuButton } from './round-menu-button';

interface DraftHeaderProps {
  entry: RoundEntry;
  lineup: Lineup;
  defaultLineup: Lineup;
  isPassed: boolean;
  onUpdateDraft: UpdateDraft;
  onDeleteRound: (roundId: RoundId) => void;
}

export function DraftHeader({
  entry,
  lineup,
  defaultLineup,
  isPassed,
  onUpdateDraft,
  onDeleteRound,
}: DraftHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isCorrectingLineup, setIsCorrectingLineup] = useState(false);
  const title = t('common.roundNumber', { roundNumber: entry.roundNumber });
  const lineupText = describeLineup(t, lineup, entry.getPlayer);
  const hasLargeText = useHasLargeText();
  const needsShortLabel =
    hasLargeText || lineup.deadPlayerIds.length > 0 || entry.target.mode === 'edit';

  const togglePassed = (): void => {
    playSelectionHaptic();
    onUpdateDraft((draft) => ({ ...draft, isPassed: !draft.isPassed }));
  };

  return (
    <ScreenHeader
      navigationKind="close"
      title={
        <Touchable
          aria-label={`${title}, ${lineupText}`}
          accessibilityHint={t('roundEntry.lineup.title')}
          onPress={() => setIsCorrectingLineup(true)}
          style={styles.titleButton}
        >
          <Text variant="heading" {...FITTED_TEXT_PROPS}>
            {title}
          </Text>
          <Text
            color="accent"
            fontSize={12}
            numberOfLines={hasLargeText ? 3 : 2}
            maxFontSizeMultiplier={1.4}
          >{`${lineupText}\u00A0›`}</Text>
        </Touchable>
      }
    >
      <Box maxWidth="50%" marginRight={entry.target.mode === 'edit' ? 'none' : 's'}>
        <Button
          label={t(needsShortLabel ? 'roundEntry.passShort' : 'tarot.allPassed')}
          variant={isPassed ? 'primary' : 'secondary'}
          isCompact
          onPress={togglePassed}
        />
      </Box>
      <RoundMenuButton entry={entry} onDeleteRound={onDeleteRound} />
      {isCorrectingLineup && (
        <LineupSheet
          entry={entry}
          initialLineup={lineup}
          movesDeal={entry.target.mode === 'append'}
          onChange={(corrected) =>
            onUpdateDraft((draft) => ({
              ...draft,
              lineupCorrection: { original: defaultLineup, corrected },
            }))
          }
          onClose={() => setIsCorrectingLineup(false)}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  titleButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
});
