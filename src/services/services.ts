import type { ComponentType } from 'react';
import type { AccessibilityInfo, BackHandler } from 'react-native';

import type { AppearanceService } from './appearance-service';
import type { CameraService } from './camera-service';
import type { DatabaseService } from './database-service';
import type { DatePickerProps } from './date-picker';
import type { FileService } from './file-service';
import type { PurchaseService } from './purchase-service';
import type { ShareService } from './share-service';

/** Everything that an entry point supplies because it needs a stand-in outside a phone. */
export interface Services {
  appearance: AppearanceService;
  backButton: Pick<typeof BackHandler, 'addEventListener'>;
  camera: CameraService;
  database: DatabaseService;
  files: FileService;
  purchase: PurchaseService;
  screenReader: Pick<
    typeof AccessibilityInfo,
    'announceForAccessibilityWithOptions' | 'sendAccessibilityEvent'
  >;
  share: ShareService;
  DatePicker: ComponentType<DatePickerProps>;
  openSystemSettings: () => void;
}
