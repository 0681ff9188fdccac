import { skipToken, useQuery } from '@tanstack/react-query';
import { useCacheScope } from '@/common/api/hooks/useApiQuery';
import { downloadDataUri } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';

const UNUSED_PHOTO_LIFETIME_MS = 60_000;

/** The photo as a data URI, held only in memory. The content of a `photoKey` never changes. */
export function usePhotoUri({ id, photoKey }: Schemas['Person']): string | undefined {
  return useQuery({
    queryKey: ['/people/{id}/photo', { id, photoKey }, useCacheScope()],
    queryFn: photoKey ? () => downloadDataUri('/people/{id}/photo', { path: { id } }) : skipToken,
    staleTime: 'static',
    gcTime: UNUSED_PHOTO_LIFETIME_MS,
    meta: { isTransient: true },
  }).data;
}
