import { sql, type Insertable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { hasPermission } from '../../access/roles.js';
import { matchFinanceScope, matchStudentScope } from '../../access/scope.js';
import type { Context, UnitContext } from '../../context.js';
import type { Documents, PayerKind } from '../../database/schema.generated.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { contractStatus, currentPayerId, isUnacceptedContract } from './acceptance/contractStatus.js';
import type { ContractTerms } from './acceptance/schemas.js';
import type { DocumentQuery, UpdateAttachmentInput } from './schemas.js';

export type DocumentValues = Omit<Insertable<Documents>, 'unitId' | 'createdAt'>;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

interface ContractPayer {
  id: string;
  name: string;
  kind: PayerKind;
  email: string | null;
  whatsAppPhone: string | null;
  hasLogin: boolean;
}

/** A legacy contract recorded no payer, so it takes the current one. */
const contractPayer = sql<ContractPayer | null>`(
  select json_build_object('id', payer.id, 'name', payer.name, 'kind', payer.kind, 'email', payer.email,
    'whatsAppPhone', case when not payer.whatsapp_opt_out then payer.phone end,
    'hasLogin', exists (select from users where active and (person_id = payer.id or guardian_id = payer.id)))
  from payer_profiles as payer
  where payer.id = case when contracts.is_legacy then ${currentPayerId} else contracts.payer_id end)`;

const isContractOrCopy = sql`'contract' = coalesce(
  (select kind from documents as originals where originals.id = documents.original_id), documents.kind)`;

/** Checks no access. */
function selectDocuments({ database, unit, now }: UnitContext) {
  return database
    .selectFrom('documents')
    .innerJoin('files', 'files.key', 'documents.fileKey')
    .innerJoin('people', 'people.id', 'documents.studentId')
    .leftJoin('enrolments', 'enrolments.id', 'documents.enrolmentId')
    .leftJoin('classes', 'classes.id', 'enrolments.classId')
    .leftJoin('contracts', 'contracts.id', 'documents.id')
    .selectAll('documents')
    .select([
      'contracts.isLegacy',
      'contracts.remindedAt',
      'contracts.acceptedAt',
      'contracts.acceptanceMethod',
      'contracts.acceptedName',
      'contracts.ipAddress',
      'contracts.fileSha256',
      'contracts.voidReason',
      'people.birthDate as studentBirthDate',
      contractStatus.as('status'),
      currentPayerId.as('currentPayerId'),
      contractPayer.as('payer'),
      sql<ContractTerms | null>`contracts.terms`.as('terms'),
      sql<boolean>`exists (select from private_links where subject_id = contracts.id and expires_at > ${now})`.as(
        'hasLinks',
      ),
    ])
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
    .where('documents.unitId', '=', unit.id);
}

export type DocumentRow = NonNullable<Awaited<ReturnType<typeof findDocument>>>;

/**
 * A contract and its signed copies belong to finance, and other documents to the whole family. The family sees
 * neither an attachment for staff, nor a contract that became void before it was accepted.
 */
function selectVisibleDocuments(context: UnitContext) {
  const query = selectDocuments(context).where(matchStudentScope(context, 'documents.studentId'));
  if (hasPermission(context.actor, 'documents.manage')) return query;
  return query
    .where('documents.isShared', '=', true)
    .where(sql<boolean>`(${matchFinanceScope(context, 'documents.studentId')} or not ${isContractOrCopy})`)
    .where(sql<boolean>`(contracts.accepted_at is not null or ${contractStatus} is distinct from 'void')`);
}

/** Checks no access: the caller has verified a link to `id`. */
export function findLinkedDocument(context: UnitContext, id: string) {
  return selectDocuments(context).where('documents.id', '=', id).executeTakeFirst();
}

export function findDocument(context: UnitContext, id: string) {
  return selectVisibleDocuments(context).where('documents.id', '=', id).executeTakeFirst();
}

/** Signed copies are listed inside their originals. */
export function findDocuments(context: UnitContext, { studentId, unaccepted, cursor, limit }: DocumentQuery) {
  let query = selectVisibleDocuments(context).where('documents.originalId', 'is', null);
  if (studentId) query = query.where('documents.studentId', '=', studentId);
  if (unaccepted) query = query.where(isUnacceptedContract);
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
    .returning(['id', 'studentId', 'fileKey'])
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
    .returning(['id', 'studentId', 'kind', 'name'])
    .execute();
}

export type ResultDocumentKind = 'certificate' | 'progress_report';

/** Deletes the documents and their signed copies. */
export function deleteResultDocumentRows(
  { database, unit }: UnitContext,
  kind: ResultDocumentKind,
  enrolmentIds: string[],
) {
  const originalIds = database
    .selectFrom('documents')
    .select('id')
    .where('kind', '=', kind)
    .where('enrolmentId', 'in', enrolmentIds);
  return database
    .deleteFrom('documents')
    .where('unitId', '=', unit.id)
    .where('enrolmentId', 'in', enrolmentIds)
    .where((row) => row.or([row('kind', '=', kind), row('originalId', 'in', originalIds)]))
    .returning(['id', 'studentId', 'fileKey'])
    .execute();
}

export function findUnacceptedContractRows(context: UnitContext, studentId: string) {
  return selectVisibleDocuments(context)
    .where('documents.studentId', '=', studentId)
    .where(isUnacceptedContract)
    .orderBy('contracts.sequence')
    .execute();
}

export async function updateDocumentRow(
  { database, unit }: UnitContext,
  id: string,
  values: UpdateAttachmentInput,
) {
  if (Object.keys(values).length === 0) return;
  await database
    .updateTable('documents')
    .set(values)
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}
