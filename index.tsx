import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { deviceServices } from '@/platform/device-services';

function App(): ReactElement {
  return <AppRoot services={deviceServices} />;
}

registerRootComponent(App);
