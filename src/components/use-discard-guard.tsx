import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './confirm-sheet';
import { useScreenNavigation } from './use-screen-navigation';

interface DiscardGuard {
  /** The confirmation, for the screen to render. */
  discardSheet: ReactElement | null;
  /** Leaves without a confirmation. */
  goBackAfterSave: () => void;
}

/** Asks for confirmation before the back button or a swipe leaves a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { goBack } = useScreenNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  // React Navigation does not prevent the same action object twice.
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    goBackAfterSave: () => {
      isSavedRef.current = true;
      goBack();
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
