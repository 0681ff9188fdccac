import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/common/api/ApiError';
import type { PickedFile, QueuedFileStorage } from '@/common/device/deviceAdapters';

/** A file of a batch. Its content is in the device's storage, under `key`. */
export interface QueuedFile {
  key: string;
  name: string;
}

let storage: QueuedFileStorage | undefined;

export function setQueuedFileStorage(deviceStorage: QueuedFileStorage): void {
  storage = deviceStorage;
}

function getStorage(): QueuedFileStorage {
  if (!storage) throw new Error('setQueuedFileStorage has not been called');
  return storage;
}

export async function saveQueuedFile(file: PickedFile): Promise<QueuedFile> {
  const key = randomUUID();
  await getStorage().save(key, file);
  return { key, name: file.name };
}

export async function loadQueuedFile({ key, name }: QueuedFile): Promise<PickedFile> {
  const file = await getStorage().load(key, name);
  if (!file) throw new ApiError('file_damaged', `queued file ${key} is not in storage`, 400);
  return file;
}

export function removeQueuedFile({ key }: QueuedFile): Promise<void> {
  return getStorage().remove(key);
}
