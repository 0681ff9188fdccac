import { Directory, File, Paths } from 'expo-file-system';
import type { FileCache, QueuedFileStorage } from './deviceAdapters';
import { createSharedFile, getSharedFile } from './nativeFiles';

// The system may empty the cache directory, so a file that waits for a connection is kept with the documents.
const QUEUE_DIRECTORY = 'queued-files';

export const queuedFiles: QueuedFileStorage = {
  async save(key, { uri }) {
    new Directory(Paths.document, QUEUE_DIRECTORY).create({ idempotent: true });
    new File(uri).copy(new File(Paths.document, QUEUE_DIRECTORY, key));
  },
  async load(key, name) {
    const { exists, uri, size } = new File(Paths.document, QUEUE_DIRECTORY, key);
    if (!exists) return null;
    // The server reads the type from the content.
    const part = { uri, name, type: 'application/octet-stream' };
    return { name, size, uri, appendTo: (form, partName) => form.append(partName, part) };
  },
  async remove(key) {
    const file = new File(Paths.document, QUEUE_DIRECTORY, key);
    if (file.exists) file.delete();
  },
};

export const fileCache: FileCache = {
  find(fileName) {
    const file = getSharedFile(fileName);
    return file.exists && file.size > 0 ? file.uri : null;
  },
  write({ fileName, content }) {
    const file = createSharedFile(fileName);
    file.write(content);
    return file.uri;
  },
};
