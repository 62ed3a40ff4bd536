import { partition } from 'es-toolkit/array';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import type { Player, PlayerId } from '@/domain/player';
import { SPACING } from '@/theme/theme';

/** How far from the left edge the selected chip is scrolled to. */
const SELECTED_CHIP_INSET = 120;

interface PlayerSelectorProps {
  players: Player[];
  selectedId: PlayerId | null;
  onSelect: (playerId: PlayerId | null) => void;
}

export function PlayerSelector({
  players,
  selectedId,
  onSelect,
}: PlayerSelectorProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetByPlayerId, setOffsetByPlayerId] = useState<Record<PlayerId, number>>({});
  const selectedOffset = selectedId === null ? 0 : (offsetByPlayerId[selectedId] ?? 0);

  // The Players tab can select a chip that is off screen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('common.tabs.players')}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('stats.all')}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {partition(players, ({ archived }) => !archived)
        .flat()
        .map(({ id, name }) => (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByPlayerId((offsets) => ({ ...offsets, [id]: layout.x }))
            }
          >
            <Chip label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
          </View>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.optionGap, paddingHorizontal: SPACING.l, paddingBottom: SPACING.s },
});
