import { atom, useAtom, useSetAtom } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Result } from '@/domain/result';
import type { DisplayableError } from '@/i18n/error-message';
import { RADII, SPACING } from '@/theme/theme';

import { Banner, type BannerProps, ErrorBanner } from './banner';
import { Entrance } from './entrance';
import { playSuccessHaptic } from './haptics';
import { Box, CONTENT_WIDTH_STYLE } from './primitives';

const TOAST_DURATION_MS = 5000;

const toastAtom = atom<{ error: DisplayableError } | BannerProps | null>(null);

interface ToastControls {
  showSuccess: (message: string) => void;
  showNotice: (message: string) => void;
  /** Shows the error of a failed `result`, and calls `onSuccess` with the value of any other. */
  handleResult: <Value>(
    result: Result<Value, DisplayableError>,
    onSuccess?: (value: Value) => void,
  ) => void;
}

export function useToast(): ToastControls {
  const setToast = useSetAtom(toastAtom);
  return {
    showSuccess: (message) => {
      playSuccessHaptic();
      setToast({ message, tone: 'positive', icon: CircleCheck });
    },
    showNotice: (message) => setToast({ message }),
    handleResult: (result, onSuccess) => {
      setToast(result.ok ? null : { error: result.error });
      if (result.ok) {
        onSuccess?.(result.value);
      }
    },
  };
}

/** Each stack screen has one, since a native modal covers everything outside the stack. */
export function Toast(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timeout = toast ? setTimeout(() => setToast(null), TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [toast, setToast]);
  return (
    toast && (
      <Entrance fromOffsetY={-16} style={[styles.position, { top: insets.top + SPACING.s }]}>
        <Box style={[CONTENT_WIDTH_STYLE, styles.shadow]}>
          {'error' in toast ? <ErrorBanner error={toast.error} /> : <Banner {...toast} />}
        </Box>
      </Entrance>
    )
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.l, right: SPACING.l, pointerEvents: 'none' },
  shadow: { borderRadius: RADII.option, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
});
