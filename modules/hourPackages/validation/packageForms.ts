import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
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
import { requireLessonMinutes } from '@/modules/classes';
import type { PayerReference } from '@/modules/finance';
import type { PersonReference } from '@/modules/people';

export const packageMinutesSchema = requireNumber({ min: 0.5, max: 200, maxDecimals: 2 }).transform((hours) =>
  Math.round(hours * 60),
);

export const invoiceTermsSchema = z.object({
  price: requireAmount({ allowsZero: true }),
  installmentCount: requireNumber({ min: 1, max: 60 }),
});

export const saleFormSchema = invoiceTermsSchema
  .extend({
    hours: packageMinutesSchema,
    teacher: requireSelection<PersonReference>(),
    payer: z.custom<PayerReference | null>(),
    expiresOn: allowBlank(requireDate()),
  })
  .transform(({ hours, teacher, payer, ...terms }) => ({
    ...terms,
    minutes: hours,
    teacherId: teacher.id,
    payerId: payer?.id,
  }));

export const lessonTimeSchema = z.object({
  date: requireDate(),
  start: requireTime(),
  minutes: requireLessonMinutes(),
});

export const bookingFormSchema = lessonTimeSchema
  .extend({
    teacher: requireSelection<PersonReference>(),
    room: allowBlank(requireText(60)),
    repeatsWeekly: z.boolean(),
  })
  .transform(({ teacher, ...booking }) => ({ ...booking, teacherId: teacher.id }));

export const packageFormSchema = z
  .object({
    expiresOn: allowBlank(requireDate()),
    teacher: requireSelection<PersonReference>(),
    meetingUrl: allowBlank(requireHttpsUrl()),
  })
  .transform(({ teacher, ...values }) => ({ ...values, teacherId: teacher.id }));

/** The length of the latest lesson, or an hour, within the free minutes. */
export function getDefaultLessonMinutes({ lastLessonMinutes, freeMinutes }: Schemas['HourPackage']): number {
  const minutes = lastLessonMinutes ?? 60;
  return freeMinutes > 0 ? Math.min(minutes, freeMinutes) : minutes;
}
