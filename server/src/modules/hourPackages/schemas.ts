import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  booleanQuerySchema,
  dateSchema,
  expectedAmountSchema,
  idSchema,
} from '../../http/schemas.js';
import { createClassSchema } from '../classes/index.js';
import { invoiceStatusSchema } from '../finance/index.js';

const MAX_PACKAGE_MINUTES = 200 * 60;

/** `finished` has no hours left. `voided` was sold by mistake. */
const packageStatusSchema = z
  .enum(['active', 'expired', 'finished', 'voided'])
  .meta({ id: 'HourPackageStatus' });

export const packageSummarySchema = z
  .object({
    /** Also the id of the class that the package owns. */
    id: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    teacherId: z.string(),
    teacherName: z.string(),
    status: packageStatusSchema,
    /** The sum of the used, booked, free and settled minutes. */
    minutes: z.number(),
    usedMinutes: z.number(),
    bookedMinutes: z.number(),
    freeMinutes: z.number(),
    settledMinutes: z.number(),
    /** The booked and the free minutes. */
    remainingMinutes: z.number(),
    expiresOn: z.string().nullable(),
  })
  .meta({ id: 'HourPackageSummary' });
export type PackageSummary = z.infer<typeof packageSummarySchema>;

export const packageSchema = z
  .object({
    ...packageSummarySchema.shape,
    currency: z.string(),
    /** Null for a teacher, and for a family that may not see the invoice. */
    price: z.string().nullable(),
    /** The latest invoice. Null for a free package, and for a caller who may not see it. */
    invoice: z
      .object({ id: z.string(), number: z.number(), status: invoiceStatusSchema, payerName: z.string() })
      .nullable(),
    cancellationNoticeHours: z.number(),
    meetingUrl: z.string().nullable(),
    /** The length and the room of the latest lesson, as defaults for the next one. */
    lastLessonMinutes: z.number().nullable(),
    lastLessonRoom: z.string().nullable(),
    /** What the caller may do to the package now. */
    allowedActions: z.array(
      z
        .enum(['book', 'request', 'edit', 'renew', 'settle', 'undo_settlement', 'void'])
        .meta({ id: 'HourPackageAction' }),
    ),
  })
  .meta({ id: 'HourPackage' });
export type HourPackage = z.infer<typeof packageSchema>;

export const packageQuerySchema = pageQuerySchema.extend({
  studentId: idSchema.optional(),
  teacherId: idSchema.optional(),
  /** True lists only the packages with hours left. */
  hasHoursLeft: booleanQuerySchema.optional(),
  /** True lists only the unexpired packages of current students that have free hours. */
  isBookable: booleanQuerySchema.optional(),
});
export type PackageQuery = z.infer<typeof packageQuerySchema>;

export const createPackageSchema = z.object({
  studentId: idSchema,
  teacherId: idSchema,
  minutes: z.int().min(5).max(MAX_PACKAGE_MINUTES),
  /** Zero issues no invoice. */
  price: amountSchema,
  /** Defaults to the student's default payer. */
  payerId: idSchema.optional(),
  expiresOn: dateSchema.nullish(),
  installmentCount: z.int().min(1).max(60).optional(),
  firstDueDate: dateSchema.optional(),
});
export type CreatePackageInput = z.infer<typeof createPackageSchema>;

export const updatePackageSchema = createPackageSchema
  .pick({ teacherId: true, expiresOn: true })
  .extend({ meetingUrl: createClassSchema.shape.meetingUrl })
  .partial();
export type UpdatePackageInput = z.infer<typeof updatePackageSchema>;

export const saleDefaultsQuerySchema = z.object({
  minutes: z.coerce.number().pipe(createPackageSchema.shape.minutes),
});

export const saleDefaultsSchema = z
  .object({
    studentName: z.string(),
    /** The teacher of the student's latest package, else of their latest class. */
    teacher: z.object({ id: z.string(), fullName: z.string() }).nullable(),
    /** For `minutes`, at the hourly price of the student's latest package, else of the unit's. */
    price: z.string().nullable(),
  })
  .meta({ id: 'HourPackageDefaults' });
export type SaleDefaults = z.infer<typeof saleDefaultsSchema>;

export const settlePackageSchema = z.object({
  /** The preview's `reducedAmount`. */
  expectedAmount: expectedAmountSchema,
});

export const packageEffectSchema = z
  .object({
    currency: z.string(),
    /** The minutes that the student gives up. */
    minutes: z.number(),
    cancelledLessonCount: z.number(),
    /** Taken off what the package charges. */
    reducedAmount: z.string(),
    /** The part of `reducedAmount` that was already paid, and becomes the payer's credit. */
    creditAmount: z.string(),
    /** What remains to pay for the package. */
    unpaidAmount: z.string(),
  })
  .meta({ id: 'HourPackageEffect' });
export type PackageEffect = z.infer<typeof packageEffectSchema>;
