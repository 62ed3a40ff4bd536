import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap within a double tap, and shorter than the time to react to new content. */
const BLOCK_DURATION_MS = 250;

/** Absorbs the second tap of a double tap, which would hit whatever the first one revealed. */
export function TouchBlocker(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
