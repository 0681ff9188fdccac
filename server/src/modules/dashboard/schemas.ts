import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { activitySchema } from '../activity/index.js';
import { lessonSchema } from '../classes/index.js';
import { invoiceStatusSchema, payerKindSchema } from '../finance/index.js';
import { leadStageSchema } from '../leads/index.js';
import { personKindSchema } from '../people/index.js';
import { taskSchema } from '../tasks/index.js';

const unitShape = { id: z.string(), unitId: z.string(), unitName: z.string() };

export const pendingRequestSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...unitShape,
      kind: z.literal('payment'),
      date: z.string(),
      installmentId: z.string(),
      /** The transfer's other installments that are still outstanding. */
      additionalInstallmentIds: z.array(z.string()),
      invoiceId: z.string(),
      payerName: z.string(),
      studentName: z.string(),
      amount: z.string(),
      currency: z.string(),
    }),
    z.object({
      ...unitShape,
      kind: z.literal('order'),
      date: z.string(),
      number: z.number(),
      status: z.enum(['submitted', 'grouped', 'priced', 'confirmed']),
      isShortfallReported: z.boolean(),
      /** The copies that have not arrived. */
      bookCount: z.number(),
    }),
    z.object({
      ...unitShape,
      kind: z.literal('withdrawal'),
      date: z.string(),
      studentId: z.string(),
      studentName: z.string(),
      title: z.string(),
      /** The amount that the withdrawal would invoice. Null when it would raise no invoice. */
      issueCharge: z.string().nullable(),
      currency: z.string(),
    }),
  ])
  .meta({ id: 'PendingRequest' });
export type PendingRequest = z.infer<typeof pendingRequestSchema>;

const currencyMetricsSchema = z
  .object({
    currency: z.string(),
    revenue: z.string(),
    /** The change against the same days of the previous month. Null when those had no revenue. */
    revenueChangePct: z.number().nullable(),
    /** The month's running total at the end of each day so far. */
    revenueTrend: z.array(z.string()),
    overdueAmount: z.string(),
    overdueStudentCount: z.number(),
  })
  .meta({ id: 'CurrencyFigures' });
export type CurrencyMetrics = z.infer<typeof currencyMetricsSchema>;

const unitMetricsSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    currency: z.string(),
    revenue: z.string(),
    overdueAmount: z.string(),
    /** The share of active students with an overdue installment. */
    overduePct: z.number().nullable(),
    activeStudentCount: z.number(),
    attendancePct: z.number().nullable(),
  })
  .meta({ id: 'UnitFigures' });

const officeWorkSchema = z.object({
  pendingRequests: z.array(pendingRequestSchema),
  pendingRequestCount: z.number(),
  tasks: z.array(taskSchema),
  hasMoreTasks: z.boolean(),
  activities: z.array(activitySchema),
});
export type OfficeWork = z.infer<typeof officeWorkSchema>;

export const frontDeskSchema = z
  .object({ lessons: z.array(lessonSchema), ...officeWorkSchema.shape })
  .meta({ id: 'FrontDesk' });
export type FrontDesk = z.infer<typeof frontDeskSchema>;

export const dashboardSchema = z
  .object({
    today: z.string(),
    currencies: z.array(currencyMetricsSchema),
    activeStudentCount: z.number(),
    newStudentCount: z.number(),
    attendancePct: z.number().nullable(),
    units: z.array(unitMetricsSchema),
    /** Null once the school has an enrolment or an invoice. */
    firstSteps: z
      .object({
        hasTeacher: z.boolean(),
        hasStudent: z.boolean(),
        hasClass: z.boolean(),
        hasAutoCollect: z.boolean(),
        hasTransferDetails: z.boolean(),
        hasAdmin: z.boolean(),
        hasCatalogueItem: z.boolean(),
      })
      .nullable(),
    ...officeWorkSchema.shape,
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;

export const searchQuerySchema = z.object({ search: createTextSchema(100) });

export const searchResultsSchema = z
  .object({
    people: z.array(
      z.object({
        ...unitShape,
        fullName: z.string(),
        kind: personKindSchema,
        isArchived: z.boolean(),
      }),
    ),
    classes: z.array(z.object({ ...unitShape, name: z.string(), teacherName: z.string() })),
    payers: z.array(z.object({ ...unitShape, name: z.string(), kind: payerKindSchema })),
    invoices: z.array(
      z.object({
        ...unitShape,
        number: z.number(),
        studentName: z.string(),
        total: z.string(),
        currency: z.string(),
        status: invoiceStatusSchema,
        renegotiatedToInvoiceId: z.string().nullable(),
      }),
    ),
    leads: z.array(
      z.object({
        ...unitShape,
        name: z.string(),
        stage: leadStageSchema,
      }),
    ),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.infer<typeof searchResultsSchema>;
