import { defineConfig } from '@playwright/test';
import { API_URL, findChromium, PREVIEW_URL, usesRunningServers } from './e2e/support/environment';

// `empty` is last, since the schools that it creates would show in the franchisor's screens.
const screenStates = ['loaded', 'long-values', 'unknown-values', 'loading', 'error', 'offline', 'empty'];

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: usesRunningServers ? 1 : '75%',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'hermes', testDir: 'e2e/hermes', fullyParallel: false, timeout: 900_000 },
    { name: 'flows', testDir: 'e2e/flows' },
    ...screenStates.map((state) => ({ name: `screens:${state}`, testDir: 'e2e/screens' })),
    { name: 'bench:timing', testDir: 'e2e/bench', fullyParallel: false, timeout: 900_000 },
    // The dependency keeps these pages from competing with the timed ones for the CPU.
    { name: 'bench:requests', testDir: 'e2e/screens', dependencies: ['bench:timing'] },
  ],
  webServer: usesRunningServers
    ? []
    : [
        {
          command: 'npx tsx dev/main.ts --database e2e --reset',
          cwd: 'server',
          url: `${API_URL}/health`,
          env: { HOST: '127.0.0.1', PORT: new URL(API_URL).port, CORS_ORIGINS: PREVIEW_URL },
          timeout: 240_000,
        },
        {
          command: 'npx tsx e2e/support/servePreview.ts',
          url: PREVIEW_URL,
          timeout: 480_000,
        },
      ],
});
