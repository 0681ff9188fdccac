import type { FileCache, QueuedFileStorage } from '@/common/device/deviceAdapters';
import { toPickedFile } from './browserPickers';

const CACHE_NAME = 'queued-files';

/** The Cache API keeps a file across reloads, as the phone's documents do across restarts. */
export const queuedFiles: QueuedFileStorage = {
  async save(key, { uri }) {
    const response = new Response(await (await fetch(uri)).blob());
    await (await caches.open(CACHE_NAME)).put(`/${key}`, response);
  },
  async load(key, name) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${key}`);
    return response ? toPickedFile(new File([await response.blob()], name)) : null;
  },
  async remove(key) {
    await (await caches.open(CACHE_NAME)).delete(`/${key}`);
  },
};

export const fileCache: FileCache = {
  find: () => null,
  write: ({ content, mimeType }) => URL.createObjectURL(new Blob([content], { type: mimeType })),
};
