import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { RowGroupCell } from '@/components/card';
import { type MenuItem, MenuSheet } from '@/components/menu-sheet';
import { SCREEN_CONTENT_STYLE } from '@/components/scroll-content';
import { MAX_SEAT_COUNT } from '@/domain/limits';
import type { PlayerId } from '@/domain/player';

import { type SeatListItem, SeatRow } from './seat-row';

const DRAGGED_CELL_STYLE = { opacity: 1 };

interface SeatListProps {
  items: SeatListItem[];
  getMenuItems: (item: SeatListItem) => MenuItem[];
  onMove: (fromIndex: number, toIndex: number) => void;
  header: ReactElement;
  footer: ReactElement;
}

/** Seats are reordered by dragging, or from the menu that a tap on a row opens. */
export function SeatList({
  items,
  getMenuItems,
  onMove,
  header,
  footer,
}: SeatListProps): ReactElement {
  const { t } = useTranslation();
  const [menuPlayerId, setMenuPlayerId] = useState<PlayerId | null>(null);
  // A pan in any direction would capture iOS's horizontal back swipe.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]), []);
  const menuIndex = items.findIndex(({ player }) => player.id === menuPlayerId);
  const menuItem = items[menuIndex];
  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={({ player }) => player.id}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            <SeatRow item={item} onPress={() => setMenuPlayerId(item.player.id)} />
          </RowGroupCell>
        )}
        onReorder={({ from, to }) => onMove(from, to)}
        panGesture={panGesture}
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_CELL_STYLE}
        initialNumToRender={MAX_SEAT_COUNT}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      {menuItem && (
        <MenuSheet
          title={menuItem.player.name}
          onClose={() => setMenuPlayerId(null)}
          items={[
            {
              title: t('seating.moveUp'),
              icon: ArrowUp,
              isHidden: menuIndex === 0,
              onPress: () => onMove(menuIndex, menuIndex - 1),
            },
            {
              title: t('seating.moveDown'),
              icon: ArrowDown,
              isHidden: menuIndex === items.length - 1,
              onPress: () => onMove(menuIndex, menuIndex + 1),
            },
            ...getMenuItems(menuItem),
          ]}
        />
      )}
    </>
  );
}
