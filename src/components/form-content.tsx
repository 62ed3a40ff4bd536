import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SPACING } from '@/theme/theme';

import { useFooterKeyboardOverlap } from './footer';
import { Box } from './primitives';
import { SCREEN_CONTENT_STYLE } from './scroll-content';

interface FormContentProps {
  /** Stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling content that keeps the focused input and its error above the keyboard and `footer`. */
export function FormContent({ footer, children }: FormContentProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOverlap = useFooterKeyboardOverlap();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <Box gap="m" style={SCREEN_CONTENT_STYLE}>
          {children}
        </Box>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
