import { z } from 'zod';
import { amountSchema, createOptionalTextSchema, dateSchema } from '../../http/schemas.js';

// Meta's rule for the name of a message template.
const templateNameSchema = z
  .string()
  .trim()
  .regex(/^[a-z0-9_]{1,512}$/);

const rateSchema = z.number().min(0).max(100).multipleOf(0.01).nullable();

export const settingsSchema = z
  .object({
    unitId: z.string(),
    reminderDaysBefore: z.number(),
    /** Null selects the default wording in the unit's language. */
    messageTemplate: z.string().nullable(),
    messageTemplateName: z.string(),
    overdueMessageTemplate: z.string().nullable(),
    overdueMessageTemplateName: z.string(),
    /** Past it, leads' messages go to staff. Null is no limit. */
    dailyModelCallLimit: z.number().nullable(),
    autoCollect: z.boolean(),
    defaultDueDay: z.number(),
    /** Charged with each new enrolment, but not on a renewal or a transfer. */
    enrolmentFee: z.string().nullable(),
    lateFeePct: z.number().nullable(),
    /** Charged by the day, at one thirtieth of this rate. */
    monthlyInterestPct: z.number().nullable(),
    /** Receipts and expenses dated up to this day cannot be written. */
    lockedThrough: z.string().nullable(),
    /** Charged on the price of the lessons after a student's last day. */
    cancellationFeePct: z.number().nullable(),
    /** A student who cancels a private lesson with less notice uses its hours. */
    cancellationNoticeHours: z.number(),
    passingGrade: z.number(),
    minimumAttendancePct: z.number(),
    /** An absence reported this long before its lesson earns a make-up. Null: only staff grant one. */
    makeUpNoticeHours: z.number().nullable(),
    /** Counted from the missed lesson. */
    makeUpValidDays: z.number(),
  })
  .meta({ id: 'Settings' });
export type Settings = z.infer<typeof settingsSchema>;

export const updateSettingsSchema = z
  .object({
    reminderDaysBefore: z.int().min(0).max(30),
    messageTemplate: createOptionalTextSchema(1024),
    messageTemplateName: templateNameSchema,
    overdueMessageTemplate: createOptionalTextSchema(1024),
    overdueMessageTemplateName: templateNameSchema,
    dailyModelCallLimit: z.int().min(0).max(100_000).nullable(),
    autoCollect: z.boolean(),
    defaultDueDay: z.int().min(1).max(31),
    enrolmentFee: amountSchema.nullable(),
    lockedThrough: dateSchema.nullable(),
    lateFeePct: rateSchema,
    monthlyInterestPct: rateSchema,
    cancellationFeePct: rateSchema,
    cancellationNoticeHours: z.int().min(0).max(336),
    passingGrade: z.number().min(0).max(10).multipleOf(0.01),
    minimumAttendancePct: z.number().min(0).max(100).multipleOf(0.1),
    makeUpNoticeHours: z.int().min(0).max(720).nullable(),
    makeUpValidDays: z.int().min(1).max(365),
  })
  .partial();
export type UpdateSettingsInput = z.infer<typeof updateSettingsSchema>;

/** Whether each integration is configured on this server. */
export const integrationsSchema = z
  .object({
    mail: z.boolean(),
    whatsApp: z.boolean(),
    /** The unit has its own WhatsApp number, without which it can neither send nor receive. */
    whatsAppNumber: z.boolean(),
    languageModel: z.boolean(),
    payments: z.boolean(),
  })
  .meta({ id: 'Integrations' });
export type Integrations = z.infer<typeof integrationsSchema>;
