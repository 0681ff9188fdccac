import type { Schemas } from '@/common/api/types';

/** The classes in which a student loses the seat on being archived or given the status `left`. */
export function listSeatClassNames(enrolments: Schemas['Enrolment'][]): string[] {
  return enrolments
    .filter(({ status, hasClassEnded }) => status === 'active' && !hasClassEnded)
    .map((enrolment) => enrolment.className);
}
