import { MAX_PAGE_SIZE, useAllPages } from '@/common/api/hooks/useAllPages';
import { useApiList, type ApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { usePermissions } from '@/common/session/usePermissions';

/** The waiting list entries and renewal offers that the user may see. It is empty for a teacher. */
export function useSeatHolds(
  filter: { classId?: string; studentId?: string } = {},
): ApiList<Schemas['SeatHold']> {
  const enabled = usePermissions().hasPermission('seatHolds.answer');
  return useAllPages(useApiList('/seat-holds', { query: { ...filter, limit: MAX_PAGE_SIZE } }, { enabled }));
}
