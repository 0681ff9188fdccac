import type { Insertable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { Documents } from '../../database/schema.generated.js';

export type DocumentValues = Omit<Insertable<Documents>, 'unitId' | 'createdAt'>;

export function insertDocuments({ database, unit, now }: UnitContext, documents: DocumentValues[]) {
  return database
    .insertInto('documents')
    .values(documents.map((document) => ({ ...document, unitId: unit.id, createdAt: now })))
    .returning(['id', 'studentId'])
    .execute();
}

/** Deletes the certificates and their signed copies. */
export function deleteCertificateRows({ database, unit }: UnitContext, enrolmentIds: string[]) {
  const certificateIds = database
    .selectFrom('documents')
    .select('id')
    .where('kind', '=', 'certificate')
    .where('enrolmentId', 'in', enrolmentIds);
  return database
    .deleteFrom('documents')
    .where('unitId', '=', unit.id)
    .where('enrolmentId', 'in', enrolmentIds)
    .where((row) => row.or([row('kind', '=', 'certificate'), row('originalId', 'in', certificateIds)]))
    .returning(['studentId', 'fileKey'])
    .execute();
}
