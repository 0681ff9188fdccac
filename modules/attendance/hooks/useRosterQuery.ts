import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import type { QueryState } from '@/common/feedback/QueryView';

/** The lesson's roster. Until it has loaded, and offline, the copy in the teacher's schedule is used if newer. */
export function useRosterQuery(lessonId: string): QueryState<Schemas['Roster']> {
  const rosterQuery = useApiQuery('/lessons/{id}/attendance', { path: { id: lessonId } });
  const scheduleQuery = useApiQuery('/teacher-schedule', {}, { enabled: false });
  const prefetchedRoster = scheduleQuery.data?.rosters.find((roster) => roster.id === lessonId);
  const isPrefetchNewer = prefetchedRoster && scheduleQuery.dataUpdatedAt > rosterQuery.dataUpdatedAt;
  return isPrefetchNewer ? { ...rosterQuery, data: prefetchedRoster } : rosterQuery;
}
