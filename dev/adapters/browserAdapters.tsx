import type { ReactElement } from 'react';
import type {
  DeviceAdapters,
  PdfViewProps,
  SharedFile,
  WebContentProps,
} from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { pickFile, pickPhoto } from './browserPickers';
import { fileCache, queuedFiles } from './browserStoredFiles';
import { showConfirmation } from './ConfirmationDialog';

function BrowserWebContent({ title, source, onLoad, onError }: WebContentProps): ReactElement {
  const sourceProps =
    'uri' in source ? { src: source.uri, sandbox: 'allow-scripts' } : { srcDoc: source.html, sandbox: '' };
  return (
    <iframe
      title={title}
      onLoad={onLoad}
      onError={onError}
      style={{ flex: 1, border: 0, background: 'white' }}
      {...sourceProps}
    />
  );
}

function BrowserPdfView({ title, uri }: PdfViewProps): ReactElement {
  return <iframe title={title} src={uri} style={{ flex: 1, border: 0 }} />;
}

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const browserAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  confirm: showConfirmation,
  DatePicker: BrowserDatePicker,
  WebContent: BrowserWebContent,
  // The sandboxed frame keeps no cookies.
  clearWebSession: async () => undefined,
  PdfView: BrowserPdfView,
  queuedFiles,
  fileCache,
  pickFile,
  pickPhoto,
  openAppSettings: async () => showToast('A phone opens its settings here.'),
  shareFile: downloadFile,
  shareRemoteFile: async ({ url, headers, ...file }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    await downloadFile({ ...file, content: new Uint8Array(await response.arrayBuffer()) });
  },
  // A page cannot write a PDF, so the preview saves the HTML.
  shareHtmlAsPdf: (html, fileName) =>
    downloadFile({
      fileName: `${fileName}.html`,
      mimeType: 'text/html',
      content: new TextEncoder().encode(html),
    }),
  shareText: async (text) => {
    await navigator.clipboard.writeText(text);
    showToast('Copied. A phone opens its share sheet here.');
  },
  deleteSharedFiles: () => undefined,
  // The preview contacts no outside host.
  openUrl: async (url) => showToast(`A phone opens ${url}`),
  setAppearance: (appearance) => {
    document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
  },
};
