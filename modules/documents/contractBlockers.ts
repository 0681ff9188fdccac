import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';
import { getTagGroup, SECTION_TAG } from './mergeTags';

const blockersSchema = z.object({
  missingFields: z.array(z.string()),
  unknownTags: z.array(z.string()),
  enrolmentId: z.string().nullable(),
  classId: z.string().nullable(),
  payer: z.object({ id: z.string(), kind: z.string() }).nullish(),
});
export type ContractBlockers = z.infer<typeof blockersSchema>;

const enrolmentChoicesSchema = z.array(z.object({ id: z.string(), className: z.string() }));
export type EnrolmentChoices = z.infer<typeof enrolmentChoicesSchema>;

export function readBlockers(error: unknown): ContractBlockers | undefined {
  return hasErrorCode(error, 'missing_fields') ? blockersSchema.safeParse(error.details).data : undefined;
}

export function readEnrolmentChoices(error: unknown): EnrolmentChoices | undefined {
  if (!hasErrorCode(error, 'enrolment_required')) return undefined;
  return enrolmentChoicesSchema.safeParse(error.details.enrolments).data;
}

export function isEnrolmentTag(tag: string): boolean {
  return ['class', 'enrolment', SECTION_TAG].includes(getTagGroup(tag));
}

/** The form that fills a missing field. */
export function getFormHref(
  tag: string,
  student: Pick<Schemas['Person'], 'id' | 'unitId'>,
  { enrolmentId, classId, payer }: ContractBlockers,
): string {
  if (getTagGroup(tag) === 'unit') return `/units/${student.unitId}/edit`;
  if (getTagGroup(tag) === 'payer' && payer?.kind === 'guardian') return `/guardians/${payer.id}/edit`;
  if (getTagGroup(tag) === 'payer' && payer?.kind === 'company') return `/payers/${payer.id}`;
  if (tag === 'student.guardianName') return `/people/${student.id}/add-guardian`;
  if (!isEnrolmentTag(tag)) return `/people/${student.id}/edit`;
  if (!enrolmentId) return `/enrolments/new?studentId=${student.id}`;
  if (tag === SECTION_TAG) return `/invoices/new?studentId=${student.id}&enrolmentId=${enrolmentId}`;
  return `/classes/${classId}/edit`;
}
