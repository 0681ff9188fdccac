import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import type { Account } from '../support/api';
import { API_URL } from '../support/environment';

// The VM has no network, so nothing is sent to this address.
const BUNDLED_API_URL = 'https://api.example.com';
const OUTPUT_DIRECTORY = 'output/hermes';
const VM_DIRECTORY = { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin';
const VM_PATH = path.join(require.resolve('hermes-engine-cli/package.json'), '..', VM_DIRECTORY, 'hermes');
const MAX_RUN_COUNT = 5;
const START_SCRIPT = `
  RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  runTimers(3000);
  printEvent('texts', listRenderedTexts());`;

function readScripts(directory: string) {
  return readdirSync(directory).map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Returns the Android release bundle as JavaScript, because the VM cannot load newer bytecode. */
export function exportBundle() {
  const options = ['--platform', 'android', '--no-bytecode', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...options], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: BUNDLED_API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return readScripts(`${OUTPUT_DIRECTORY}/_expo/static/js/android`)[0];
}

function runOnce(bundle: string, runInput: object) {
  const runtimeScripts = readScripts('e2e/hermes/runtime').map((script) => `(function () {\n${script}})();`);
  const scriptPath = `${OUTPUT_DIRECTORY}/run.js`;
  const inputScript = `globalThis.runInput = ${JSON.stringify(runInput)};`;
  writeFileSync(scriptPath, [inputScript, ...runtimeScripts, bundle, START_SCRIPT].join('\n'));
  const output = execFileSync(VM_PATH, ['-w', '-lazy', scriptPath], { encoding: 'utf8' });
  const events = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const listValues = (eventType: string): string[] =>
    events.filter(({ type }) => type === eventType).flatMap(({ value }) => value);
  return { errors: listValues('error'), pendingUrls: listValues('request'), texts: listValues('texts') };
}

/**
 * Starts `bundle` in Hermes, and returns the errors that it logged and the texts that it rendered.
 * The run is repeated with the server's responses until no request is pending.
 */
export async function runBundle(bundle: string, account?: Account) {
  const storedSession = account ? JSON.stringify({ ...account.session, selectedUnitId: null }) : null;
  const headers = account && { Authorization: `Bearer ${account.session.accessToken}` };
  const responseByUrl = {};
  for (let runCount = 0; runCount < MAX_RUN_COUNT; runCount++) {
    const { pendingUrls, ...result } = runOnce(bundle, {
      storedSession,
      responseByUrl,
      appVersion: appConfig.expo.version,
    });
    if (pendingUrls.length === 0) return result;
    for (const url of pendingUrls) {
      const response = await fetch(API_URL + url.slice(new URL(url).origin.length), { headers });
      responseByUrl[url] = { status: response.status, text: await response.text() };
    }
  }
  throw new Error(`requests were still pending after ${MAX_RUN_COUNT} runs`);
}
