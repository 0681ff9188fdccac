import { sql, type Insertable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { matchFinanceScope, matchStudentScope } from '../../access/scope.js';
import type { Context, UnitContext } from '../../context.js';
import type { Documents } from '../../database/schema.generated.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import type { DocumentQuery } from './schemas.js';

export type DocumentValues = Omit<Insertable<Documents>, 'unitId' | 'createdAt'>;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

const isCertificate = sql`'certificate' = coalesce(
  (select kind from documents as originals where originals.id = documents.original_id), documents.kind)`;

/** A contract and its signed copies belong to finance, and a certificate and its copies to teaching. */
function selectVisibleDocuments(context: UnitContext) {
  return context.database
    .selectFrom('documents')
    .innerJoin('files', 'files.key', 'documents.fileKey')
    .innerJoin('people', 'people.id', 'documents.studentId')
    .leftJoin('enrolments', 'enrolments.id', 'documents.enrolmentId')
    .leftJoin('classes', 'classes.id', 'enrolments.classId')
    .selectAll('documents')
    .select([
      'files.name as fileName',
      'contentType',
      'people.fullName as studentName',
      'classes.name as className',
    ])
    .select((document) =>
      jsonArrayFrom(
        document
          .selectFrom('documents as copies')
          .innerJoin('files as copyFiles', 'copyFiles.key', 'copies.fileKey')
          .select(['copies.id', 'copyFiles.contentType'])
          .whereRef('copies.originalId', '=', 'documents.id')
          .orderBy('copies.createdAt'),
      ).as('signedCopies'),
    )
    .where('documents.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'documents.studentId'))
    .where(sql<boolean>`(${matchFinanceScope(context, 'documents.studentId')} or ${isCertificate})`);
}

export function findDocument(context: UnitContext, id: string) {
  return selectVisibleDocuments(context).where('documents.id', '=', id).executeTakeFirst();
}

/** Signed copies are listed inside their originals. */
export function findDocuments(context: UnitContext, { studentId, cursor, limit }: DocumentQuery) {
  let query = selectVisibleDocuments(context).where('documents.originalId', 'is', null);
  if (studentId) query = query.where('documents.studentId', '=', studentId);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(documents.created_at, documents.id) < (${createdAt}, ${id})`);
  }
  return query
    .orderBy('documents.createdAt', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(limit + 1)
    .execute();
}

/** Checks no access: the caller has verified a link to `id`. */
export function findDocumentFileKey({ database }: Context, id: string) {
  return database
    .selectFrom('documents')
    .select(['unitId', 'fileKey'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function deleteDocumentRows({ database, unit }: UnitContext, column: 'id' | 'studentId', id: string) {
  return database
    .deleteFrom('documents')
    .where('unitId', '=', unit.id)
    .where(column, '=', id)
    .returning(['studentId', 'fileKey'])
    .execute();
}

/** Those of `studentIds` that exist and are not anonymized. */
export function findIdentifiedStudents({ database }: UnitContext, studentIds: string[]) {
  return database
    .selectFrom('people')
    .select('id')
    .where('id', 'in', studentIds)
    .where('anonymizedAt', 'is', null)
    .execute();
}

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

/** The latest contract of each active enrolment, and the latest without one, unless it has a signed copy. */
export function findUnacceptedContracts(context: UnitContext, studentId: string) {
  return selectVisibleDocuments(context)
    .where('documents.studentId', '=', studentId)
    .where('documents.kind', '=', 'contract')
    .where(sql<boolean>`coalesce(enrolments.status = 'active', true)`)
    .where(sql<boolean>`not exists (select from documents as copies where copies.original_id = documents.id)`)
    .where(
      sql<boolean>`not exists (
        select from documents as later
        where later.student_id = documents.student_id and later.kind = 'contract'
          and later.enrolment_id is not distinct from documents.enrolment_id
          and later.created_at > documents.created_at)`,
    )
    .orderBy('documents.createdAt')
    .execute();
}
