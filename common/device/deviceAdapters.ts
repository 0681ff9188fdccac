import { createContext, use, type ComponentType } from 'react';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** In the phone's time zone. */
  value: Date;
  onSelect(value: Date): void;
  onClose(): void;
}

export interface WebContentProps {
  title: string;
  /** A `uri` runs its scripts, keeps its cookies and may navigate to https pages. `html` runs none and cannot navigate. */
  source: { uri: string } | { html: string };
  onLoad?(): void;
  onError?(): void;
}

export interface PdfViewProps {
  title: string;
  /** A local file. */
  uri: string;
  onError?(): void;
}

export interface PickedFile {
  name: string;
  size: number | undefined;
  /** A local URI, valid until the system empties the app's cache. */
  uri: string;
  appendTo(form: FormData, partName: string): void;
}

export interface RemoteFile extends Omit<SharedFile, 'content'> {
  url: string;
  headers: Record<string, string>;
}

/** The longer side of an attached photo, in pixels. The small print of a page stays legible. */
export const ATTACHED_PHOTO_SIZE = 2000;

export interface PhotoRequest {
  source: 'camera' | 'library';
  /** The limit of the longer side, in pixels. */
  maxSize: number;
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
  /** Defaults to `jpeg`. `png` keeps transparency. */
  format?: 'jpeg' | 'png';
}

export class CameraDeniedError extends Error {}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Files that wait to be uploaded. They outlast a restart and a sign-out. */
export interface QueuedFileStorage {
  save(key: string, file: PickedFile): Promise<void>;
  /** Resolves to null when nothing is stored under `key`. */
  load(key: string, name: string): Promise<PickedFile | null>;
  remove(key: string): Promise<void>;
}

/** Downloaded files, until `deleteSharedFiles`. Both methods return a local URI. */
export interface FileCache {
  find(fileName: string): string | null;
  write(file: SharedFile): string;
}

/** What the app needs from the phone. The entry point supplies an implementation. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  WebContent: ComponentType<WebContentProps>;
  /** Signs out of every site that `WebContent` has shown. */
  clearWebSession(): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  queuedFiles: QueuedFileStorage;
  fileCache: FileCache;
  /** Resolves to null when the user cancels. A HEIC image is converted to JPEG. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Resolves to a downscaled image, or to null when the user cancels. May reject with CameraDeniedError. */
  pickPhoto(request: PhotoRequest): Promise<PickedFile | null>;
  /** Opens the app's page in the phone's settings, where a refused permission is granted. */
  openAppSettings(): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Downloads to disk, with no timeout, and shares the result. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
  deleteSharedFiles(): void;
  openUrl(url: string): Promise<void>;
  /** Themes the platform's own alerts, pickers and keyboard. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (!adapters) throw new Error('useDevice requires a DeviceContext provider');
  return adapters;
}
