import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { useToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { useAnnouncement } from '@/components/use-screen-reader';
import { type UndoableAction, type UndoSnapshot, undoSnapshotAtom } from '@/state/commit';
import { restoreGameSnapshotAtom } from '@/state/game-actions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';

const SNACKBAR_DURATION_MS = 8000;

function getRemainingMs(snapshot: UndoSnapshot): number {
  return snapshot.createdAt + SNACKBAR_DURATION_MS - Date.now();
}

/** The undo snapshot, for `SNACKBAR_DURATION_MS` after its action. */
export function useRecentUndoSnapshot(): UndoSnapshot | null {
  const snapshot = useAtomValue(undoSnapshotAtom);
  const [expiredSnapshot, setExpiredSnapshot] = useState(() =>
    snapshot && getRemainingMs(snapshot) <= 0 ? snapshot : null,
  );
  useEffect(() => {
    if (!snapshot) {
      return undefined;
    }
    const timeout = setTimeout(() => setExpiredSnapshot(snapshot), getRemainingMs(snapshot));
    return () => clearTimeout(timeout);
  }, [snapshot]);
  return snapshot === expiredSnapshot ? null : snapshot;
}

interface UndoSnackbarProps {
  action: UndoableAction;
  /** A second line. */
  detail?: string;
}

export function UndoSnackbar({ action, detail }: UndoSnackbarProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const restoreGameSnapshot = useSetAtom(restoreGameSnapshotAtom);
  const message = t(`common.undo.${action.kind}`, { roundNumber: action.roundNumber });
  useAnnouncement(detail ? `${message}. ${detail}` : message);
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="l"
      borderRadius="option"
      backgroundColor="snackbar"
    >
      <Box flex={1} paddingVertical="xs">
        <Text variant={detail ? 'small' : 'label'} color="onHeader" {...FITTED_TEXT_PROPS}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="sectionLabel" color="onHeader" maxFontSizeMultiplier={1.4}>
            {detail}
          </Text>
        )}
      </Box>
      <Touchable
        aria-label={t('common.undo.action')}
        onPress={() => handleResult(restoreGameSnapshot())}
        style={styles.button}
      >
        <Text variant="label" color="highlight" maxFontSizeMultiplier={1.4}>
          {t('common.undo.action')}
        </Text>
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.l },
});
