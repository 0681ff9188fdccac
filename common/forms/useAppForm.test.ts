import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../feedback/getErrorMessage';
import { useToastStore } from '../feedback/toastStore';
import { useAppForm } from './useAppForm';

const timeoutError = new ApiError('timeout', '/people exceeded 15000 ms');

function renderForm(onSubmit) {
  return renderHook(() =>
    useAppForm({ schema: z.object({ name: z.string() }), defaultValues: { name: 'Ana' }, onSubmit }),
  );
}

test('a failed submission is shown in the form', async () => {
  const { result } = renderForm(() => Promise.reject(timeoutError));
  await act(() => result.current.submit());
  expect(result.current.errorMessage).toBe(getErrorMessage(timeoutError));
});

test('a submission that fails after the form has closed is shown as a toast', async () => {
  const { result, unmount } = renderForm(() => Promise.reject(timeoutError));
  let submission;
  act(() => {
    submission = result.current.submit();
  });
  unmount();
  await submission;
  expect(useToastStore.getState().toast).toEqual({ message: getErrorMessage(timeoutError), tone: 'error' });
});

test('a double tap submits once', async () => {
  const onSubmit = jest.fn(async () => undefined);
  const { result } = renderForm(onSubmit);
  await act(() => Promise.all([result.current.submit(), result.current.submit()]));
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('changes omits a field that was refetched while the form was open', async () => {
  const onSubmit = jest.fn(async () => undefined);
  const schema = z.object({ name: z.string(), notes: z.string() });
  const { result, rerender } = renderHook(
    (defaultValues) => useAppForm({ schema, defaultValues, onSubmit }),
    {
      initialProps: { name: 'Ana', notes: '' },
    },
  );
  rerender({ name: 'Ana', notes: 'Allergic' });
  act(() => result.current.setValue('name', 'Bia'));
  await act(() => result.current.submit());
  expect(onSubmit).toHaveBeenCalledWith(expect.anything(), { name: 'Bia' });
});

test('changes includes a field that was reverted after a lost response', async () => {
  const onSubmit = jest.fn(() => Promise.reject(timeoutError));
  const { result } = renderForm(onSubmit);
  for (const name of ['Bia', 'Ana']) {
    await act(async () => result.current.setValue('name', name));
    await act(() => result.current.submit());
  }
  expect(onSubmit).toHaveBeenLastCalledWith(expect.anything(), { name: 'Ana' });
});
