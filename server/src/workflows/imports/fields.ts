import { z } from 'zod';

/** In display order. */
export const importFieldSchema = z
  .enum([
    'fullName',
    'firstName',
    'lastName',
    'secondLastName',
    'docId',
    'birthDate',
    'phone',
    'email',
    'address',
    'status',
    'kind',
    'className',
    'balance',
    'dueDate',
    'guardianName',
    'guardianLastName',
    'guardianDocId',
    'guardianPhone',
    'guardianEmail',
    'motherName',
    'motherLastName',
    'motherDocId',
    'motherPhone',
    'motherEmail',
    'fatherName',
    'fatherLastName',
    'fatherDocId',
    'fatherPhone',
    'fatherEmail',
    'secondGuardianName',
    'secondGuardianLastName',
    'secondGuardianDocId',
    'secondGuardianPhone',
    'secondGuardianEmail',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.infer<typeof importFieldSchema>;

/** The adults that a row can name. Each is the prefix of its fields. */
export const adults = ['guardian', 'mother', 'father', 'secondGuardian'] as const;
export type Adult = (typeof adults)[number];

/** The fields that several columns can share. Their cells are joined in column order. */
export const repeatableFields: ImportField[] = [
  'firstName',
  'lastName',
  ...adults.map((adult) => `${adult}LastName` as const),
];
