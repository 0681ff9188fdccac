import { z } from 'zod';
import type { ApiInput, Schemas } from '@/common/api/types';
import { allowBlank, requireDate, requireText } from '@/common/forms/validation';
import { contactFields, toContactValues } from './contactForm';
import { relationshipSchema } from './guardianForm';

const guardianSchema = z
  .object({
    ...contactFields,
    fullName: allowBlank(requireText()),
    relationship: relationshipSchema,
    /** An existing guardian, who takes the place of the typed details. */
    linked: z.custom<Schemas['Guardian'] | null>(),
  })
  .refine(({ linked, fullName, phone, email, docId }) => linked || fullName || !(phone || email || docId), {
    path: ['fullName'],
    message: 'required',
  })
  .transform(({ linked, fullName, ...contact }) => {
    if (linked) return { id: linked.id, relationship: contact.relationship };
    return fullName ? { ...contact, fullName } : undefined;
  });

export const personFormSchema = z.object({
  ...contactFields,
  fullName: requireText(),
  birthDate: allowBlank(requireDate()),
  address: allowBlank(requireText(300)),
  notes: allowBlank(requireText(2000)),
  careNote: allowBlank(requireText(300)),
  status: z.enum(['active', 'paused', 'left']),
  guardian: guardianSchema,
});

export type PersonFormValues = z.input<typeof personFormSchema>;
export type PersonInput = Omit<ApiInput<'post', '/people'>['body'], 'kind'>;

export function toPersonFormValues(person?: Schemas['Person']): PersonFormValues {
  return {
    ...toContactValues(person),
    birthDate: person?.birthDate ?? '',
    address: person?.address ?? '',
    notes: person?.notes ?? '',
    status: person?.status ?? 'active',
    careNote: person?.careNote ?? '',
    guardian: { ...toContactValues(), relationship: null, linked: null },
  };
}
