import { execFileSync } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';
import { API_URL, PREVIEW_URL } from './environment';

const outputDirectory = path.resolve('output/preview');

// Metro caches the inlined API address, hence --clear.
execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'web', '--clear', '--output-dir', outputDirectory, 'dev'],
  {
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);

const serveFile = serveStatic(outputDirectory);
const { port, hostname } = new URL(PREVIEW_URL);
createServer((request, response) =>
  serveFile(request, response, () => {
    response.setHeader('Content-Type', 'text/html');
    createReadStream(path.join(outputDirectory, 'index.html')).pipe(response);
  }),
).listen(Number(port), hostname);
