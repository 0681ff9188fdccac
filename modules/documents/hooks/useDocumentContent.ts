import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCacheScope } from '@/common/api/hooks/useApiQuery';
import { downloadFile, downloadText, requestApi } from '@/common/api/requestApi';
import type { ApiInput, ApiOutput } from '@/common/api/types';
import { useDevice } from '@/common/device/deviceAdapters';
import { showErrorToast } from '@/common/feedback/toastStore';
import { HTML_MIME_TYPE } from '../mimeTypes';

const RENDER_TIMEOUT_MS = 60_000;

/** Each download takes a new signed link, so none is used after it expires. */
async function requestSignedInput(
  id: string,
  form: 'file' | 'view',
): Promise<ApiInput<'get', '/documents/{id}/file'>> {
  const link = await requestApi('get', '/documents/{id}/link', { path: { id } });
  const token = new URL(form === 'file' ? link.url : link.viewUrl).searchParams.get('token') ?? '';
  return { path: { id }, query: { token } };
}

/** A document as HTML. It never changes, and it is held in memory only while it is shown. */
export function useDocumentPage(id: string): UseQueryResult<{ html: string }> {
  return useQuery({
    queryKey: ['/documents/{id}/view', id, useCacheScope()],
    queryFn: async () => ({
      html: await downloadText('/documents/{id}/view', await requestSignedInput(id, 'view')),
    }),
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
}

type PdfPages = ApiOutput<'get', '/documents/{id}/pages'>;

/** A PDF's pages as images. The server renders each batch when it is requested. */
export function usePdfPages(id: string): UseInfiniteQueryResult<InfiniteData<PdfPages>> {
  return useInfiniteQuery({
    queryKey: ['/documents/{id}/pages', id, useCacheScope()],
    queryFn: ({ pageParam: from }) =>
      requestApi(
        'get',
        '/documents/{id}/pages',
        { path: { id }, query: { from } },
        { timeoutMs: RENDER_TIMEOUT_MS },
      ),
    initialPageParam: 1,
    getNextPageParam: ({ pages, pageCount }, _batches, from) => {
      const nextNumber = from + pages.length;
      return nextNumber <= pageCount ? nextNumber : null;
    },
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Shares the document with the given id. An HTML document is shared as a PDF. */
export function useShareDocument(): UseMutationResult<void, Error, string> {
  const { shareFile, shareHtmlAsPdf } = useDevice();
  return useMutation({
    mutationFn: async (id: string) => {
      const { fileName, contentType } = await requestApi('get', '/documents/{id}', { path: { id } });
      const input = await requestSignedInput(id, 'file');
      if (contentType !== HTML_MIME_TYPE) {
        return shareFile({ ...(await downloadFile('/documents/{id}/file', input)), fileName });
      }
      return shareHtmlAsPdf(
        await downloadText('/documents/{id}/file', input),
        fileName.replace(/html$/, 'pdf'),
      );
    },
    onError: (error) => showErrorToast(error),
  });
}
