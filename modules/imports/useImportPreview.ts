import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { createQueryOptions, useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { ApiInput, Schemas } from '@/common/api/types';
import { showErrorToast } from '@/common/feedback/toastStore';

export type ImportUpdate = ApiInput<'patch', '/imports/{id}'>['body'];

interface ImportPreviewState {
  previewQuery: UseQueryResult<Schemas['ImportPreview']>;
  updateImport(update: ImportUpdate): void;
  isUpdating: boolean;
}

export function useImportPreview(id: string): ImportPreviewState {
  const queryClient = useQueryClient();
  const input = { path: { id } };
  const { mutate, isPending } = useApiMutation('patch', '/imports/{id}', {
    onSuccess: (preview) =>
      queryClient.setQueryData(createQueryOptions('/imports/{id}', input).queryKey, preview),
    onError: showErrorToast,
  });
  return {
    previewQuery: useApiQuery('/imports/{id}', input),
    updateImport: (body) => mutate({ ...input, body }),
    isUpdating: isPending,
  };
}
