import { createQueryOptions } from '../api/hooks/useApiQuery';
import { queryClient } from '../api/queryClient';

/** A teacher needs the rosters offline. They are replaced whenever the app returns to the foreground. */
const RETAINED_PATH = '/teacher-schedule';

/**
 * Drops the user's cached data when a record was deleted, merged or anonymized since the last call, so that
 * a phone that missed the event does not keep the name. Mounted screens refetch, and keep their input.
 */
export async function purgeErasedRecords(userId: string): Promise<void> {
  const { queryKey, queryFn: fetchLastErasure } = createQueryOptions('/last-erasure', {});
  const { id: erasureId } = await fetchLastErasure();
  if (erasureId === null || erasureId === queryClient.getQueryData(queryKey)) return;

  const cache = queryClient.getQueryCache();
  for (const query of cache.getAll()) {
    const [path, , scope] = query.queryKey;
    if (!String(scope).startsWith(`${userId}:`) || query.state.data === undefined) continue;
    if (query.getObserversCount() > 0) query.fetch().catch(() => undefined);
    else if (path !== RETAINED_PATH) cache.remove(query);
  }
  queryClient.setQueryData(queryKey, erasureId);
}
