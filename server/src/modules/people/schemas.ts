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
const personStatusSchema = z.enum(['active', 'paused', 'left']).meta({ id: 'PersonStatus' });

const contactInputSchema = z.object({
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

/** With `id`, links that guardian and updates the given fields. Without, creates one and needs `fullName`. */
const guardianInputSchema = contactInputSchema.extend({ id: idSchema }).partial();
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
  guardian: guardianInputSchema.nullish(),
  /** Shorthand for a `guardian` that has only a name. */
  guardianName: createOptionalTextSchema(200),
});
export type CreatePersonInput = z.infer<typeof createPersonSchema>;

export const updatePersonSchema = createPersonSchema.omit({ kind: true }).partial();
export type UpdatePersonInput = z.infer<typeof updatePersonSchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
  kind: personKindSchema.optional(),
  status: personStatusSchema.optional(),
  archived: booleanQuerySchema.optional(),
  search: searchSchema,
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const peopleCountsSchema = z.object({ studentCount: z.number(), teacherCount: z.number() });

export const deletePersonResultSchema = z.object({ outcome: z.enum(['deleted', 'archived']) });
export type DeletePersonResult = z.infer<typeof deletePersonResultSchema>;

export const guardianQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type GuardianQuery = z.infer<typeof guardianQuerySchema>;
