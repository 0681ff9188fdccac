import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../../http/schemas.js';
import {
  cefrLevelSchema,
  nullableLevelSchema,
  skillLevelsSchema,
  skillRecordSchema,
  skillSchema,
} from '../grades/index.js';

export const skillSheetSchema = z
  .object({
    classId: z.string(),
    className: z.string(),
    isClassClosed: z.boolean(),
    /** What each level means, in the caller's language. */
    descriptions: z.record(skillSchema, z.record(cefrLevelSchema, z.string())),
    students: z.array(
      z
        .object({
          studentId: z.string(),
          fullName: z.string(),
          record: z.union([skillRecordSchema, z.null()]),
          /** The latest earlier record in the same language. */
          previousLevels: z.union([skillLevelsSchema, z.null()]),
        })
        .meta({ id: 'SkillSheetStudent' }),
    ),
  })
  .meta({ id: 'SkillSheet' });
export type SkillSheet = z.infer<typeof skillSheetSchema>;

/** An omitted field keeps its value, and null clears it. */
const skillChangeSchema = skillLevelsSchema.partial().extend({
  studentId: idSchema,
  // The limit keeps the progress report on one page.
  comment: createOptionalTextSchema(600),
});
export type SkillChange = z.infer<typeof skillChangeSchema>;

export const saveSkillsSchema = z.object({ records: z.array(skillChangeSchema).max(200) });

const progressTermSchema = z
  .object({
    classId: z.string(),
    className: z.string(),
    /** Of the class's course. Null when it has none. */
    language: z.string().nullable(),
    teacherName: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    recordedOn: z.string(),
    /** The mean of the assessed skills, rounded down. */
    level: nullableLevelSchema,
    nextLevel: nullableLevelSchema,
    skills: z.array(
      z
        .object({
          skill: skillSchema,
          level: nullableLevelSchema,
          /** In the latest earlier record in the same language. */
          previousLevel: nullableLevelSchema,
          description: z.string().nullable(),
        })
        .meta({ id: 'SkillProgress' }),
    ),
    comment: z.string().nullable(),
    /** Of the lessons that the student attended or made up in the class. */
    attendedMinutes: z.number(),
    attendancePct: z.number().nullable(),
    finalGrade: z.number().nullable(),
  })
  .meta({ id: 'ProgressTerm' });
export type ProgressTerm = z.infer<typeof progressTermSchema>;

export const progressSchema = z
  .object({
    studentName: z.string(),
    /** One for each class with a record, latest first. */
    terms: z.array(progressTermSchema),
    /** The passed classes, latest first. */
    completedClasses: z.array(
      z.object({
        enrolmentId: z.string(),
        className: z.string(),
        endDate: z.string(),
        finalGrade: z.number().nullable(),
        certificateId: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'Progress' });
export type Progress = z.infer<typeof progressSchema>;
