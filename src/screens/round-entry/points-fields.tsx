import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOpposingOudlerCount } from '@/domain/deck';
import { parseKeypadValue } from '@/domain/keypad-value';
import {
  type CardCounterInput,
  type CardPointsInput,
  convertSidePoints,
  createCardPointsInput,
  type MarginInput,
  type PointsInput,
} from '@/domain/points-input';
import { type OudlerCount, type Side, SIDES } from '@/domain/round';
import { useFormatters } from '@/i18n/formatters';

import { ValueField } from './value-field';

interface FieldsProps<Input> {
  input: Input;
  takerPoints: number | null;
  isInvalid: boolean;
  onChange: (input: PointsInput) => void;
}

export function SideFields({
  input,
  oudlers,
  takerPoints,
  isInvalid,
  onChange,
}: FieldsProps<CardPointsInput | CardCounterInput> & {
  oudlers: OudlerCount | null;
}): ReactElement[] {
  const { t } = useTranslation();
  const getSideValue = (side: Side): number | null => {
    if (input.mode === 'points' && side === input.side) {
      return parseKeypadValue(input.value);
    }
    return takerPoints === null ? null : convertSidePoints(takerPoints, side);
  };
  return SIDES.map((side) => (
    <ValueField
      key={side}
      label={t(`tarot.sides.${side}`)}
      caption={
        oudlers === null
          ? undefined
          : t('tarot.oudlerCount', {
              count: side === 'attack' ? oudlers : getOpposingOudlerCount(oudlers),
            })
      }
      value={getSideValue(side)}
      isSelected={side === input.side}
      isInvalid={isInvalid}
      onSelect={() =>
        onChange(
          input.mode === 'cards' ? { ...input, side } : createCardPointsInput(side, takerPoints),
        )
      }
    />
  ));
}

export function MarginFields({
  input,
  takerPoints,
  isInvalid,
  onChange,
}: FieldsProps<MarginInput>): ReactElement[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return [true, false].map((isWon) => {
    const isSelected = isWon === input.isWon;
    return (
      <ValueField
        key={String(isWon)}
        label={t(isWon ? 'roundEntry.wonBy' : 'roundEntry.lostBy')}
        caption={
          isSelected && takerPoints !== null
            ? t('roundEntry.points', { points: formatNumber(takerPoints) })
            : undefined
        }
        value={isSelected ? parseKeypadValue(input.value) : null}
        isSelected={isSelected}
        isInvalid={isInvalid}
        onSelect={() => onChange({ ...input, isWon })}
      />
    );
  });
}
