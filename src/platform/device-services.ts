import type { Services } from '@/services/services';

import { appearanceService } from './appearance-service';
import { databaseService } from './database-service';

/** Excludes billing, which the development entry replaces even on a phone. */
export const deviceServices: Omit<Services, 'purchase'> = {
  appearance: appearanceService,
  database: databaseService,
};
