import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { noticeStatusSchema, paymentNoticeSchema } from '../checkout/index.js';
import { holidaySchema, lessonSchema } from '../classes/index.js';
import { studentScoreSchema } from '../grades/index.js';
import { homeworkSummarySchema } from '../homework/index.js';
import { notificationSchema } from '../notifications/index.js';

export const portalSchema = z
  .object({
    /** The student, or a guardian's children. `hasFinanceAccess` is false for a guardian who does not pay. */
    students: z.array(z.object({ id: z.string(), fullName: z.string(), hasFinanceAccess: z.boolean() })),
    /** False for a guardian who pays for no student and has no invoice of their own. */
    hasFinanceAccess: z.boolean(),
    schoolPhone: z.string().nullable(),
  })
  .meta({ id: 'Portal' });

const balanceDueSchema = z
  .object({
    payerId: z.string(),
    studentNames: z.array(z.string()),
    /** For each student, everything overdue with its late fees, or else everything due on the next due date. */
    amount: z.string(),
    isOverdue: z.boolean(),
    /** The overdue part of `amount`. */
    overdueAmount: z.string(),
    /** The oldest installment of `amount`, which the three fields below describe. */
    installmentId: z.string(),
    installmentNumber: z.number(),
    installmentCount: z.number(),
    dueDate: z.string(),
    additionalInstallmentIds: z.array(z.string()),
    noticeStatus: noticeStatusSchema,
  })
  .meta({ id: 'BalanceDue' });
export type BalanceDue = z.infer<typeof balanceDueSchema>;

export const portalBalanceSchema = z
  .object({
    /** The caller's own payer account. Null when someone else has always paid. */
    account: z.union([z.object({ id: z.string(), creditAmount: z.string() }), z.null()]),
    /** One for each payer of the installments that the caller can pay, across students. */
    balancesDue: z.array(balanceDueSchema),
    /** The open notices, and the declined ones whose installments are still owed. */
    notices: z.array(paymentNoticeSchema),
  })
  .meta({ id: 'PortalBalance' });
export type PortalBalance = z.infer<typeof portalBalanceSchema>;

export const studentHomeSchema = z
  .object({
    classNames: z.array(z.string()),
    nextLesson: z.union([lessonSchema, z.null()]),
    /** The coming lessons besides `nextLesson`, cancelled ones included. */
    otherLessons: z.array(lessonSchema),
    balanceDue: z.union([balanceDueSchema, z.null()]),
    attendancePct: z.number().nullable(),
    averageGrade: z.number().nullable(),
    latestScores: z.array(studentScoreSchema),
  })
  .meta({ id: 'StudentHome' });
export type StudentHome = z.infer<typeof studentHomeSchema>;

export const familyLessonSchema = z
  .object({
    ...lessonSchema.shape,
    /** The caller's students who attend it. */
    studentIds: z.array(z.string()),
    /** The holiday that cancelled it. */
    holidayName: z.string().nullable(),
    /** True when one of those students attends it as a make-up. */
    isMakeUp: z.boolean(),
    /** Those students who have a reported absence from it. */
    absentStudentIds: z.array(z.string()),
  })
  .meta({ id: 'FamilyLesson' });
export type FamilyLesson = z.infer<typeof familyLessonSchema>;

export const familyLessonQuerySchema = pageQuerySchema.extend({
  /** Only this lesson, which may be a past one. */
  lessonId: idSchema.optional(),
  studentId: idSchema.optional(),
  /** `upcoming`, the default, starts today. `past` runs backwards from yesterday. */
  period: z.enum(['upcoming', 'past']).optional(),
});
export type FamilyLessonQuery = z.infer<typeof familyLessonQuerySchema>;

export const familyHolidaysSchema = z.object({
  /** The holidays of the next 12 months, in no order. */
  items: z.array(holidaySchema.omit({ cancelledLessonCount: true }).meta({ id: 'FamilyHoliday' })),
});
export type FamilyHolidays = z.infer<typeof familyHolidaysSchema>;

export const familyHomeSchema = z
  .object({
    /** The notifications of changes to lessons that are still ahead. */
    changes: z.array(notificationSchema),
    nextLesson: z.union([familyLessonSchema, z.null()]),
    /** The coming lessons besides `nextLesson`, cancelled ones included. */
    otherLessons: z.array(familyLessonSchema),
    /** Due from today on, earliest first. */
    homework: z.array(homeworkSummarySchema),
    /** One for each active enrolment. */
    classes: z.array(
      z.object({
        studentId: z.string(),
        classId: z.string(),
        className: z.string(),
        attendancePct: z.number().nullable(),
        grade: z.number().nullable(),
      }),
    ),
    latestScores: z.array(
      z.object({
        studentId: z.string(),
        assessmentId: z.string(),
        title: z.string(),
        date: z.string(),
        className: z.string(),
        score: z.number(),
      }),
    ),
    /** Those that neither `changes` nor `latestScores` show. */
    latestNotifications: z.array(notificationSchema),
  })
  .meta({ id: 'FamilyHome' });
export type FamilyHome = z.infer<typeof familyHomeSchema>;
