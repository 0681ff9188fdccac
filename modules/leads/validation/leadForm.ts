import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { allowBlank, requireText } from '@/common/forms/validation';

export const leadFormSchema = z.object({
  name: requireText(),
  phone: allowBlank(requireText(40)),
  source: requireText(60),
  notes: allowBlank(requireText(2000)),
});

export type LeadInput = z.output<typeof leadFormSchema>;

export function toLeadFormValues(lead?: Schemas['Lead']): z.input<typeof leadFormSchema> {
  return {
    name: lead?.name ?? '',
    phone: lead?.phone ? getFormatter().formatPhone(lead.phone) : '',
    source: lead?.source ?? 'walk_in',
    notes: lead?.notes ?? '',
  };
}
