import { AccessibilityInfo, BackHandler, Linking } from 'react-native';

import type { Services } from '@/services/services';

import { appearanceService } from './appearance-service';
import { cameraService } from './camera-service';
import { databaseService } from './database-service';
import { DatePicker } from './date-picker';
import { fileService } from './file-service';
import { shareService } from './share-service';

/** Excludes billing, which the development entry replaces even on a phone. */
export const deviceServices: Omit<Services, 'purchase'> = {
  appearance: appearanceService,
  backButton: BackHandler,
  camera: cameraService,
  database: databaseService,
  files: fileService,
  screenReader: AccessibilityInfo,
  share: shareService,
  DatePicker,
  openSystemSettings: () => void Linking.openSettings(),
};
