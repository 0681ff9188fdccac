import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { invalidateAllQueries } from '../queryClient';
import { useApiQuery } from './useApiQuery';

/** Loads a screen and opens another above it. Each response counts the requests so far. */
async function renderCoveredScreen() {
  const requests = installFakeApi({ 'GET /people/counts': () => ({ studentCount: requests.length }) });
  function CountScreen() {
    return <Text>{useApiQuery('/people/counts', {}).data?.studentCount}</Text>;
  }
  renderScreen(CountScreen);
  await screen.findByText('1');
  act(() => router.push('/other'));
  return requests;
}

test('a covered screen does not refetch invalidated data', async () => {
  const requests = await renderCoveredScreen();
  invalidateAllQueries();
  await settleRequests();
  expect(requests).toHaveLength(1);
});

test('a screen refetches invalidated data when it is shown again', async () => {
  await renderCoveredScreen();
  invalidateAllQueries();
  act(() => router.back());
  expect(await screen.findByText('2')).toBeOnTheScreen();
});

test('a screen with current data sends no request when it is shown again', async () => {
  const requests = await renderCoveredScreen();
  act(() => router.back());
  await settleRequests();
  expect(requests).toHaveLength(1);
});
