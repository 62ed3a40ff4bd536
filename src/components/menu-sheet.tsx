import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { RowGroup } from './card';
import { ButtonRow, type ListRowProps } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
  isHidden?: boolean;
  /** `onPress` replaces the menu with another sheet, so `onClose` is not called. */
  opensSheet?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called before the `onPress` of the chosen item. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  const selectItem = (item: MenuItem): void => {
    if (!item.opensSheet) {
      onClose();
    }
    item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items
          .filter((item) => !item.isHidden)
          .map((item) => (
            <ButtonRow
              key={item.title}
              {...item}
              hasChevron={false}
              onPress={() => selectItem(item)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
