import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import { idSchema, monthSchema } from '../../../http/schemas.js';
import { leavingReasonSchema } from '../../enrolments/index.js';

export const metricNameSchema = z
  .enum(['renewal', 'left', 'seats', 'overdue', 'conversion', 'uninvoiced'])
  .meta({ id: 'ScorecardMetricName' });
export type MetricName = z.infer<typeof metricNameSchema>;

const rateSchema = z
  .object({
    count: z.number(),
    total: z.number(),
    /** Null when `total` is 0. */
    pct: z.number().nullable(),
    targetPct: z.number().nullable(),
    missesTarget: z.boolean(),
  })
  .meta({ id: 'ScorecardRate' });
export type Rate = z.infer<typeof rateSchema>;

const reasonSchema = z.union([leavingReasonSchema, z.null()]);

const metricsSchema = z
  .object({
    renewal: rateSchema,
    seats: rateSchema,
    overdue: rateSchema,
    conversion: rateSchema,
    leftCount: z.number(),
    /** From the most frequent. */
    leavingReasons: z.array(z.object({ reason: reasonSchema, count: z.number() })),
    uninvoicedCount: z.number(),
  })
  .meta({ id: 'ScorecardMetrics' });
export type Metrics = z.infer<typeof metricsSchema>;

export const monthQuerySchema = z.object({ month: monthSchema });

export const networkScorecardSchema = z
  .object({
    month: z.string(),
    /** The units' counts pooled, against the franchisor's targets. */
    metrics: metricsSchema,
    units: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        currency: z.string(),
        creditBalance: z.string(),
        metrics: metricsSchema,
      }),
    ),
  })
  .meta({ id: 'NetworkScorecard' });
export type NetworkScorecard = z.infer<typeof networkScorecardSchema>;

export const unitScorecardSchema = z
  .object({
    unitName: z.string(),
    canSetTargets: z.boolean(),
    metrics: metricsSchema,
    /** Six months, from the oldest to the requested one. */
    history: z.array(z.object({ month: z.string(), metrics: metricsSchema })),
  })
  .meta({ id: 'UnitScorecard' });
export type UnitScorecard = z.infer<typeof unitScorecardSchema>;

export const unitQuerySchema = monthQuerySchema.extend({ unitId: idSchema.optional() });

export const recordQuerySchema = unitQuerySchema.extend({
  ...pageQuerySchema.shape,
  metric: metricNameSchema,
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;

const recordSchema = z
  .object({
    /** Unique in the list. */
    key: z.string(),
    entity: z.enum(['person', 'class', 'lead']),
    entityId: z.string(),
    name: z.string(),
    className: z.string().nullable(),
    /** What the record adds to the metric's `count` and `total`. */
    count: z.number(),
    total: z.number(),
    date: z.string().nullable(),
    reason: reasonSchema,
  })
  .meta({ id: 'ScorecardRecord' });
export type ScorecardRecord = z.infer<typeof recordSchema>;
export const recordPageSchema = createPageSchema(recordSchema);

export const marginQuerySchema = unitQuerySchema.extend(pageQuerySchema.shape);
export type MarginQuery = z.infer<typeof marginQuerySchema>;

const marginAmountsSchema = z.object({
  tuitionAmount: z.string(),
  payAmount: z.string(),
  margin: z.string(),
});

export const marginPageSchema = createPageSchema(
  marginAmountsSchema
    .extend({
      classId: z.string(),
      className: z.string(),
      /** Lessons given by a teacher who has no pay rate. They add nothing to `payAmount`. */
      unratedLessonCount: z.number(),
    })
    .meta({ id: 'ClassMargin' }),
).extend({ currency: z.string(), totals: marginAmountsSchema });
export type MarginPage = z.infer<typeof marginPageSchema>;
