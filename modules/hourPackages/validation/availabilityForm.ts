import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { requireTime } from '@/common/forms/validation';

type AvailabilityWindow = Schemas['AvailabilityWindow'];

const windowGroupSchema = z
  .object({ weekdays: z.array(z.number()).min(1, 'required'), start: requireTime(), end: requireTime() })
  .refine(({ start, end }) => end > start, { path: ['end'], message: 'end_before_start_time' });

/** A group is one period of the day, with the weekdays that share it. */
export type WindowGroup = z.input<typeof windowGroupSchema>;

export const availabilityFormSchema = z
  .object({ groups: z.array(windowGroupSchema) })
  .transform(({ groups }) => ({
    windows: groups.flatMap(({ weekdays, start, end }) =>
      weekdays.map((weekday) => ({ weekday, start, end })),
    ),
  }));

export function groupWindows(windows: AvailabilityWindow[]): WindowGroup[] {
  const groups: WindowGroup[] = [];
  for (const { weekday, start, end } of windows) {
    const group = groups.find((candidate) => candidate.start === start && candidate.end === end);
    if (group) group.weekdays.push(weekday);
    else groups.push({ weekdays: [weekday], start, end });
  }
  return groups;
}
