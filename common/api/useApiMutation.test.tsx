import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { failNetwork, installFakeApi } from '@/test/fakeApi';
import { queryClient } from './queryClient';
import { useApiMutation } from './useApiMutation';

const input = { body: { kind: 'student', fullName: 'Ana' } };

async function submitTwice(answer) {
  const requests = installFakeApi({ 'POST /people': answer });
  const { result } = renderHook(() => useApiMutation('post', '/people'), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await act(() => result.current.mutateAsync(input).catch(() => undefined));
  await act(() => result.current.mutateAsync(input).catch(() => undefined));
  return requests.map((request) => request.headers['idempotency-key']);
}

test('a retry after a failure reuses the idempotency key', async () => {
  const [firstKey, secondKey] = await submitTwice(failNetwork);
  expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
});

test('a submission after a success gets a new idempotency key', async () => {
  const [firstKey, secondKey] = await submitTwice({ id: '1' });
  expect(secondKey).not.toBe(firstKey);
});
