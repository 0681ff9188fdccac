import { skipToken, useQuery } from '@tanstack/react-query';
import { useCacheScope } from '@/common/api/hooks/useApiQuery';
import { downloadFile } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';

const UNUSED_PHOTO_LIFETIME_MS = 60_000;

async function downloadPhotoUri(id: string): Promise<string> {
  const { content, mimeType } = await downloadFile('/people/{id}/photo', { path: { id } });
  return `data:${mimeType};base64,${btoa(Array.from(content, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** The photo as a data URI, held only in memory. The content of a `photoKey` never changes. */
export function usePhotoUri({ id, photoKey }: Schemas['Person']): string | undefined {
  return useQuery({
    queryKey: ['/people/{id}/photo', { id, photoKey }, useCacheScope()],
    queryFn: photoKey ? () => downloadPhotoUri(id) : skipToken,
    staleTime: 'static',
    gcTime: UNUSED_PHOTO_LIFETIME_MS,
    meta: { isTransient: true },
  }).data;
}
