import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { NO_VALUE, useFormatters } from '@/i18n/formatters';
import { useAppTheme } from '@/theme/theme';

interface ValueFieldProps {
  label: string;
  caption?: string;
  value: number | null;
  /** The selected field receives the keypad's input. */
  isSelected: boolean;
  isInvalid: boolean;
  onSelect?: () => void;
}

export function ValueField({
  label,
  caption,
  value,
  isSelected,
  isInvalid,
  onSelect,
}: ValueFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const valueText = value === null ? null : formatNumber(value);
  const textColor = isSelected ? 'text' : 'textMuted';
  const selectedBorderColor = isInvalid ? colors.negative : colors.accent;
  const selectField = (): void => {
    if (!isSelected) {
      playSelectionHaptic();
      onSelect?.();
    }
  };
  return (
    <Touchable
      role="radio"
      aria-label={compact([label, caption, valueText]).join(', ')}
      aria-checked={isSelected}
      onPress={selectField}
      style={[
        styles.field,
        isSelected && styles.selectedField,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? selectedBorderColor : colors.border,
        },
      ]}
    >
      <Box flex={1}>
        <Text variant="sectionLabel" color={textColor} {...FITTED_TEXT_PROPS}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="small" {...FITTED_TEXT_PROPS}>
            {caption}
          </Text>
        )}
      </Box>
      {valueText === null ? (
        <Text color="textMuted" allowFontScaling={false}>
          {NO_VALUE}
        </Text>
      ) : (
        <Text
          variant="score"
          fontSize={valueText.length > 2 ? 21 : 31}
          color={isSelected && isInvalid ? 'negative' : textColor}
          allowFontScaling={false}
        >
          {valueText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: 14,
  },
  selectedField: { paddingHorizontal: 10, borderWidth: 2 },
});
