import { Camera, CameraView, PermissionStatus, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPermission, CameraService, QrScannerProps } from '@/services/camera-service';

function QrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  // `autofocus` stays unset: "on" focuses once and then locks.
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

let hasRequestedPermission = false;

async function getPermission(): Promise<CameraPermission> {
  const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
  // Android also reports `denied` once an "Only this time" grant has expired.
  const mayHaveExpired =
    Platform.OS === 'android' && status === PermissionStatus.DENIED && canAskAgain;
  return mayHaveExpired && !hasRequestedPermission ? 'undetermined' : status;
}

async function requestPermission(): Promise<CameraPermission> {
  hasRequestedPermission = true;
  return (await Camera.requestCameraPermissionsAsync()).status;
}

export const cameraService: CameraService = {
  getPermission,
  requestPermission,
  QrScanner,

  // The system's photo picker needs no permission.
  scanPickedImage: async () => {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const barcodes = await scanFromURLAsync(asset.uri, ['qr']);
    return barcodes.map(({ data }) => data);
  },
};
