import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const API_PORT = process.env.PORT ?? '3000';
const PREVIEW_PORT = '8082';

/** A phone cannot reach localhost, so it gets this computer's address on the local network. */
function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const networkApiUrl = `http://${findNetworkAddress()}:${API_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

// Seeding first stops at a missing or unreachable database, before three processes fill the terminal.
const seeding = spawnSync(
  'npm',
  ['run', '--silent', 'seed', '--prefix', 'server', '--', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    shell: process.platform === 'win32',
  },
);
if (seeding.status !== 0) process.exit(1);

console.log(`
  Phone    scan the QR code below, on the same network as this computer
  Browser  ${previewUrl}
  API      ${networkApiUrl}
  Logins   dev/README.md
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev --prefix server',
      env: { PORT: API_PORT, PUBLIC_URL: networkApiUrl, CORS_ORIGINS: previewUrl },
    },
    {
      name: 'preview',
      command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
    // Expo prints its QR code only when it has the terminal.
    {
      name: 'phone',
      command: 'expo start',
      raw: true,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: networkApiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
result.catch(() => process.exit(1));
