import type { Schemas } from '@/common/api/types';
import { MAX_PAGE_SIZE, useAllPages } from '@/common/api/useAllPages';
import { useApiList, type ApiList } from '@/common/api/useApiList';

/** Every enrolment of a class or of a student, ended ones included. */
export function useEnrolments(
  filter: { classId: string } | { studentId: string },
): ApiList<Schemas['Enrolment']> {
  return useAllPages(useApiList('/enrolments', { query: { ...filter, limit: MAX_PAGE_SIZE } }));
}
