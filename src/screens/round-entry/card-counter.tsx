import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { RowGroup } from '@/components/card';
import { playSelectionHaptic } from '@/components/haptics';
import { OudlerCard } from '@/components/oudler-card';
import { Box, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import {
  CARD_RANKS,
  type CardPile,
  EMPTY_CARD_PILE,
  type Oudler,
  OUDLERS,
  setCardCount,
} from '@/domain/deck';
import type { CardCounterInput } from '@/domain/points-input';
import { RADII, SPACING, useAppTheme } from '@/theme/theme';

import { CardCountStepper } from './card-count-stepper';

interface OudlerToggleProps {
  oudler: Oudler;
  isChecked: boolean;
  onToggle: () => void;
}

function OudlerToggle({ oudler, isChecked, onToggle }: OudlerToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('roundEntry.counter.oudler', { name: t(`tarot.oudlers.${oudler}`) })}
      aria-checked={isChecked}
      onPress={onToggle}
      style={[
        styles.oudler,
        { backgroundColor: isChecked ? colors.accent : colors.surfaceVariant },
      ]}
    >
      <Svg width={42} height={70} viewBox="-52 -85 104 174" opacity={isChecked ? 1 : 0.65}>
        <OudlerCard oudler={oudler} />
      </Svg>
    </Touchable>
  );
}

interface CardCounterProps {
  input: CardCounterInput;
  onChange: (input: CardCounterInput) => void;
}

export function CardCounter({ input, onChange }: CardCounterProps): ReactElement {
  const { t } = useTranslation();
  const pile = input.pile ?? EMPTY_CARD_PILE;
  const changePile = (newPile: CardPile): void => {
    playSelectionHaptic();
    onChange({ ...input, pile: newPile });
  };
  return (
    <RowGroup>
      <Box flexDirection="row" alignItems="center" gap="xs" paddingLeft="m" padding="xs">
        <Box flex={1}>
          <Text variant="label">{t(`roundEntry.counter.instruction.${input.side}`)}</Text>
          <Text variant="small">{t('roundEntry.counter.oudlersHint')}</Text>
        </Box>
        {OUDLERS.map((oudler) => (
          <OudlerToggle
            key={oudler}
            oudler={oudler}
            isChecked={pile.oudlers.includes(oudler)}
            onToggle={() => changePile({ ...pile, oudlers: xor(pile.oudlers, [oudler]) })}
          />
        ))}
      </Box>
      {CARD_RANKS.map((rank) => (
        <CardCountStepper
          key={rank}
          rank={rank}
          count={pile.cardCounts[rank]}
          onChange={(count) => changePile(setCardCount(pile, rank, count))}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  oudler: { padding: SPACING.xxs, borderRadius: RADII.badge },
});
