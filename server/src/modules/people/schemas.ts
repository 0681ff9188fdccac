import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  searchSchema,
} from '../../http/schemas.js';

export const personKindSchema = z.enum(['student', 'teacher']).meta({ id: 'PersonKind' });
export const personStatusSchema = z.enum(['active', 'paused', 'left']).meta({ id: 'PersonStatus' });

const relationshipSchema = z
  .enum(['mother', 'father', 'step_parent', 'grandparent', 'relative', 'other'])
  .meta({ id: 'GuardianRelationship' });

export const nullableRelationshipSchema = z.union([relationshipSchema, z.null()]);

export const contactInputSchema = z.object({
  fullName: createTextSchema(200),
  docId: createOptionalTextSchema(40),
  phone: createOptionalTextSchema(40),
  email: z.union([emailSchema, z.literal('').transform(() => null)]).nullish(),
  whatsappOptOut: z.boolean().optional(),
});

const contactSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  docId: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  whatsappOptOut: z.boolean(),
});

export const guardianSchema = contactSchema.extend({}).meta({ id: 'Guardian' });
export type Guardian = z.infer<typeof guardianSchema>;

/** The default payer: with `id` an existing guardian, and otherwise the adult whom `fullName` names. */
const guardianInputSchema = contactInputSchema
  .extend({ id: idSchema, relationship: nullableRelationshipSchema })
  .partial();
export type GuardianInput = z.infer<typeof guardianInputSchema>;

export const personSchema = contactSchema
  .extend({
    unitId: z.string(),
    kind: personKindSchema,
    status: personStatusSchema,
    birthDate: z.string().nullable(),
    address: z.string().nullable(),
    notes: z.string().nullable(),
    /** The default payer of a student's invoices. Null for a teacher. */
    payerId: z.string().nullable(),
    careNote: z.string().nullable(),
    /** Changes with each new photo. */
    photoKey: z.string().nullable(),
    /** This and the next two fields describe the guardian who is the default payer. */
    guardianId: z.string().nullable(),
    guardianName: z.string().nullable(),
    guardian: z.union([guardianSchema, z.null()]),
    archivedAt: z.date().nullable(),
    anonymizedAt: z.date().nullable(),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const personSummarySchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    kind: personKindSchema,
    fullName: z.string(),
    docId: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    status: personStatusSchema,
    archivedAt: z.date().nullable(),
    isDelinquent: z.boolean(),
    /** The guardian through whom a search found the student. */
    matchedGuardianName: z.string().nullable(),
    /** The classes that a student attends or a teacher teaches now. */
    classes: z.array(
      z.object({ name: z.string(), slots: z.array(z.object({ weekday: z.number(), start: z.string() })) }),
    ),
  })
  .meta({ id: 'PersonSummary' });
export type PersonSummary = z.infer<typeof personSummarySchema>;

export const createPersonSchema = contactInputSchema.extend({
  kind: personKindSchema,
  status: personStatusSchema.optional(),
  birthDate: dateSchema.nullish(),
  address: createOptionalTextSchema(300),
  notes: createOptionalTextSchema(2000),
  /** Shown to teachers on the roster. */
  careNote: createOptionalTextSchema(300),
  guardian: guardianInputSchema.nullish(),
  /** Shorthand for a `guardian` that has only a name. */
  guardianName: createOptionalTextSchema(200),
  /** Copies this student's guardians and, unless `address` is given, the address. */
  siblingId: idSchema.optional(),
  /** Creates the person even when a likely match exists. */
  allowDuplicate: z.boolean().optional(),
});
export type CreatePersonInput = z.infer<typeof createPersonSchema>;

export const updatePersonSchema = createPersonSchema
  .omit({ kind: true, siblingId: true, allowDuplicate: true })
  .partial();
export type UpdatePersonInput = z.infer<typeof updatePersonSchema>;

export const peopleFilterSchema = z.object({
  status: personStatusSchema.optional(),
  archived: booleanQuerySchema.optional(),
  search: searchSchema,
});
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
  kind: personKindSchema.optional(),
  ...peopleFilterSchema.shape,
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const peopleCountsSchema = z.object({ studentCount: z.number(), teacherCount: z.number() });

export const deletePersonResultSchema = z.object({ outcome: z.enum(['deleted', 'archived']) });
export type DeletePersonResult = z.infer<typeof deletePersonResultSchema>;
