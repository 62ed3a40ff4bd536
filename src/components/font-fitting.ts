import { memoize } from 'es-toolkit/function';
import { clamp, sumBy } from 'es-toolkit/math';

/** Approximate advance widths in em, rounded up from Inter SemiBold and Fraunces. */
const estimateCharacterWidth = memoize((character: string): number => {
  if (/[ iIjl.,'’·]/.test(character)) {
    return 0.28;
  }
  if (/[frt-]/.test(character)) {
    return 0.4;
  }
  if (/[mwMW]/.test(character)) {
    return 0.93;
  }
  return /\p{Ll}/u.test(character) ? 0.6 : 0.68;
});

export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy([...text], estimateCharacterWidth) * fontSize;
}

/**
 * One font size at which all of `texts` fit `width`. Native `adjustsFontSizeToFit` shrinks each
 * text on its own, which gives neighbouring cells different sizes.
 */
export function fitFontSize(
  texts: readonly string[],
  width: number,
  range: { min: number; max: number },
): number {
  const maxUnitWidth = Math.max(...texts.map((text) => estimateTextWidth(text, 1)));
  return clamp(Math.floor((width / maxUnitWidth) * 2) / 2, range.min, range.max);
}
