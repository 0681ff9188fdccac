import { MAX_PAGE_SIZE, useAllPages } from '@/common/api/hooks/useAllPages';
import { useApiList, type ApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';

/** Every enrolment of a class or of a student, ended ones included. */
export function useEnrolments(
  filter: { classId: string } | { studentId: string },
): ApiList<Schemas['Enrolment']> {
  return useAllPages(useApiList('/enrolments', { query: { ...filter, limit: MAX_PAGE_SIZE } }));
}
