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

type NewClassBody = ApiInput<'post', '/classes'>['body'];
/** The form also sends the fields that a course would supply. */
export type ClassInput = NewClassBody &
  Required<Pick<NewClassBody, 'name' | 'level' | 'capacity' | 'endDate'>>;

/** A stored record names its course, and the picker gives the whole summary. */
export type CourseReference = NonNullable<Schemas['Class']['course']> | Schemas['CourseSummary'];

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
    course: z.custom<CourseReference | null>(),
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
  .transform(({ course, teacher, ...fields }): ClassInput => ({
    ...fields,
    courseId: course?.id ?? null,
    teacherId: teacher.id,
  }));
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

type PriceField = 'billingMode' | 'tuitionAmount' | 'installmentCount';
export type PriceFormValues = Pick<ClassFormValues, PriceField>;

export function toPriceFormValues(price?: Pick<Schemas['ClassSummary'], PriceField> | null): PriceFormValues {
  const { formatDecimalInput } = getFormatter();
  return {
    billingMode: price?.billingMode ?? 'course',
    tuitionAmount: formatDecimalInput(price?.tuitionAmount),
    installmentCount: formatDecimalInput(price?.installmentCount),
  };
}

export function toClassFormValues(schoolClass?: Schemas['Class']): ClassFormValues {
  const { getToday } = getFormatter();
  return {
    course: schoolClass?.course ?? null,
    name: schoolClass?.name ?? '',
    level: schoolClass?.level ?? '',
    teacher: schoolClass ? { id: schoolClass.teacherId, fullName: schoolClass.teacherName } : null,
    room: schoolClass?.room ?? '',
    meetingUrl: schoolClass?.meetingUrl ?? '',
    capacity: String(schoolClass?.capacity ?? 12),
    startDate: schoolClass?.startDate ?? getToday(),
    endDate: schoolClass?.endDate ?? '',
    slots: schoolClass ? groupSlots(schoolClass.slots) : [emptySlotGroup],
    ...toPriceFormValues(schoolClass),
  };
}
