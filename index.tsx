import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from './AppRoot';
import { nativeAdapters } from './common/device/nativeAdapters';

function PhoneApp(): ReactElement {
  return <AppRoot adapters={nativeAdapters} />;
}

registerRootComponent(PhoneApp);
