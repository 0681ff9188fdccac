import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '../AppRoot';
import { useServerStore } from '../common/server/serverStore';
import { ColorSchemeProvider } from '../common/theme';
import { browserAdapters } from './adapters/browserAdapters';
import { ConfirmationDialog } from './adapters/ConfirmationDialog';
import { followBrowserTextSize } from './adapters/followBrowserTextSize';

followBrowserTextSize();

// A tab opened with ?find-school behaves as a build without EXPO_PUBLIC_API_URL.
if (location.search.includes('find-school')) sessionStorage.setItem('findsSchool', 'true');
if (sessionStorage.getItem('findsSchool')) useServerStore.setState({ isFixed: false, url: null });

function BrowserPreview(): ReactElement {
  return (
    <>
      <AppRoot adapters={browserAdapters} />
      <ColorSchemeProvider>
        <ConfirmationDialog />
      </ColorSchemeProvider>
    </>
  );
}

registerRootComponent(BrowserPreview);
