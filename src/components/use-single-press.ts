import { useEffect, useRef, useState } from 'react';

/**
 * Ignores a press that arrives before the previous one has rendered. Its `onPress` would be the
 * stale closure of the first, and would repeat the same write or navigation.
 */
export function useSinglePress(onPress: () => void): () => void {
  const isAwaitingRenderRef = useRef(false);
  const [pressCount, setPressCount] = useState(0);
  useEffect(() => {
    isAwaitingRenderRef.current = false;
  }, [pressCount]);
  return () => {
    if (!isAwaitingRenderRef.current) {
      isAwaitingRenderRef.current = true;
      setPressCount(pressCount + 1);
      onPress();
    }
  };
}
