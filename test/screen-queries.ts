import { screen } from '@testing-library/react-native';

export function getLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** The scoreboard's column headers, such as "Hugo, −50, Dealer". */
export function getHeaderLabels() {
  return getLabels(/^[^,]+, ([+−]\d+|0)(,|$)/);
}

/** The scoreboard's totals by player name. */
export function getDisplayedTotals() {
  return Object.fromEntries(getHeaderLabels().map((label) => label.split(', ').slice(0, 2)));
}

/** The sentences of the mounted scoreboard rows, oldest first. */
export function getRoundSentences() {
  return getLabels(/^(Round|Donne) \d+, /).reverse();
}

/** The rows of a ranking, such as "1st, Hugo, +150". */
export function getRankingLabels() {
  return getLabels(/^\d+(st|nd|rd|th), /);
}
