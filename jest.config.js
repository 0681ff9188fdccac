const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['server', 'e2e', 'dev', 'output'].map((directory) => `<rootDir>/${directory}/`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/resetAppState.ts'],
});

process.env.EXPO_PUBLIC_API_URL = 'http://api.test';

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
