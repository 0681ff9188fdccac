import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { clearCookies } from './nativeCookies';

const SESSION_FILE_NAME = 'web-session';
const SESSION_STORAGE_KEY = 'cognate-web-session';

function getWebSessionId(): string {
  const file = new File(Paths.document, SESSION_FILE_NAME);
  if (!file.exists) file.write(randomUUID());
  return file.textSync();
}

/** The app cannot reach a site's localStorage, so this script empties it on the first visit after a sign-out. */
export function createStorageResetScript(): string {
  return `if (localStorage.getItem('${SESSION_STORAGE_KEY}') !== '${getWebSessionId()}') {
    localStorage.clear();
    localStorage.setItem('${SESSION_STORAGE_KEY}', '${getWebSessionId()}');
  } true;`;
}

export async function clearWebSession(): Promise<void> {
  const file = new File(Paths.document, SESSION_FILE_NAME);
  if (file.exists) file.delete();
  if (!isRunningInExpoGo()) await clearCookies();
}
