import CookieManager from '@preeternal/react-native-cookie-manager';
import { render, screen } from '@testing-library/react-native';
import { NativePdfView } from './NativePdfView';
import { clearWebSession } from './nativeWebSession';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('expo-file-system', () => require('@/test/fakeFileSystem'));

test('clearWebSession does not call the cookie manager in Expo Go', async () => {
  await clearWebSession();
  expect(CookieManager.clearAllStores).not.toHaveBeenCalled();
});

test('NativePdfView does not render the native view in Expo Go', async () => {
  render(<NativePdfView title="Book" uri="file:///book.pdf" onError={jest.fn()} />);
  expect(await screen.findByText(/no PDF renderer/)).toBeTruthy();
});
