import { File } from 'expo-file-system';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebContentProps } from './deviceAdapters';
import { createSharedFile } from './nativeFiles';
import { NativePdfView } from './NativePdfView';
import { createStorageResetScript } from './nativeWebSession';

type SiteProps = Omit<WebContentProps, 'source'> & { url: string };

/** E-book readers put each chapter in a `blob:`, `about:srcdoc` or `data:` frame. */
function isSiteNavigationAllowed({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  if (/^(https:\/\/|blob:https:\/\/|about:(blank|srcdoc))/.test(url)) return true;
  return isTopFrame === false && /^(blob|data):/.test(url);
}

function Site({ title, url, onLoad, onError }: SiteProps): ReactElement {
  const [storageResetScript] = useState(createStorageResetScript);
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      // An origin outside the whitelist would open in another app, so the callback decides instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isSiteNavigationAllowed}
      injectedJavaScriptBeforeContentLoaded={storageResetScript}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
    />
  );
}

async function isPdfUrl(url: string): Promise<boolean> {
  if (/^[^?#]*\.pdf([?#]|$)/i.test(url)) return true;
  const response = await fetch(url, { method: 'HEAD' }).catch(() => null);
  return response?.headers.get('Content-Type')?.startsWith('application/pdf') ?? false;
}

/** Android's web view cannot display a PDF, so a link to one is downloaded and rendered natively. */
function AndroidSite(props: SiteProps): ReactElement {
  const { title, url, onLoad, onError } = props;
  const [content, setContent] = useState<'site' | { pdfUri: string }>();
  // A new callback must not restart the download.
  const callbacks = useRef({ onLoad, onError });

  useEffect(() => {
    async function loadContent(): Promise<void> {
      if (!(await isPdfUrl(url))) return setContent('site');
      // The download of a large book can outlast the caller's timeout.
      callbacks.current.onLoad?.();
      const file = createSharedFile(`${title}.pdf`);
      await File.downloadFileAsync(url, file, { idempotent: true });
      setContent({ pdfUri: file.uri });
    }
    loadContent().catch(callbacks.current.onError);
  }, [title, url]);

  if (!content) return <ActivityIndicator style={StyleSheet.absoluteFill} />;
  if (content === 'site') return <Site {...props} />;
  return <NativePdfView title={title} uri={content.pdfUri} onError={onError} />;
}

export function NativeWebContent({ source, ...props }: WebContentProps): ReactElement {
  if ('uri' in source) {
    return Platform.OS === 'android' ? (
      <AndroidSite {...props} url={source.uri} />
    ) : (
      <Site {...props} url={source.uri} />
    );
  }
  return (
    <WebView
      accessibilityLabel={props.title}
      source={source}
      javaScriptEnabled={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // On Android, `incognito` deletes the cookies of every web view, and with them a publisher's sign-in.
      incognito={Platform.OS === 'ios'}
      onLoad={props.onLoad}
      onError={props.onError}
    />
  );
}
