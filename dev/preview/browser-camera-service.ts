import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { cameraService } from '@/platform/camera-service';
import type { CameraPermission, CameraService } from '@/services/camera-service';

/** expo-camera works in a browser, but would download its decoder unless one is installed. */
export function createBrowserCameraService(isPermissionDenied: boolean): CameraService {
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
  Object.assign(globalThis, { BarcodeDetector });
  const denyPermission = (): Promise<CameraPermission> => Promise.resolve('denied');
  return isPermissionDenied
    ? { ...cameraService, getPermission: denyPermission, requestPermission: denyPermission }
    : cameraService;
}
