import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { allowBlank, requireText } from '@/common/forms/validation';
import { contactFields } from './contactForm';

export const relationships = [
  'mother',
  'father',
  'step_parent',
  'grandparent',
  'relative',
  'other',
] as const satisfies Schemas['GuardianRelationship'][];

export const relationshipSchema = z.enum(relationships).nullable();

export const linkFormSchema = z.object({
  relationship: relationshipSchema,
  pays: z.boolean(),
  isDefaultPayer: z.boolean(),
  moveOpenInvoices: z.boolean(),
});
export type LinkValues = z.input<typeof linkFormSchema>;

export function toLinkValues(guardian?: Schemas['StudentGuardian']): LinkValues {
  return {
    relationship: guardian?.relationship ?? null,
    pays: guardian?.pays ?? false,
    isDefaultPayer: guardian?.isDefaultPayer ?? false,
    moveOpenInvoices: true,
  };
}

export const addGuardianFormSchema = linkFormSchema
  .extend({
    ...contactFields,
    fullName: allowBlank(requireText()),
    /** An existing guardian, who takes the place of the typed details. */
    linked: z.custom<Schemas['Guardian'] | null>(),
  })
  .refine(({ linked, fullName }) => linked || fullName, { path: ['fullName'], message: 'required' })
  .transform(({ linked, fullName, isDefaultPayer, ...values }) => ({
    ...values,
    guardianId: linked?.id,
    fullName: fullName ?? undefined,
    isDefaultPayer: (values.pays && isDefaultPayer) || undefined,
  }));
