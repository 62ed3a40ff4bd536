import type { ParseKeys } from 'i18next';
import { atom, useAtom, useSetAtom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Result } from '@/domain/result';
import type { DisplayableError } from '@/i18n/error-message';
import { RADII, SPACING } from '@/theme/theme';

import { Banner, ErrorBanner } from './banner';
import { Entrance } from './entrance';
import { playSuccessHaptic } from './haptics';
import { Box, CONTENT_WIDTH_STYLE } from './primitives';
import type { Tone } from './tone';

const TOAST_DURATION_MS = 5000;

const toastAtom = atom<
  { error: DisplayableError } | { messageKey: ParseKeys; tone?: Tone; icon?: LucideIcon } | null
>(null);

interface ToastControls {
  showSuccess: (messageKey: ParseKeys) => void;
  showNotice: (messageKey: ParseKeys) => void;
  /** Shows the error of a failed `result`, and calls `onSuccess` with the value of any other. */
  handleResult: <Value>(
    result: Result<Value, DisplayableError>,
    onSuccess?: (value: Value) => void,
  ) => void;
}

export function useToast(): ToastControls {
  const setToast = useSetAtom(toastAtom);
  return {
    showSuccess: (messageKey) => {
      playSuccessHaptic();
      setToast({ messageKey, tone: 'positive', icon: CircleCheck });
    },
    showNotice: (messageKey) => setToast({ messageKey }),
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
  const { t } = useTranslation();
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
          {'error' in toast ? (
            <ErrorBanner error={toast.error} />
          ) : (
            <Banner {...toast} message={t(toast.messageKey)} />
          )}
        </Box>
      </Entrance>
    )
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.l, right: SPACING.l, pointerEvents: 'none' },
  shadow: { borderRadius: RADII.option, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
});
