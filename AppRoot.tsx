import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { QueryProvider } from './common/api/QueryProvider';
import { DeviceContext, type DeviceAdapters } from './common/device/deviceAdapters';
import { ColorSchemeProvider } from './common/theme';
import './i18n';
import { routeFiles } from './modules/composite/navigation/routeFiles';

void preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: DeviceAdapters }): ReactElement {
  return (
    <DeviceContext value={adapters}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <QueryProvider>
            <ColorSchemeProvider>
              <ExpoRoot context={routeFiles} />
            </ColorSchemeProvider>
          </QueryProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
