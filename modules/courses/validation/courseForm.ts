import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { ApiInput, Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { allowBlank, requireNumber, requireText } from '@/common/forms/validation';
import type { CourseReference } from '@/modules/classes';

export type CourseInput = ApiInput<'post', '/courses'>['body'];

const MAX_LESSON_COUNT = 300;
const MAX_TOPIC_LENGTH = 200;

/** One topic a line. Blank lines are dropped. */
const topicsSchema = z
  .string()
  .transform((text) => text.split('\n').flatMap((line) => line.trim() || []))
  .refine(
    (topics) => topics.length <= MAX_LESSON_COUNT && topics.every(({ length }) => length <= MAX_TOPIC_LENGTH),
    'too_long',
  );

export const courseFormSchema = z
  .object({
    name: requireText(120),
    language: requireText(60),
    level: requireText(60),
    hours: requireNumber({ min: 0.5, max: 2000, maxDecimals: 2 }).refine(
      (hours) => Number.isInteger(hours * 4),
      'too_precise',
    ),
    capacity: requireNumber({ min: 1, max: 1000 }),
    topics: topicsSchema,
    assessments: z.array(
      z.object({
        title: requireText(120),
        weight: requireNumber({ min: 0.01, max: 1000, maxDecimals: 2 }),
        lessonNumber: allowBlank(requireNumber({ min: 1, max: MAX_LESSON_COUNT })),
      }),
    ),
    passingGrade: allowBlank(requireNumber({ min: 0, max: 10, maxDecimals: 2 })),
    minimumAttendancePct: allowBlank(requireNumber({ min: 0, max: 100, maxDecimals: 2 })),
    books: z.custom<Schemas['Course']['books']>(),
    nextCourse: z.custom<CourseReference | null>(),
  })
  .transform(({ books, nextCourse, ...fields }): CourseInput => ({
    ...fields,
    catalogueItemIds: books.map((book) => book.catalogueItemId),
    nextCourseId: nextCourse?.id ?? null,
  }));
type CourseFormValues = z.input<typeof courseFormSchema>;
export type CourseFormControl = Control<CourseFormValues, unknown, CourseInput>;

export function toCourseFormValues(course?: Schemas['Course']): CourseFormValues {
  const { formatDecimalInput } = getFormatter();
  return {
    name: course?.name ?? '',
    language: course?.language ?? '',
    level: course?.level ?? '',
    hours: formatDecimalInput(course?.hours),
    capacity: String(course?.capacity ?? 12),
    topics: course?.topics.join('\n') ?? '',
    assessments: (course?.assessments ?? []).map(({ title, weight, lessonNumber }) => ({
      title,
      weight: formatDecimalInput(weight),
      lessonNumber: formatDecimalInput(lessonNumber),
    })),
    passingGrade: formatDecimalInput(course?.passingGrade),
    minimumAttendancePct: formatDecimalInput(course?.minimumAttendancePct),
    books: course?.books ?? [],
    nextCourse: course?.nextCourse ?? null,
  };
}
