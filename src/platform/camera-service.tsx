import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, QrScannerProps } from '@/services/camera-service';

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

export const cameraService: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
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
