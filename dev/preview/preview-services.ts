import { noop } from 'es-toolkit/function';

import type { Services } from '@/services/services';

import { createFakePurchaseService } from '../fake-purchase-service';
import { createBrowserBackButton } from './browser-back-button';
import { createBrowserCameraService } from './browser-camera-service';
import { createBrowserDatabaseService } from './browser-database-service';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileService } from './browser-file-service';
import { emulateFontScale } from './browser-font-scale';
import { createBrowserShareService } from './browser-share-service';

const OWNERSHIP_STORAGE_KEY = 'storeScenario';

/** Like the database, a purchase persists only when the URL selects no scenario. */
function createPreviewPurchaseService(scenario: URLSearchParams): Services['purchase'] {
  if (scenario.has('store') || scenario.has('fixture')) {
    return createFakePurchaseService(scenario.get('store'));
  }
  const purchaseService = createFakePurchaseService(localStorage.getItem(OWNERSHIP_STORAGE_KEY));
  purchaseService.subscribe(({ owned }) => {
    if (owned) {
      localStorage.setItem(OWNERSHIP_STORAGE_KEY, 'owned');
    }
  });
  return purchaseService;
}

/** The URL's query selects the scenario. With no query, the preview is a fresh install. */
export async function createPreviewServices(): Promise<Services> {
  const scenario = new URLSearchParams(window.location.search);
  if (scenario.has('fontScale')) {
    emulateFontScale(Number(scenario.get('fontScale')));
  }
  return {
    appearance: { applyDarkMode: noop, getDynamicColor: () => scenario.get('dynamicColor') },
    backButton: createBrowserBackButton(),
    camera: createBrowserCameraService(scenario.get('camera')),
    database: await createBrowserDatabaseService(scenario),
    files: browserFileService,
    purchase: createPreviewPurchaseService(scenario),
    screenReader: { announceForAccessibilityWithOptions: noop, sendAccessibilityEvent: noop },
    share: createBrowserShareService(scenario.get('photos') === 'denied'),
    DatePicker: BrowserDatePicker,
    openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
  };
}
