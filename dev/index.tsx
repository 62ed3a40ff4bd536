import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/services/services';

import { createFakePurchaseService } from './fake-purchase-service';

// The imports are dynamic because several native modules throw when a browser evaluates them.
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createPreviewServices } = await import('./preview/preview-services');
    return createPreviewServices();
  }
  const { deviceServices } = await import('@/platform/device-services');
  return { ...deviceServices, purchase: createFakePurchaseService() };
}

function DevelopmentApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void loadServices().then(setServices);
  }, []);
  return services && <AppRoot services={services} />;
}

registerRootComponent(DevelopmentApp);
