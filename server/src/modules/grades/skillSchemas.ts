import { z } from 'zod';

/** In ascending order. */
export const cefrLevelSchema = z.enum(['A1', 'A2', 'B1', 'B2', 'C1', 'C2']).meta({ id: 'CefrLevel' });

export const skillSchema = z.enum(['listening', 'reading', 'speaking', 'writing']).meta({ id: 'Skill' });

export const nullableLevelSchema = z.union([cefrLevelSchema, z.null()]);

export const skillLevelsSchema = z.object({
  listening: nullableLevelSchema,
  reading: nullableLevelSchema,
  speaking: nullableLevelSchema,
  writing: nullableLevelSchema,
});
export type SkillLevels = z.infer<typeof skillLevelsSchema>;

export const skillRecordSchema = skillLevelsSchema
  .extend({ comment: z.string().nullable() })
  .meta({ id: 'SkillRecord' });
export type SkillRecord = z.infer<typeof skillRecordSchema>;
