import { createFakePurchaseService } from '@dev/fake-purchase-service';

import type { TestDatabase } from './test-database';

export function createTestServices(database: TestDatabase, storeScenario?: string) {
  return {
    appearance: { applyDarkMode: jest.fn(), getDynamicColor: jest.fn(() => null) },
    purchase: createFakePurchaseService(storeScenario),
    database: database.service,
  };
}
