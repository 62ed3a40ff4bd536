import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { CARD_RANK_DETAILS, type CardRank } from '@/domain/deck';
import { formatScore, MINUS_SIGN, useFormatters } from '@/i18n/formatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';

/** A pile holds dozens of low cards, so that rank has a larger step too. */
const LARGE_STEP = 10;
const STEP_SYMBOLS: Record<number, string> = { [-1]: MINUS_SIGN, 1: '+' };

interface CardCountStepperProps {
  rank: CardRank;
  count: number;
  onChange: (count: number) => void;
}

export function CardCountStepper({ rank, count, onChange }: CardCountStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { points, deckCount } = CARD_RANK_DETAILS[rank];
  const name = t(`tarot.cardRanks.${rank}`);

  const renderStepButton = (step: number): ReactElement => (
    <Touchable
      aria-label={t(step > 0 ? 'roundEntry.counter.increase' : 'roundEntry.counter.decrease', {
        name,
        step: Math.abs(step),
      })}
      disabled={count === (step > 0 ? deckCount : 0)}
      onPress={() => onChange(count + step)}
      style={styles.stepButton}
    >
      <Box
        flex={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="option"
        backgroundColor="surfaceVariant"
      >
        <Text variant="label" fontSize={step === LARGE_STEP ? 13 : 18} allowFontScaling={false}>
          {STEP_SYMBOLS[step] ?? formatScore(step)}
        </Text>
      </Box>
    </Touchable>
  );

  return (
    <Box flexDirection="row" alignItems="center" paddingLeft="m" paddingRight="xxs">
      <Box flex={1}>
        <Text variant="label" {...FITTED_TEXT_PROPS}>
          {name}
        </Text>
        <Text variant="small" {...FITTED_TEXT_PROPS}>
          {t('roundEntry.counter.each', { points: formatNumber(points) })}
        </Text>
      </Box>
      {rank === 'other' && renderStepButton(LARGE_STEP)}
      {renderStepButton(-1)}
      <Text variant="score" textAlign="center" maxFontSizeMultiplier={1.4} style={styles.count}>
        {count}
      </Text>
      {renderStepButton(1)}
    </Box>
  );
}

const styles = StyleSheet.create({
  stepButton: { width: 54, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  count: { width: 42 },
});
