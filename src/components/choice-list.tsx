import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { RowGroup } from './card';
import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Box } from './primitives';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

export interface Choice<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  value: Value;
}

export interface ChoiceListProps<Value> {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Box
      width={22}
      height={22}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      borderWidth={1.5}
      borderColor={isSelected ? 'accent' : 'textMuted'}
      backgroundColor={isSelected ? 'accent' : 'transparent'}
    >
      {isSelected && <Icon icon={Check} color="onAccent" size={14} />}
    </Box>
  );
}

export function ChoiceList<Value extends string | null>({
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactElement {
  const selectValue = (newValue: Value): void => {
    playSelectionHaptic();
    onChange(newValue);
  };
  return (
    <RowGroup>
      {choices.map(({ value: choiceValue, ...rowProps }) => (
        <Touchable
          key={String(choiceValue)}
          role="radio"
          aria-label={rowProps.title}
          accessibilityHint={rowProps.subtitle}
          aria-checked={choiceValue === value}
          onPress={() => selectValue(choiceValue)}
        >
          <ListRow {...rowProps} trailing={<RadioIndicator isSelected={choiceValue === value} />} />
        </Touchable>
      ))}
    </RowGroup>
  );
}

interface ChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  title: string;
  /** Also called before `onChange`. */
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | null>({
  title,
  onClose,
  onChange,
  ...listProps
}: ChoiceSheetProps<Value>): ReactElement {
  const selectValue = (value: Value): void => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceList {...listProps} onChange={selectValue} />
    </Sheet>
  );
}
