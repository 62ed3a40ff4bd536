import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './button';
import { Text } from './primitives';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
        </>
      }
    >
      {message !== undefined && (
        <Text variant="paragraph" paddingHorizontal="xs">
          {message}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
