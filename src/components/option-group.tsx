import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import type { PlayerWithInitials } from '@/domain/player-initials';
import { SPACING } from '@/theme/theme';

import { getBalancedColumnCount } from './column-count';
import { estimateTextWidth, fitFontSize } from './font-fitting';
import { OptionButton, type OptionContent } from './option-button';
import { Box, FITTED_TEXT_PROPS } from './primitives';
import { Section } from './section';
import { useContentWidth } from './use-content-width';
import { useHasLargeText } from './use-has-large-text';

interface Option<Value> extends OptionContent {
  value: Value;
  /** Shown when the labels do not fit even at the smallest font size. */
  shortLabel?: string;
}

const FONT_SIZE_RANGE = { min: 11, max: 14 };
const LARGE_FONT_SIZE = FONT_SIZE_RANGE.max * FITTED_TEXT_PROPS.maxFontSizeMultiplier;
const LARGE_TEXT_MAX_COLUMN_COUNT = 3;

function calculateGrid(
  optionCount: number,
  maxColumnCount: number,
  gridWidth: number,
): { columnCount: number; cellWidth: number } {
  const columnCount = getBalancedColumnCount(optionCount, maxColumnCount);
  return {
    columnCount,
    cellWidth: (gridWidth + SPACING.optionGap) / columnCount - SPACING.optionGap,
  };
}

function exceedsWidth(options: OptionContent[], fontSize: number, width: number): boolean {
  return options.some(({ label }) => estimateTextWidth(label, fontSize) > width);
}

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
  const gridWidth = useContentWidth() - 2 * SPACING.l;
  const regularGrid = calculateGrid(options.length, maxColumnCount, gridWidth);
  const { columnCount, cellWidth } =
    useHasLargeText() && exceedsWidth(options, LARGE_FONT_SIZE, regularGrid.cellWidth)
      ? calculateGrid(options.length, LARGE_TEXT_MAX_COLUMN_COUNT, gridWidth)
      : regularGrid;
  const textWidth = cellWidth - SPACING.optionGap;
  const needsShortLabels = exceedsWidth(options, FONT_SIZE_RANGE.min, textWidth);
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

export function createPlayerOption({
  id,
  name,
  shortName,
  color,
}: PlayerWithInitials): Option<string> {
  return { value: id, label: name, shortLabel: shortName, playerColor: color };
}
