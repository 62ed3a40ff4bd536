import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrScannerProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface CameraService {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** A camera view that fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
  /** The text of each QR code in a picture that the user picks, or `null` on cancel. */
  scanPickedImage: () => Promise<string[] | null>;
}
