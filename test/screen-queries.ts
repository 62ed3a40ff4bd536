import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const SELECTABLE_ROLES = ['radio', 'checkbox', 'tab'];

function getIosButton(name: string | RegExp, isSelectable: boolean) {
  const buttons = screen
    .getAllByRole('button', { name })
    .filter(({ props }) => isSelectable === (props.accessibilityState?.selected !== undefined));
  if (buttons.length !== 1) {
    throw new Error(
      `Expected 1 button named ${name} (isSelectable=${isSelectable}), got ${buttons.length}`,
    );
  }
  return buttons[0];
}

/** On iOS, `Touchable` presents each of `SELECTABLE_ROLES` as a button with a selected state. */
export function getControl(role: string, name: string | RegExp) {
  const isSelectable = SELECTABLE_ROLES.includes(role);
  return Platform.OS === 'ios' && (isSelectable || role === 'button')
    ? getIosButton(name, isSelectable)
    : screen.getByRole(role, { name });
}

/** On iOS, a checked option is a selected button. */
export function getCheckedOptionLabels() {
  const options =
    Platform.OS === 'ios'
      ? screen.queryAllByRole('button', { selected: true })
      : screen.queryAllByRole('radio', { checked: true });
  return options.map(({ props }) => props.accessibilityLabel);
}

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
