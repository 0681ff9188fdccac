import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendAuthorized } from '@/common/api/authorization';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { useDevice } from '@/common/device/deviceAdapters';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { getServerUrl } from '@/common/server/serverStore';
import { useSession } from '@/common/session/useSession';

/** Downloads the ZIP file straight to disk, because it can exceed the app's memory, and opens the share sheet. */
export function useShareArchive(): UseMutationResult<void, Error, Schemas['DataExport']> {
  const { shareRemoteFile } = useDevice();
  const { unit } = useSession();
  const { getToday } = useFormatter();
  return useMutation({
    async mutationFn({ id }) {
      // The platform's download reports no error code, so this request renews an expired access token first.
      await requestApi('get', '/data-exports/latest', {});
      const url = `${getServerUrl()}/data-exports/${id}/file`;
      const fileName = `${unit.name} ${getToday()}.zip`;
      await sendAuthorized((headers) =>
        shareRemoteFile({ url, headers, fileName, mimeType: 'application/zip' }),
      );
    },
    onError: (error) => showErrorToast(error),
  });
}
