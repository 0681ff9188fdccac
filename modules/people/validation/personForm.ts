import { z } from 'zod';
import type { ApiInput, Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { getChangedFields } from '@/common/forms/formChanges';
import { allowBlank, requireDate, requireEmail, requireText } from '@/common/forms/validation';

const contactFields = {
  docId: allowBlank(requireText(40)),
  phone: allowBlank(requireText(40)),
  email: allowBlank(requireEmail()),
  whatsappOptOut: z.boolean(),
};

const guardianSchema = z
  .object({
    ...contactFields,
    fullName: allowBlank(requireText()),
    /** The existing guardian, as the form first showed it. Only the fields that differ from it are sent. */
    linked: z.custom<Schemas['Guardian'] | null>(),
  })
  .refine(({ fullName, phone, email, docId }) => fullName || !(phone || email || docId), {
    path: ['fullName'],
    message: 'required',
  })
  .transform(({ linked, fullName, ...contact }) => {
    if (!fullName) return null;
    const guardian = { ...contact, fullName };
    return linked ? { id: linked.id, ...getChangedFields(linked, guardian) } : guardian;
  });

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

type GuardianValues = PersonFormValues['guardian'];

function toContactValues(contact?: Schemas['Guardian'] | null): Omit<GuardianValues, 'linked'> {
  return {
    fullName: contact?.fullName ?? '',
    docId: contact?.docId ?? '',
    phone: contact?.phone ? getFormatter().formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
    whatsappOptOut: contact?.whatsappOptOut ?? false,
  };
}

export function toGuardianValues(guardian?: Schemas['Guardian'] | null): GuardianValues {
  const values = toContactValues(guardian);
  return { ...values, linked: guardian ? { ...guardian, phone: values.phone || null } : null };
}

export function toPersonFormValues(person?: Schemas['Person']): PersonFormValues {
  return {
    ...toContactValues(person),
    birthDate: person?.birthDate ?? '',
    address: person?.address ?? '',
    notes: person?.notes ?? '',
    status: person?.status ?? 'active',
    guardian: toGuardianValues(person?.guardian),
  };
}
