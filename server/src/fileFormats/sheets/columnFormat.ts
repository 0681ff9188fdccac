import { z } from 'zod';

export const dayOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DayOrder = z.infer<typeof dayOrderSchema>;

export const decimalSeparatorSchema = z.enum(['comma', 'point']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

const formatSchema = z
  .enum([...dayOrderSchema.options, ...decimalSeparatorSchema.options])
  .meta({ id: 'ColumnFormat' });
export type ColumnFormat = z.infer<typeof formatSchema>;

/** An ambiguous value, with what it means under each format. */
export const formatQuestionSchema = z.object({
  example: z.string(),
  answer: z.union([formatSchema, z.null()]),
  choices: z.array(z.object({ format: formatSchema, value: z.string().nullable() })),
});
export type FormatQuestion = z.infer<typeof formatQuestionSchema>;
