import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { booleanQuerySchema, idSchema, searchSchema } from '../../http/schemas.js';
import { contactInputSchema, guardianSchema, nullableRelationshipSchema } from './schemas.js';

const linkFields = {
  relationship: nullableRelationshipSchema,
  pays: z.boolean(),
  /** New invoices go to this guardian, unless a company pays. */
  isDefaultPayer: z.boolean(),
};

const accountSchema = z.object({ id: z.string(), status: z.enum(['invited', 'active', 'disabled']) });
export type GuardianAccount = z.infer<typeof accountSchema>;

export const studentGuardianSchema = guardianSchema
  .extend({ ...linkFields, account: accountSchema.nullable() })
  .meta({ id: 'StudentGuardian' });
export type StudentGuardian = z.infer<typeof studentGuardianSchema>;

const childSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  isArchived: z.boolean(),
  classNames: z.array(z.string()),
});

export const familySchema = z.object({
  guardians: z.array(studentGuardianSchema),
  /** The other students of any of those guardians. */
  siblings: z.array(childSchema),
});
export type Family = z.infer<typeof familySchema>;

export const guardianSummarySchema = guardianSchema
  .extend({ studentNames: z.array(z.string()) })
  .meta({ id: 'GuardianSummary' });
export type GuardianSummary = z.infer<typeof guardianSummarySchema>;

export const guardianRecordSchema = guardianSchema
  .extend({ account: accountSchema.nullable(), students: z.array(childSchema.extend(linkFields)) })
  .meta({ id: 'GuardianRecord' });
export type GuardianRecord = z.infer<typeof guardianRecordSchema>;

export const guardianQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type GuardianQuery = z.infer<typeof guardianQuerySchema>;

export const updateGuardianSchema = contactInputSchema.partial();
export type UpdateGuardianInput = z.infer<typeof updateGuardianSchema>;

export const updateGuardianLinkSchema = z.object({
  relationship: nullableRelationshipSchema.optional(),
  pays: z.boolean().optional(),
  /** Implies `pays`. A student's first paying guardian becomes the default payer without it. */
  isDefaultPayer: z.literal(true).optional(),
  /** When the student's payer changes, the open invoices go to the new one unless this is false. */
  moveOpenInvoices: z.boolean().optional(),
});
export type UpdateGuardianLinkInput = z.infer<typeof updateGuardianLinkSchema>;

export const addGuardianSchema = updateGuardianSchema.extend({
  ...updateGuardianLinkSchema.shape,
  /** Links this guardian, whose details stay. Without it, `fullName` is required and a guardian is created. */
  guardianId: idSchema.optional(),
  /** Removes this guardian from the student. Unless `pays` is given, the new one pays if this one did. */
  replacesGuardianId: idSchema.optional(),
});
export type AddGuardianInput = z.infer<typeof addGuardianSchema>;

export const removeGuardianQuerySchema = z.object({ moveOpenInvoices: booleanQuerySchema.optional() });
