import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { addCalendarDays, addCalendarMonths } from '@/common/format/calendar';
import { requireDate } from '@/common/forms/validation';

export const pauseDurations = ['oneMonth', 'twoMonths', 'date', 'open'] as const;
export const pauseBillings = ['keep', 'postpone', 'waive'] as const;

function getEndDateAfterMonths(startDate: string, monthCount: number): string {
  return addCalendarDays(addCalendarMonths(startDate, monthCount), -1);
}

export const pauseFormSchema = z
  .object({
    startDate: requireDate(),
    duration: z.enum(pauseDurations),
    endDate: requireDate(),
    billing: z.enum(pauseBillings),
  })
  .transform(({ startDate, duration, endDate, billing }) => ({
    startDate,
    billing,
    endDate: {
      oneMonth: getEndDateAfterMonths(startDate, 1),
      twoMonths: getEndDateAfterMonths(startDate, 2),
      date: endDate,
      open: null,
    }[duration],
  }));

type PauseFormValues = z.input<typeof pauseFormSchema>;

export function getNewPauseValues(enrolment: Schemas['Enrolment'], today: string): PauseFormValues {
  const startDate = enrolment.startDate > today ? enrolment.startDate : today;
  return { startDate, duration: 'oneMonth', endDate: getEndDateAfterMonths(startDate, 1), billing: 'keep' };
}

/** An open pause is edited to end it, so the form proposes that the student is back today. */
export function toPauseValues(
  { startDate, endDate, billing }: Schemas['Pause'],
  today: string,
): PauseFormValues {
  const proposedEndDate = startDate < today ? addCalendarDays(today, -1) : startDate;
  return { startDate, duration: 'date', endDate: endDate ?? proposedEndDate, billing: billing ?? 'keep' };
}
