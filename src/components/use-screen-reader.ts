import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

export const ScreenReaderContext =
  createContext<
    Pick<typeof AccessibilityInfo, 'announceForAccessibilityWithOptions' | 'sendAccessibilityEvent'>
  >(AccessibilityInfo);

/** Has the screen reader speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  const screenReader = use(ScreenReaderContext);
  useEffect(() => {
    if (message) {
      // Without `queue`, VoiceOver drops the message when the focus moves.
      screenReader.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [screenReader, message]);
}

/** Moves the screen reader's focus to the view of the returned ref, `delayMs` after mounting. */
export function useScreenReaderFocus(delayMs: number): RefObject<View | null> {
  const screenReader = use(ScreenReaderContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (viewRef.current) {
        screenReader.sendAccessibilityEvent(viewRef.current, 'focus');
      }
    }, delayMs);
    return () => clearTimeout(timeout);
  }, [screenReader, delayMs]);
  return viewRef;
}
