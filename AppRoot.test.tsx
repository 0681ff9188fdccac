import { fireEvent, render, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { installFakeApi } from '@/test/fakeApi';
import { FakeWebSocket } from '@/test/FakeWebSocket';
import { settleRequests } from '@/test/settleRequests';
import { createTestSession } from '@/test/testSession';
import { AppRoot } from './AppRoot';
import { nativeAdapters } from './common/device/nativeAdapters';

jest.mock('./modules/composite/navigation/routeFiles', () => ({
  routeFiles: require('expo-router/testing-library').getMockContext('app'),
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-secure-store');
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-file-system', () => require('@/test/fakeFileSystem'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

// The first render loads the app's modules.
const STARTUP_WAIT = { timeout: 30_000 };
const session = createTestSession({ role: 'teacher', personId: 'teacher-1' });

function startApp(storedSession: object | null) {
  FakeWebSocket.install();
  installFakeApi({
    'POST /auth/login': session,
    'GET /auth/me': session.user,
    'GET /teacher-schedule': { rosters: [] },
  });
  SecureStore.getItemAsync.mockImplementation(async (key) =>
    key === 'session' && storedSession ? JSON.stringify(storedSession) : null,
  );
  render(<AppRoot adapters={nativeAdapters} />);
}

async function findHomeHeading() {
  await settleRequests();
  return screen.findByRole('heading', { name: /Sofia/ }, STARTUP_WAIT);
}

test('without a stored session, signing in leads to Home', async () => {
  startApp(null);

  fireEvent.changeText(await screen.findByLabelText('Email', {}, STARTUP_WAIT), session.user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await findHomeHeading()).toBeOnTheScreen();
});

test('a stored session opens Home', async () => {
  startApp(session);

  expect(await findHomeHeading()).toBeOnTheScreen();
});
