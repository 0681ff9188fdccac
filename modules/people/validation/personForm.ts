import { z } from 'zod';
import type { ApiInput, Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { allowBlank, requireDate, requireEmail, requireText } from '@/common/forms/validation';

const contactFields = {
  docId: allowBlank(requireText(40)),
  phone: allowBlank(requireText(40)),
  email: allowBlank(requireEmail()),
  whatsappOptOut: z.boolean(),
};

const guardianSchema = z
  .object({ ...contactFields, id: z.string().optional(), fullName: allowBlank(requireText()) })
  .refine(({ fullName, phone, email, docId }) => fullName || !(phone || email || docId), {
    path: ['fullName'],
    message: 'required',
  })
  .transform(({ fullName, ...guardian }) => (fullName ? { ...guardian, fullName } : null));

export const personFormSchema = z.object({
  ...contactFields,
  fullName: requireText(),
  birthDate: allowBlank(requireDate()),
  address: allowBlank(requireText(300)),
  notes: allowBlank(requireText(2000)),
  status: z.enum(['active', 'paused', 'left']),
  guardian: guardianSchema,
});

export type PersonFormValues = z.input<typeof personFormSchema>;
export type PersonInput = Omit<ApiInput<'post', '/people'>['body'], 'kind'>;

export function toContactValues(contact?: Schemas['Guardian'] | null): PersonFormValues['guardian'] {
  return {
    id: contact?.id,
    fullName: contact?.fullName ?? '',
    docId: contact?.docId ?? '',
    phone: contact?.phone ? getFormatter().formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
    whatsappOptOut: contact?.whatsappOptOut ?? false,
  };
}

export function toPersonFormValues(person?: Schemas['Person']): PersonFormValues {
  return {
    ...toContactValues(person),
    birthDate: person?.birthDate ?? '',
    address: person?.address ?? '',
    notes: person?.notes ?? '',
    status: person?.status ?? 'active',
    guardian: toContactValues(person?.guardian),
  };
}
