jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-pdf-renderer', () => require('react-native').View);
jest.mock('@preeternal/react-native-cookie-manager', () => ({ clearAllStores: jest.fn() }));
// FlashList renders nothing until it has been measured, which never happens in Jest.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
