import type { AppearanceService } from './appearance-service';
import type { DatabaseService } from './database-service';
import type { PurchaseService } from './purchase-service';

/** Everything that an entry point supplies because it needs a stand-in outside a phone. */
export interface Services {
  appearance: AppearanceService;
  database: DatabaseService;
  purchase: PurchaseService;
}
