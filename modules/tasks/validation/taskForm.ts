import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { addCalendarDays } from '@/common/format/calendar';
import { getFormatter } from '@/common/format/useFormatter';
import { allowBlank, requireDate, requireText, requireTime } from '@/common/forms/validation';

const OPENING_TIME = '09:00';
const CLOSING_TIME = '18:00';

export const taskFormSchema = z
  .object({
    title: requireText(300),
    note: allowBlank(requireText(5000)),
    date: requireDate(),
    time: requireTime(),
    assigneeId: z.string().nullable(),
  })
  .transform(({ date, time, ...task }) => ({ ...task, localDueAt: { date, time } }));

export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskInput = z.output<typeof taskFormSchema>;

/** A new task is due at the end of the working day, or the next morning once that has passed. */
export function createTaskFormValues(assigneeId: string): TaskFormValues {
  const { getToday, getUnitTime } = getFormatter();
  const dueAt =
    getUnitTime() < CLOSING_TIME
      ? { date: getToday(), time: CLOSING_TIME }
      : { date: addCalendarDays(getToday(), 1), time: OPENING_TIME };
  return { title: '', note: '', assigneeId, ...dueAt };
}

export function toTaskFormValues({
  title,
  note,
  dueDate,
  dueTime,
  assigneeId,
}: Schemas['Task']): TaskFormValues {
  return { title, note: note ?? '', date: dueDate, time: dueTime, assigneeId };
}
