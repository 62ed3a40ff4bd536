import type { Services } from '@/services/services';

import { appearanceService } from './appearance-service';
import { databaseService } from './database-service';

export const deviceServices: Services = {
  appearance: appearanceService,
  database: databaseService,
};
