import { partition } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import type { Seat } from '@/domain/seating';

export interface ScoreboardLayout {
  /** `full` names the contract and margin. The others put a badge beside or under the number. */
  labelStyle: 'full' | 'inline' | 'stacked';
  labelWidth: number;
  columnWidth: number;
  gridWidth: number;
  scrollsHorizontally: boolean;
  avatarSize: number;
  headerHeight: number;
  rowHeight: number;
  /** The system font scale. Grid text applies it itself, because row heights are fixed. */
  textScale: number;
}

const MAX_FITTING_COLUMN_COUNT = 8;
const LABEL_WIDTHS = { full: 112, inline: 56, stacked: 32 };
const MIN_COLUMN_WIDTH = 35;
const PREFERRED_SCROLLING_COLUMN_WIDTH = 48;
const TRAILING_PADDING = 4;

function getLabelStyle(columnCount: number, textScale: number): ScoreboardLayout['labelStyle'] {
  const scaledColumnCount = columnCount * textScale;
  if (scaledColumnCount < 5 && textScale <= 1.5) {
    return 'full';
  }
  return scaledColumnCount < 6 ? 'inline' : 'stacked';
}

/** The width near `preferredWidth` at which the viewport cuts a column in half, to show the overflow. */
function getScrollingColumnWidth(viewportWidth: number, preferredWidth: number): number {
  return viewportWidth / (Math.floor(viewportWidth / preferredWidth) + 0.5);
}

export function calculateScoreboardLayout(
  columnCount: number,
  availableWidth: number,
  fontScale: number,
): ScoreboardLayout {
  const textScale = clamp(fontScale, 1, 2);
  const labelStyle = getLabelStyle(columnCount, textScale);
  const labelWidth = LABEL_WIDTHS[labelStyle] * textScale;
  const fittedColumnWidth = (availableWidth - labelWidth - TRAILING_PADDING) / columnCount;
  const scrollsHorizontally =
    columnCount > MAX_FITTING_COLUMN_COUNT || fittedColumnWidth < MIN_COLUMN_WIDTH * textScale;
  const columnWidth = scrollsHorizontally
    ? Math.max(
        fittedColumnWidth,
        getScrollingColumnWidth(
          availableWidth - labelWidth,
          PREFERRED_SCROLLING_COLUMN_WIDTH * textScale,
        ),
      )
    : fittedColumnWidth;
  const avatarSize = Math.round(clamp(columnWidth - 9, 28, 44));
  return {
    labelStyle,
    labelWidth,
    columnWidth,
    gridWidth: labelWidth + columnWidth * columnCount + TRAILING_PADDING,
    scrollsHorizontally,
    avatarSize,
    headerHeight: avatarSize + 22 + Math.round((labelStyle === 'stacked' ? 38 : 48) * textScale),
    rowHeight: Math.round(16 + 30 * textScale),
    textScale,
  };
}

/** Seat order, except that active players come first beyond 8 columns. */
export function getColumnSeats(seats: Seat[]): Seat[] {
  return seats.length > MAX_FITTING_COLUMN_COUNT
    ? partition(seats, (seat) => seat.state === 'active').flat()
    : seats;
}
