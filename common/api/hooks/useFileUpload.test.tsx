import { act, waitFor } from '@testing-library/react-native';
import { renderAppHook } from '@/test/renderScreen';
import { ApiError } from '../ApiError';
import { uploadFile } from '../uploadFile';
import { useFileUpload } from './useFileUpload';

jest.mock('../uploadFile');

test('an upload whose response is lost is repeated under its idempotency key', async () => {
  uploadFile.mockRejectedValueOnce(new ApiError('network', 'unreachable')).mockResolvedValue({ id: '1' });
  const onSuccess = jest.fn();
  const { result } = renderAppHook(() => useFileUpload('/templates', { mimeTypes: [], onSuccess }), {
    pickFile: async () => ({ name: 'Contract.docx' }),
  });
  await act(async () => result.current.start());
  await waitFor(() => expect(onSuccess).toHaveBeenCalled());
  const [firstKey, secondKey] = uploadFile.mock.calls.map(([, upload]) => upload.idempotencyKey);
  expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
});
