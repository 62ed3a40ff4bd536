import { useWindowDimensions } from 'react-native';

/** Whether the system text size is so large that layouts must give text more width. */
export function useHasLargeText(maxRegularFontScale = 1.25): boolean {
  return useWindowDimensions().fontScale > maxRegularFontScale;
}
