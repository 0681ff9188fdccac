import { z } from 'zod';

const targetSchema = z.number().min(0).max(100).multipleOf(0.1).nullable();

/** Percentages. `overduePct` is a maximum and the others are minimums. */
export const targetsSchema = z
  .object({
    renewalPct: targetSchema,
    seatsPct: targetSchema,
    overduePct: targetSchema,
    conversionPct: targetSchema,
  })
  .meta({ id: 'ScorecardTargets' });
export type Targets = z.infer<typeof targetsSchema>;

export const unitTargetsSchema = z.object({
  own: targetsSchema,
  /** The franchisor's, which apply where `own` has null. */
  inherited: targetsSchema,
});
export type UnitTargets = z.infer<typeof unitTargetsSchema>;
