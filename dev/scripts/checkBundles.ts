import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const MAX_BYTECODE_BYTES = 8_000_000;
const PLATFORMS = ['ios', 'android'];

/** Throws when the platform's bundle is too large or contains development code. */
function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`${directory} has no Hermes bytecode`);
  const bytecodePath = path.join(directory, bytecodeName);

  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  const developmentSources = sources.filter((source) => /^\/?(dev|test|e2e|server)\//.test(source));
  if (developmentSources.length > 0) throw new Error(`${platform} bundles ${developmentSources.join(', ')}`);

  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);
  if (size > MAX_BYTECODE_BYTES) throw new Error(`${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
    },
    stdio: 'inherit',
  },
);
PLATFORMS.forEach(checkBundle);
