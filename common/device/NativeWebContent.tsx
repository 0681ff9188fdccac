import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebContentProps } from './deviceAdapters';

export function NativeWebContent({ title, source, onLoad, onError }: WebContentProps): ReactElement {
  const isRemote = 'uri' in source;
  return (
    <WebView
      accessibilityLabel={title}
      source={source}
      javaScriptEnabled={isRemote}
      // An origin outside the whitelist would open in another app, so the callback decides instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url === 'about:blank' || (isRemote && url.startsWith('https://'))
      }
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures={isRemote}
      incognito
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
    />
  );
}
