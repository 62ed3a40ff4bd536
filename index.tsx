import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { deviceServices } from '@/platform/device-services';
import { createPurchaseService } from '@/platform/purchase-service';

const services = { ...deviceServices, purchase: createPurchaseService() };

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
