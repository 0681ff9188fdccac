import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, httpsUrlSchema, idSchema } from '../../http/schemas.js';
import { classMaterialSummarySchema, courseworkQuerySchema } from '../classMaterials/index.js';

export const MAX_FILE_COUNT = 10;
const MAX_LINK_COUNT = 5;
const MAX_TEXT_LENGTH = 2000;
const MAX_ANSWER_LENGTH = 5000;

export const lessonTimeSchema = z
  .object({ id: z.string(), date: z.string(), start: z.string() })
  .meta({ id: 'LessonTime' });
export type LessonTime = z.infer<typeof lessonTimeSchema>;

const homeworkBriefSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Null while the class has no later lesson. */
  dueLesson: z.union([lessonTimeSchema, z.null()]),
});

export const earlierHomeworkSchema = z
  .object({
    ...homeworkBriefSchema.shape,
    /** The lesson that set it. */
    lessonId: z.string().nullable(),
  })
  .meta({ id: 'EarlierHomework' });
export type EarlierHomework = z.infer<typeof earlierHomeworkSchema>;

export const lessonHomeworkSchema = z
  .object({
    ...homeworkBriefSchema.shape,
    links: z.array(z.string()),
    files: z.array(classMaterialSummarySchema),
  })
  .meta({ id: 'LessonHomework' });
export type LessonHomework = z.infer<typeof lessonHomeworkSchema>;

const homeworkStatusSchema = z.enum(['pending', 'submitted', 'done']).meta({ id: 'HomeworkStatus' });

const homeworkStudentSchema = z
  .object({
    studentId: z.string(),
    fullName: z.string(),
    status: homeworkStatusSchema,
    text: z.string().nullable(),
    /** Changes when the photo does. */
    photoKey: z.string().nullable(),
    submittedAt: z.string().nullable(),
    comment: z.string().nullable(),
  })
  .meta({ id: 'HomeworkStudent' });
export type HomeworkStudent = z.infer<typeof homeworkStudentSchema>;

const classFields = { classId: z.string(), className: z.string(), date: z.string() };

export const homeworkSummarySchema = z
  .object({
    ...homeworkBriefSchema.shape,
    ...classFields,
    /** A family gets only its own students. */
    students: z.array(homeworkStudentSchema.pick({ studentId: true, status: true, comment: true })),
  })
  .meta({ id: 'HomeworkSummary' });
export type HomeworkSummary = z.infer<typeof homeworkSummarySchema>;

export const homeworkSchema = z
  .object({
    ...lessonHomeworkSchema.shape,
    ...classFields,
    /** The date of the lesson that the teacher chose, when a change of the calendar made it due on another day. */
    previousDueDate: z.string().nullable(),
    /** A family gets only its own students. */
    students: z.array(homeworkStudentSchema),
    allowedActions: z.array(z.enum(['submit', 'review', 'delete'])),
  })
  .meta({ id: 'Homework' });
export type Homework = z.infer<typeof homeworkSchema>;

export const homeworkQuerySchema = courseworkQuerySchema.extend({
  /** Only the homework that this lesson sets, or that is due at it. */
  lessonId: idSchema.optional(),
});
export type HomeworkQuery = z.infer<typeof homeworkQuerySchema>;

export const homeworkInputSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH),
  links: z.array(httpsUrlSchema).max(MAX_LINK_COUNT).default([]),
  /** Omitted, null or no longer a lesson of the class, it means the next lesson. */
  dueLessonId: idSchema.nullish(),
  removedFileIds: z.array(idSchema).max(MAX_FILE_COUNT).default([]),
});
export type HomeworkInput = z.infer<typeof homeworkInputSchema>;

export const answerSchema = z.object({ text: createOptionalTextSchema(MAX_ANSWER_LENGTH) });

export const submissionInputSchema = answerSchema.extend({ removesPhoto: z.boolean().optional() });
export type SubmissionInput = z.infer<typeof submissionInputSchema>;

export const reviewInputSchema = z.object({
  isDone: z.boolean().optional(),
  comment: createOptionalTextSchema(MAX_TEXT_LENGTH),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;
