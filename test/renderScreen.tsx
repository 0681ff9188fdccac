import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/common/api/queryClient';
import { DeviceContext } from '@/common/device/deviceAdapters';
import { getSession } from '@/common/session/sessionStore';
import { startTestSession } from './testSession';

function createProviders(deviceOverrides) {
  if (!getSession()) startTestSession();
  const device = {
    confirm: jest.fn(async () => true),
    DatePicker: () => null,
    WebContent: () => null,
    pickFile: jest.fn(async () => null),
    shareFile: jest.fn(async () => undefined),
    shareHtmlAsPdf: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    deleteSharedFiles: jest.fn(),
    clearWebSession: jest.fn(async () => undefined),
    ...deviceOverrides,
  };
  const Providers = ({ children }) => (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DeviceContext>
  );
  return { device, Providers };
}

/** Renders a component that needs no navigator. Without a session, an admin is signed in. */
export function renderComponent(element, deviceOverrides = {}) {
  const { device, Providers } = createProviders(deviceOverrides);
  render(element, { wrapper: Providers });
  return { device };
}

export function renderAppHook(useHook, deviceOverrides = {}) {
  const { device, Providers } = createProviders(deviceOverrides);
  return { device, ...renderHook(useHook, { wrapper: Providers }) };
}

/** Renders a screen in a stack, with `params` as its route parameters. */
export function renderScreen(Screen, { params = {}, deviceOverrides = {} } = {}) {
  const { device, Providers } = createProviders(deviceOverrides);
  const routes = { _layout: () => <Stack />, index: Screen, '[...destination]': () => null };
  renderRouter(routes, { initialUrl: `/?${new URLSearchParams(params)}`, wrapper: Providers });
  // renderRouter switches on fake timers, which would stall requests.
  jest.useRealTimers();
  return { device };
}
