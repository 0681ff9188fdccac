import { z } from 'zod';
import { allowBlank, requireDate, requireNumber, requireText } from '@/common/forms/validation';

export const assessmentFormSchema = z.object({
  title: requireText(120),
  weight: requireNumber({ min: 0.01, max: 1000, maxDecimals: 2 }),
  date: requireDate(),
});
export type AssessmentInput = z.output<typeof assessmentFormSchema>;

/** Typed text to a score, or to null for a blank. */
export const scoreTextSchema = allowBlank(requireNumber({ min: 0, max: 10, maxDecimals: 2 }));
