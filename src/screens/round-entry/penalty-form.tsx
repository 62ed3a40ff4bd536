import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Keypad } from '@/components/keypad';
import { ButtonRow } from '@/components/list-row';
import { createPlayerOption, OptionGroup } from '@/components/option-group';
import { Box, Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { getCurrentRules } from '@/domain/game';
import { applyKeypadKey, createKeypadValue, parseKeypadValue } from '@/domain/keypad-value';
import { MAX_PENALTY_AMOUNT } from '@/domain/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { getLineup, type PenaltyRoundInput } from '@/domain/round';
import { penaltyAmountSchema } from '@/domain/round-validation';
import { calculateRoundDeltas } from '@/domain/scoring';
import { describeLineup } from '@/i18n/descriptions';
import type { DisplayableError } from '@/i18n/error-message';

import { useNextLineup } from '../shared/use-next-lineup';
import { LineupSheet } from './lineup-sheet';
import type { RoundEntry } from './round-entry';
import { RoundMenuButton } from './round-menu-button';
import { type RoundPreview, SaveFooter } from './save-footer';
import { useRoundSubmission } from './use-round-submission';
import { ValueField } from './value-field';

const DEFAULT_PENALTY_AMOUNT = 10;
const MAX_DIGIT_COUNT = String(MAX_PENALTY_AMOUNT).length;

interface PenaltyFormProps {
  entry: RoundEntry;
  /** `null` for a new penalty. */
  round: PenaltyRoundInput | null;
}

export function PenaltyForm({ entry, round }: PenaltyFormProps): ReactElement {
  const { t } = useTranslation();
  const initialPlayerId = round?.penalizedPlayerId ?? null;
  const initialAmount = round?.penaltyAmount ?? DEFAULT_PENALTY_AMOUNT;
  const [penalizedPlayerId, setPenalizedPlayerId] = useState(initialPlayerId);
  const [keypadValue, setKeypadValue] = useState(() => createKeypadValue(initialAmount));
  const nextLineup = useNextLineup(entry.game);
  const [initialLineup] = useState(round ? getLineup(round) : nextLineup);
  const [lineup, setLineup] = useState(initialLineup);
  const [isCorrectingLineup, setIsCorrectingLineup] = useState(false);
  const penaltyAmount = parseKeypadValue(keypadValue);
  const submission = useRoundSubmission(
    entry,
    penalizedPlayerId !== initialPlayerId ||
      penaltyAmount !== initialAmount ||
      lineup !== initialLineup,
  );
  const players = lineup.dealtPlayerIds.map(entry.getPlayer);

  const previewPenalty = (): Result<RoundPreview, DisplayableError> => {
    if (!penaltyAmountSchema.allows(penaltyAmount)) {
      return createFailure({ kind: 'invalidPenaltyAmount', limit: MAX_PENALTY_AMOUNT });
    }
    if (penalizedPlayerId === null || !lineup.dealtPlayerIds.includes(penalizedPlayerId)) {
      return createFailure({ kind: 'missingPenalizedPlayer' });
    }
    const input: PenaltyRoundInput = {
      kind: 'penalty',
      ...lineup,
      penalizedPlayerId,
      penaltyAmount,
    };
    return createSuccess({
      round: input,
      deltas: calculateRoundDeltas(input, getCurrentRules(entry.game)),
      summary: t('roundEntry.penalty.summary', {
        name: entry.getPlayer(penalizedPlayerId).name,
        amount: penaltyAmount,
      }),
    });
  };

  return (
    <Screen variant="modal">
      <ScreenHeader title={t('tarot.penalty')} navigationKind="close">
        <RoundMenuButton entry={entry} onDeleteRound={submission.deleteRound} />
      </ScreenHeader>
      <ScrollContent>
        <OptionGroup
          label={t('roundEntry.penalty.payer')}
          options={players.map(createPlayerOption)}
          value={penalizedPlayerId}
          onChange={setPenalizedPlayerId}
        />
        <Box flexDirection="row">
          <ValueField
            label={t('roundEntry.penalty.amount')}
            caption={t('roundEntry.penalty.amountCaption')}
            value={penaltyAmount}
            isSelected
            isInvalid={!penaltyAmountSchema.allows(penaltyAmount)}
          />
        </Box>
        <Keypad
          allowsHalf={false}
          onKeyPress={(key) =>
            setKeypadValue((value) => applyKeypadKey(value, key, MAX_DIGIT_COUNT))
          }
        />
        <RowGroup>
          <ButtonRow
            title={t('roundEntry.lineup.title')}
            subtitle={describeLineup(t, lineup, entry.getPlayer)}
            icon={Layers}
            onPress={() => setIsCorrectingLineup(true)}
          />
        </RowGroup>
        <Text variant="caption" paddingHorizontal="xs">
          {t('roundEntry.penalty.hint')}
        </Text>
      </ScrollContent>
      <SaveFooter players={players} preview={previewPenalty()} submission={submission} />
      {isCorrectingLineup && (
        <LineupSheet
          entry={entry}
          initialLineup={lineup}
          onChange={setLineup}
          onClose={() => setIsCorrectingLineup(false)}
        />
      )}
      {submission.discardSheet}
    </Screen>
  );
}
