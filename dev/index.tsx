import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '../AppRoot';
import { ColorSchemeProvider } from '../common/theme';
import { browserAdapters } from './adapters/browserAdapters';
import { ConfirmationDialog } from './adapters/ConfirmationDialog';
import { followBrowserTextSize } from './adapters/followBrowserTextSize';

followBrowserTextSize();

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
