import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    setupFiles: 'test/support/setUpSubprocesses.ts',
    // Each file has its own server and database. Importing the server again for each would take seconds.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
