import { z } from 'zod';

const riskReasonSchema = z
  .object({
    type: z.enum(['absence_streak', 'low_attendance', 'low_grade', 'overdue']),
    /** By `type`: the absence count, the attendance percentage, the final grade, or the days overdue. */
    value: z.number(),
    /** Null for `overdue`. */
    className: z.string().nullable(),
  })
  .meta({ id: 'RiskReason' });
export type RiskReason = z.infer<typeof riskReasonSchema>;

export const atRiskStudentSchema = z
  .object({
    studentId: z.string(),
    fullName: z.string(),
    unitId: z.string(),
    unitName: z.string(),
    guardianName: z.string().nullable(),
    /** The guardian's phone, or the student's when there is no guardian. Null after an opt-out. */
    whatsappPhone: z.string().nullable(),
    openTaskId: z.string().nullable(),
    reasons: z.array(riskReasonSchema),
  })
  .meta({ id: 'AtRiskStudent' });
export type AtRiskStudent = z.infer<typeof atRiskStudentSchema>;
