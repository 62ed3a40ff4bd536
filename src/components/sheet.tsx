import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/theme';

import { Banner } from './banner';
import { Button, ButtonGroup } from './button';
import { Footer } from './footer';
import { SheetPortal } from './sheet-host';
import { SheetPanel } from './sheet-panel';
import { useBackHandler } from './use-back-handler';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** Makes every way of closing the sheet ask for confirmation. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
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
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? (): void => setIsConfirmingClose(true) : onClose;
  useBackHandler(requestClose);
  return (
    <SheetPortal>
      <SheetPanel title={title} onRequestClose={requestClose}>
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
              <ButtonGroup>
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
              </ButtonGroup>
            </>
          ) : (
            footer
          )}
        </Footer>
      </SheetPanel>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingBottom: SPACING.s },
});
