import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { allowBlank, requireEmail, requireText } from '@/common/forms/validation';

export const contactFields = {
  docId: allowBlank(requireText(40)),
  phone: allowBlank(requireText(40)),
  email: allowBlank(requireEmail()),
  whatsappOptOut: z.boolean(),
};

export const contactFormSchema = z.object({ ...contactFields, fullName: requireText() });
export type ContactValues = z.input<typeof contactFormSchema>;

export function toContactValues(contact?: Schemas['Guardian']): ContactValues {
  return {
    fullName: contact?.fullName ?? '',
    docId: contact?.docId ?? '',
    phone: contact?.phone ? getFormatter().formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
    whatsappOptOut: contact?.whatsappOptOut ?? false,
  };
}
