import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../device/deviceAdapters';
import { showErrorToast } from '../../feedback/toastStore';
import { downloadFile } from '../requestApi';
import type { ApiInput, ApiPath } from '../types';

interface ShareDownload {
  shareDownload<TPath extends ApiPath<'get'>>(
    path: TPath,
    input: ApiInput<'get', TPath>,
    fileName: string,
  ): void;
  isSharing: boolean;
}

/** Downloads a file route and opens the share sheet. A failure is shown as a toast. */
export function useShareDownload(): ShareDownload {
  const { shareFile } = useDevice();
  const { mutate, isPending } = useMutation({
    mutationFn: (operation: () => Promise<void>) => operation(),
    onError: (error) => showErrorToast(error),
  });
  return {
    shareDownload: (path, input, fileName) =>
      mutate(async () => shareFile({ ...(await downloadFile(path, input)), fileName })),
    isSharing: isPending,
  };
}
