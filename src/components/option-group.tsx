import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { SPACING } from '@/theme/theme';

import { estimateTextWidth, fitFontSize } from './font-fitting';
import { OptionButton, type OptionContent } from './option-button';
import { Box } from './primitives';
import { Section } from './section';
import { useContentWidth } from './use-content-width';

interface Option<Value> extends OptionContent {
  value: Value;
  /** Shown when the labels do not fit even at the smallest font size. */
  shortLabel?: string;
}

const FONT_SIZE_RANGE = { min: 11, max: 14 };

interface OptionGridProps<Value> {
  /** Prefixes each option's accessibility label. */
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  options: Option<Value>[];
  selectedValues: readonly (Value | null)[];
  onPress: (value: Value) => void;
  maxColumnCount?: number;
}

/** Options of equal width, in as few rows as `maxColumnCount` allows. */
export function OptionGrid<Value extends string | number>({
  label,
  role,
  options,
  selectedValues,
  onPress,
  maxColumnCount = 5,
}: OptionGridProps<Value>): ReactElement {
  const columnCount = Math.ceil(options.length / Math.ceil(options.length / maxColumnCount));
  const cellWidth =
    (useContentWidth() - 2 * SPACING.l + SPACING.optionGap) / columnCount - SPACING.optionGap;
  const textWidth = cellWidth - SPACING.optionGap;
  const needsShortLabels = options.some(
    (option) => estimateTextWidth(option.label, FONT_SIZE_RANGE.min) > cellWidth,
  );
  const getVisibleLabel = (option: Option<Value>): string =>
    (needsShortLabels && option.shortLabel) || option.label;
  const fontSize = fitFontSize(options.map(getVisibleLabel), textWidth, FONT_SIZE_RANGE);
  return (
    <Box role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} gap="optionGap">
      {chunk(options, columnCount).map((rowOptions, rowIndex) => (
        <Box key={rowIndex} flexDirection="row" gap="optionGap">
          {rowOptions.map((option) => (
            <OptionButton
              key={option.value}
              {...option}
              label={getVisibleLabel(option)}
              role={role}
              accessibilityLabel={[label, option.label, option.caption].filter(Boolean).join(', ')}
              fontSize={fontSize}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => onPress(option.value)}
            />
          ))}
        </Box>
      ))}
    </Box>
  );
}

interface OptionGroupProps<Value> extends Pick<
  OptionGridProps<Value>,
  'label' | 'options' | 'maxColumnCount'
> {
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A labelled single choice. */
export function OptionGroup<Value extends string | number>({
  value,
  onChange,
  ...gridProps
}: OptionGroupProps<Value>): ReactElement {
  return (
    <Section title={gridProps.label} isDense>
      <OptionGrid {...gridProps} role="radio" selectedValues={[value]} onPress={onChange} />
    </Section>
  );
}

export function createPlayerOption(player: {
  id: string;
  name: string;
  color: string;
}): Option<string> {
  return { value: player.id, label: player.name, playerColor: player.color };
}
