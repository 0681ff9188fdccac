import { screen } from 'expo-router/testing-library';
import { useServerStore } from '@/common/server/serverStore';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { ConnectScreen } from './ConnectScreen';

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: { version: '1.0.0' } },
  };
});

const SCHOOL_URL = 'https://school.test';

async function openInvitationLink(server: string, { isFixed = false, minimumAppVersion = '1.0.0' } = {}) {
  useServerStore.setState({ isFixed, url: SCHOOL_URL, info: { name: 'Horizonte', minimumAppVersion } });
  renderScreen(ConnectScreen, { params: { server, invitationToken: 'token-1' } });
  await settleRequests();
}

test("the selected server's link opens its invitation", async () => {
  await openInvitationLink(SCHOOL_URL);
  expect(screen).toHavePathname('/invitation');
});

test("another server's link only fills in the address", async () => {
  await openInvitationLink('https://other.test');
  expect(screen.getByDisplayValue('other.test')).toBeOnTheScreen();
});

test("a build with a compiled address does not open another server's invitation", async () => {
  await openInvitationLink('https://other.test', { isFixed: true });
  expect(screen.getByText('This link is for another school')).toBeOnTheScreen();
});

test('a link in an outdated app leads to the update screen', async () => {
  await openInvitationLink(SCHOOL_URL, { minimumAppVersion: '2.0.0' });
  expect(screen).toHavePathname('/update');
});
