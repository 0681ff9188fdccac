import { act, waitFor } from '@testing-library/react-native';
import { createQueryOptions, useApiQuery } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { installFakeApi } from '@/test/fakeApi';
import { renderAppHook } from '@/test/renderScreen';
import { startTestSession } from '@/test/testSession';
import { useLostAccessPurge } from './usePortalAccess';

const bruno = { id: '1', hasFinanceAccess: true };
const clara = { id: '2', hasFinanceAccess: true };
const invoice = { id: '9', studentId: bruno.id };

test.each([
  ['loses the student', [clara], undefined],
  ['stops paying for the student', [{ ...bruno, hasFinanceAccess: false }], undefined],
  ['gains a student', [bruno, clara], invoice],
])('when a guardian %s (%j), the cached invoice is %j', async (_label, students, expectedData) => {
  startTestSession({ role: 'guardian' });
  const invoiceKey = createQueryOptions('/invoices/{id}', { path: { id: invoice.id } }).queryKey;
  queryClient.setQueryData(invoiceKey, invoice);
  queryClient.setQueryData(createQueryOptions('/portal', {}).queryKey, { students: [bruno] });
  installFakeApi({ 'GET /portal': { students } });
  const { result } = renderAppHook(() => {
    useLostAccessPurge();
    return useApiQuery('/portal', {}).data;
  });

  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(result.current).toEqual({ students }));

  expect(queryClient.getQueryData(invoiceKey)).toEqual(expectedData);
});
