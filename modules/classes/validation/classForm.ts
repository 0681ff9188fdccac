import { z } from 'zod';
import type { ApiInput, Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import {
  allowBlank,
  requireAmount,
  requireDate,
  requireHttpsUrl,
  requireNumber,
  requireSelection,
  requireText,
  requireTime,
} from '@/common/forms/validation';
import type { PersonReference } from '@/modules/people';

export type ClassInput = ApiInput<'post', '/classes'>['body'];

export function requireLessonMinutes(): z.ZodType<number, string> {
  return requireNumber({ min: 5, max: 720 });
}

export function requireRoomName(): z.ZodType<string, string> {
  return requireText(60);
}

/** The form groups the slots that share a start and a duration. */
const slotGroupSchema = z.object({
  weekdays: z.array(z.number()).min(1, 'no_weekday'),
  start: requireTime(),
  minutes: requireLessonMinutes(),
});
export type SlotGroup = z.input<typeof slotGroupSchema>;

export const scheduleFields = {
  startDate: requireDate(),
  endDate: requireDate(),
  slots: z
    .array(slotGroupSchema)
    .transform((groups) =>
      groups.flatMap(({ weekdays, ...time }) => weekdays.map((weekday) => ({ weekday, ...time }))),
    ),
};

export const billingModes = ['course', 'monthly'] as const;

export const classFormSchema = z
  .object({
    ...scheduleFields,
    name: requireText(120),
    level: requireText(60),
    teacher: requireSelection<PersonReference>(),
    room: allowBlank(requireRoomName()),
    meetingUrl: allowBlank(requireHttpsUrl()),
    capacity: requireNumber({ min: 1, max: 1000 }),
    billingMode: z.enum(billingModes),
    tuitionAmount: allowBlank(requireAmount({ allowsZero: true })),
    installmentCount: allowBlank(requireNumber({ min: 1, max: 60 })),
  })
  .transform(({ teacher, ...fields }): ClassInput => ({ ...fields, teacherId: teacher.id }));
export type ClassFormValues = z.input<typeof classFormSchema>;

export const emptySlotGroup: SlotGroup = { weekdays: [], start: '', minutes: '60' };

export function groupSlots(slots: Schemas['Slot'][]): SlotGroup[] {
  const groupByTime = new Map<string, SlotGroup>();
  for (const { weekday, start, minutes } of slots) {
    const key = `${start} ${minutes}`;
    const weekdays = [...(groupByTime.get(key)?.weekdays ?? []), weekday];
    groupByTime.set(key, { weekdays, start, minutes: String(minutes) });
  }
  return [...groupByTime.values()];
}

export function toClassFormValues(schoolClass?: Schemas['ClassSummary']): ClassFormValues {
  const { getToday, formatDecimalInput } = getFormatter();
  return {
    name: schoolClass?.name ?? '',
    level: schoolClass?.level ?? '',
    teacher: schoolClass ? { id: schoolClass.teacherId, fullName: schoolClass.teacherName } : null,
    room: schoolClass?.room ?? '',
    meetingUrl: schoolClass?.meetingUrl ?? '',
    capacity: String(schoolClass?.capacity ?? 12),
    startDate: schoolClass?.startDate ?? getToday(),
    endDate: schoolClass?.endDate ?? '',
    slots: schoolClass ? groupSlots(schoolClass.slots) : [emptySlotGroup],
    billingMode: schoolClass?.billingMode ?? 'course',
    tuitionAmount: formatDecimalInput(schoolClass?.tuitionAmount),
    installmentCount: formatDecimalInput(schoolClass?.installmentCount),
  };
}
