import { existsSync } from 'node:fs';
import path from 'node:path';

/** With E2E_API_URL and E2E_PREVIEW_URL, the tests use servers that are already running. */
export const usesRunningServers = Boolean(process.env.E2E_PREVIEW_URL);
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:3900';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://127.0.0.1:8900';

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
