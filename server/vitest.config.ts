import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    setupFiles: 'test/support/setUpSubprocesses.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
