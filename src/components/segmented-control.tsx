import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { Box, FITTED_TEXT_PROPS, Text } from './primitives';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const selectValue = (newValue: Value): void => {
    playSelectionHaptic();
    onChange(newValue);
  };
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      borderRadius="button"
      backgroundColor="surfaceVariant"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => selectValue(segment.value)}
            style={styles.segment}
          >
            <Box
              flexGrow={1}
              alignItems="center"
              justifyContent="center"
              borderRadius="option"
              backgroundColor={isSelected ? 'accent' : 'surfaceVariant'}
            >
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'textMuted'}
                {...FITTED_TEXT_PROPS}
              >
                {segment.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
});
