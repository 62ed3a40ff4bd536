import { type ReactElement, useState } from 'react';

import { type ChoiceListProps, ChoiceSheet } from './choice-list';
import { ButtonRow, type ListRowProps } from './list-row';

type ChoiceRowProps<Value> = ChoiceListProps<Value> &
  Pick<ListRowProps, 'title' | 'icon' | 'leading' | 'subtitle' | 'valueColor'>;

/** Shows the selected choice, and opens a sheet to change it. */
export function ChoiceRow<Value extends string | null>({
  choices,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ButtonRow
        {...rowProps}
        value={choices.find((choice) => choice.value === value)?.title}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={rowProps.title}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
