import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { cameraService } from '@/platform/camera-service';
import type { CameraService } from '@/services/camera-service';

/** expo-camera works in a browser, but would download its decoder unless one is installed. */
export function createBrowserCameraService(scenario: string | null): CameraService {
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
  Object.assign(globalThis, { BarcodeDetector });
  if (scenario === 'denied') {
    return { ...cameraService, getPermission: () => Promise.resolve('denied') };
  }
  if (scenario === 'invalidCode') {
    return { ...cameraService, scanPickedImage: () => Promise.resolve(['not a game code']) };
  }
  return cameraService;
}
