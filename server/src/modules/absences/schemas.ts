import { z } from 'zod';

export const absenceReasonSchema = z
  .enum(['sick', 'travel', 'school', 'other'])
  .meta({ id: 'AbsenceReason' });
export type AbsenceReason = z.infer<typeof absenceReasonSchema>;

export const reportedAbsenceSchema = z
  .object({ reason: z.union([absenceReasonSchema, z.null()]), reportedAt: z.string() })
  .meta({ id: 'ReportedAbsence' });
export type ReportedAbsence = z.infer<typeof reportedAbsenceSchema>;

export interface AbsenceKey {
  lessonId: string;
  studentId: string;
}
