import { useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useAppTheme } from '@/theme/theme';

import { Banner } from './banner';
import { Button } from './button';
import { Entrance } from './entrance';
import { Footer, useFooterKeyboardOverlap } from './footer';
import { IconButton } from './icon-button';
import { Box, CONTENT_WIDTH_STYLE, Text } from './primitives';
import { SheetPortal } from './sheet-host';
import { useAnnouncement } from './use-announcement';
import { useBackHandler } from './use-back-handler';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** Makes the close button, the scrim and the back button ask for confirmation. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** iOS's swipe would remove the screen, and the sheet with it. */
function useSwipeBackLock(isLocked: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? (): void => setIsConfirmingClose(true) : onClose;
  useBackHandler(requestClose);
  useSwipeBackLock(hasUnsavedChanges);
  useAnnouncement(title);
  const keyboardOverlap = useFooterKeyboardOverlap();
  return (
    <SheetPortal>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-keyboardOverlap}
        style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + SPACING.l }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <Entrance
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          fromOffsetY={48}
          durationMs={180}
          style={[
            CONTENT_WIDTH_STYLE,
            styles.panel,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <Box flexDirection="row" alignItems="center" paddingLeft="l" padding="s" paddingTop="m">
            <Box flex={1} paddingLeft="xs">
              <Text role="heading" variant="title" fontSize={21} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            </Box>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="textMuted"
              onPress={requestClose}
            />
          </Box>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <Footer>
            {isConfirmingClose ? (
              <>
                <Banner message={t('common.discard.title')} />
                <Box flexDirection="row" gap="s">
                  <Button
                    label={t('common.discard.cancel')}
                    variant="secondary"
                    flexGrow={1}
                    onPress={() => setIsConfirmingClose(false)}
                  />
                  <Button
                    label={t('common.discard.confirm')}
                    variant="destructive"
                    flexGrow={1}
                    onPress={onClose}
                  />
                </Box>
              </>
            ) : (
              footer
            )}
          </Footer>
        </Entrance>
      </KeyboardAvoidingView>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
  content: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingBottom: SPACING.s },
});
