import { noop } from 'es-toolkit/function';

import type { Services } from '@/services/services';

import { createFakePurchaseService } from '../fake-purchase-service';
import { installBrowserBackButton } from './browser-back-button';
import { createBrowserCameraService } from './browser-camera-service';
import { createBrowserDatabaseService } from './browser-database-service';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileService } from './browser-file-service';
import { createBrowserShareService } from './browser-share-service';

/** The URL's query selects the scenario. With no query, the preview is a fresh install. */
export async function createPreviewServices(): Promise<Services> {
  const scenario = new URLSearchParams(window.location.search);
  installBrowserBackButton();
  return {
    appearance: { applyDarkMode: noop, getDynamicColor: () => scenario.get('dynamicColor') },
    camera: createBrowserCameraService(scenario.get('camera')),
    database: await createBrowserDatabaseService(scenario),
    files: browserFileService,
    purchase: createFakePurchaseService(scenario.get('store')),
    share: createBrowserShareService(scenario.get('photos') === 'denied'),
    DatePicker: BrowserDatePicker,
    openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
  };
}
