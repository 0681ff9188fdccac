import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { requireDate } from '@/common/forms/validation';

const SUGGESTED_OFFER_DAYS = 7;

export const renewalModes = ['enrol', 'offer'] as const;

interface RenewalModeValues {
  mode: (typeof renewalModes)[number];
  offerEndDate: string;
}

interface RenewalMode {
  control: Control<RenewalModeValues>;
  isOffer: boolean;
  /** Undefined unless `isOffer` and the date is valid. */
  offerEndDate: string | undefined;
}

/** Whether a renewal enrols the students or offers them a seat, and until when. */
export function useRenewalMode(classEndDate: string | undefined): RenewalMode {
  const today = useFormatter().getToday();
  const endDateSchema = requireDate()
    .refine((date) => date >= today, 'past_date')
    .refine((date) => !classEndDate || date <= classEndDate, 'after_class_end');
  const { control } = useForm<RenewalModeValues>({
    mode: 'onChange',
    resolver: zodResolver(z.object({ mode: z.enum(renewalModes), offerEndDate: endDateSchema })),
    defaultValues: { mode: 'enrol', offerEndDate: addCalendarDays(today, SUGGESTED_OFFER_DAYS) },
  });
  const [mode, offerEndDate] = useWatch({ control, name: ['mode', 'offerEndDate'] });
  const isOffer = mode === 'offer';
  return { control, isOffer, offerEndDate: isOffer ? endDateSchema.safeParse(offerEndDate).data : undefined };
}
