import { screen } from '@testing-library/react-native';
import { compact, uniq } from 'es-toolkit/array';
import { StyleSheet } from 'react-native';

export const LIGHT_BACKGROUND = '#F7F3EA';
export const DARK_BACKGROUND = '#0F1513';

/** One pass from the root. Calling `isHiddenFromAccessibility` per element takes seconds. */
function listDisplayedNodes(node = screen.toJSON()) {
  if (typeof node === 'string') {
    return [node];
  }
  if (node.props['aria-hidden']) {
    return [];
  }
  const children = node.children ?? [];
  return [node, ...children.flatMap((child) => listDisplayedNodes(child))];
}

/** The distinct values of `styleProperty` on the focused screen and its tab bar. */
export function getDisplayedColors(styleProperty: 'backgroundColor' | 'color'): string[] {
  const colors = listDisplayedNodes().map(
    ({ props }) => StyleSheet.flatten(props?.style)?.[styleProperty],
  );
  return uniq(compact(colors));
}

/** The texts and accessibility labels of the focused screen and its tab bar. */
export function getDisplayedTexts(): string[] {
  const texts = listDisplayedNodes().map((node) =>
    typeof node === 'string' ? node : (node.props.accessibilityLabel ?? node.props['aria-label']),
  );
  return compact(texts);
}
