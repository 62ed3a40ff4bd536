import { createFakePurchaseService } from '@dev/fake-purchase-service';
import { createElement } from 'react';
import { BackHandler, View } from 'react-native';

import type { TestDatabase } from './test-database';

/** `scanCode` operates the `QrScanner` stand-in, and `pickDate` the `DatePicker` stand-in. */
export function createTestServices(database: TestDatabase, storeScenario?: string) {
  return {
    appearance: { applyDarkMode: jest.fn(), getDynamicColor: jest.fn(() => null) },
    backButton: BackHandler,
    camera: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      QrScanner: (props) => createElement(View, { ...props, accessibilityLabel: 'Camera' }),
      scanPickedImage: jest.fn(async () => null),
    },
    database: database.service,
    files: { pickFile: jest.fn(async () => null) },
    purchase: createFakePurchaseService(storeScenario),
    screenReader: {
      announceForAccessibilityWithOptions: jest.fn(),
      sendAccessibilityEvent: jest.fn(),
    },
    share: {
      shareFile: jest.fn(),
      sharePdf: jest.fn(),
      shareImage: jest.fn(),
      saveImage: jest.fn(async () => 'saved'),
    },
    DatePicker: (props) => createElement(View, { ...props, accessibilityLabel: props.label }),
    openSystemSettings: jest.fn(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Makes the file picker return `content`. */
export function setPickedFile(services: TestServices, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  services.files.pickFile.mockResolvedValue({
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
}

export function getLastSharedFile(services: TestServices) {
  return services.share.shareFile.mock.lastCall[0];
}
