import { describeOnPlatform } from '@test/platform-tests';
import { render } from '@testing-library/react-native';

import type { CameraService } from '@/services/camera-service';

const mockCamera = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};
const mockCameraView = jest.fn(() => null);
const mockScanFromUrl = jest.fn();
const mockLaunchImageLibrary = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: mockCamera,
  CameraView: mockCameraView,
  PermissionStatus: { DENIED: 'denied' },
  scanFromURLAsync: mockScanFromUrl,
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: mockLaunchImageLibrary }));

const { cameraService } = jest.requireActual('./camera-service');

/** The service as a new process loads it, before any permission request. */
function reloadCameraService(): CameraService {
  let service: CameraService;
  jest.isolateModules(() => {
    service = jest.requireActual('./camera-service').cameraService;
  });
  return service;
}

function setPermissionResponse(response: { status: string; canAskAgain: boolean }) {
  mockCamera.getCameraPermissionsAsync.mockResolvedValue(response);
  mockCamera.requestCameraPermissionsAsync.mockResolvedValue(response);
}

describe.each([
  { status: 'undetermined', canAskAgain: true },
  { status: 'granted', canAskAgain: true },
  { status: 'denied', canAskAgain: false },
])('with status=$status and canAskAgain=$canAskAgain', (response) => {
  test.each(['getPermission', 'requestPermission'])('%s returns the status', async (methodName) => {
    setPermissionResponse(response);

    expect(await reloadCameraService()[methodName]()).toBe(response.status);
  });
});

describeOnPlatform('android', () => {
  beforeEach(() => setPermissionResponse({ status: 'denied', canAskAgain: true }));

  test('getPermission returns undetermined after a one-time grant has expired', async () => {
    expect(await reloadCameraService().getPermission()).toBe('undetermined');
  });

  test('getPermission returns denied after a denied request in this process', async () => {
    const service = reloadCameraService();
    await service.requestPermission();

    expect(await service.getPermission()).toBe('denied');
  });
});

describe('QrScanner', () => {
  function renderScanner() {
    const handlers = { onScan: jest.fn(), onError: jest.fn() };
    render(<cameraService.QrScanner {...handlers} />);
    return { ...handlers, cameraProps: mockCameraView.mock.lastCall[0] };
  }

  test('scans QR codes only', () => {
    expect(renderScanner().cameraProps.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  });

  test('passes the text of a code to onScan', () => {
    const { cameraProps, onScan } = renderScanner();

    cameraProps.onBarcodeScanned({ type: 'qr', data: 'game code' });

    expect(onScan).toHaveBeenCalledWith('game code');
  });

  test('calls onError when the camera fails to start', () => {
    const { cameraProps, onError } = renderScanner();

    cameraProps.onMountError({ message: 'Camera in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('scanPickedImage', () => {
  function setPickedImageCodes(texts: string[]) {
    mockLaunchImageLibrary.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///code.png' }],
    });
    mockScanFromUrl.mockResolvedValue(texts.map((data) => ({ type: 'qr', data })));
  }

  beforeEach(() => {
    mockScanFromUrl.mockClear();
  });

  test('returns null when the picker is cancelled', async () => {
    mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

    expect(await cameraService.scanPickedImage()).toBeNull();
  });

  test.each([{ texts: [] }, { texts: ['first', 'second'] }])(
    'returns $texts for an image with these codes',
    async ({ texts }) => {
      setPickedImageCodes(texts);

      expect(await cameraService.scanPickedImage()).toEqual(texts);
    },
  );

  test('scans the picked image for QR codes only', async () => {
    setPickedImageCodes(['first']);

    await cameraService.scanPickedImage();

    expect(mockScanFromUrl).toHaveBeenLastCalledWith('file:///code.png', ['qr']);
  });
});
