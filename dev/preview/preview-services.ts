import { noop } from 'es-toolkit/function';

import type { Services } from '@/services/services';

import { createFakePurchaseService } from '../fake-purchase-service';
import { createBrowserDatabaseService } from './browser-database-service';

/** The URL's query selects the scenario. With no query, the preview is a fresh install. */
export async function createPreviewServices(): Promise<Services> {
  const scenario = new URLSearchParams(window.location.search);
  return {
    appearance: { applyDarkMode: noop, getDynamicColor: () => scenario.get('dynamicColor') },
    purchase: createFakePurchaseService(scenario.get('store')),
    database: await createBrowserDatabaseService(scenario),
  };
}
