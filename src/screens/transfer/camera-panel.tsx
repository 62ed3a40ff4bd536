import { useAtomValue } from 'jotai';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Box, Text } from '@/components/primitives';
import type { CameraPermission } from '@/services/camera-service';
import { servicesAtom } from '@/state/dependencies';

interface CameraPanelProps {
  onScan: (text: string) => void;
}

function Viewfinder({ onScan }: CameraPanelProps): ReactElement {
  const { t } = useTranslation();
  const { QrScanner } = useAtomValue(servicesAtom).camera;
  const [hasFailed, setHasFailed] = useState(false);
  const lastTextRef = useRef<string | null>(null);

  const handleScan = (text: string): void => {
    if (text !== lastTextRef.current) {
      lastTextRef.current = text;
      onScan(text);
    }
  };

  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('transfer.import.promptTitle')}
        message={t('errors.cameraUnavailable')}
      />
    );
  }
  return (
    <>
      <Box
        flexGrow={1}
        minHeight={300}
        alignItems="center"
        justifyContent="center"
        borderRadius="header"
        backgroundColor="cardInk"
        overflow="hidden"
      >
        <QrScanner onScan={handleScan} onError={() => setHasFailed(true)} />
        <Box
          width={260}
          height={260}
          borderWidth={3}
          borderColor="highlight"
          borderRadius="header"
        />
      </Box>
      <Text variant="paragraph" textAlign="center">
        {t('transfer.import.aim')}
      </Text>
    </>
  );
}

export function CameraPanel({ onScan }: CameraPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const { camera, openSystemSettings } = useAtomValue(servicesAtom);
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    void camera.getPermission().then(setPermission);
    // The user may come back from the system settings with another permission.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void camera.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  switch (permission) {
    case null:
      return null;
    case 'granted':
      return <Viewfinder onScan={onScan} />;
    case 'undetermined':
      return (
        <EmptyState
          icon={ScanLine}
          title={t('transfer.import.promptTitle')}
          message={t('transfer.import.promptMessage')}
        >
          <Button
            label={t('transfer.import.allowCamera')}
            onPress={() => void camera.requestPermission().then(setPermission)}
          />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon={CameraOff}
          title={t('transfer.import.deniedTitle')}
          message={t('transfer.import.deniedMessage')}
        >
          <Button label={t('transfer.openSettings')} onPress={openSystemSettings} />
        </EmptyState>
      );
  }
}
