import { z } from 'zod';
import { createClassSchema } from '../../modules/classes/index.js';

const courseFields = { name: true, level: true, capacity: true, endDate: true } as const;

/** With `courseId`, the course supplies the omitted `name`, `level`, `capacity`, `endDate` and price. */
export const newClassSchema = createClassSchema.partial(courseFields).check(({ value, issues }) => {
  if (value.courseId) return;
  for (const issue of createClassSchema.pick(courseFields).safeParse(value).error?.issues ?? []) {
    issues.push({ code: 'invalid_type', expected: 'nonoptional', path: issue.path, input: undefined });
  }
});
export type NewClassInput = z.infer<typeof newClassSchema>;
