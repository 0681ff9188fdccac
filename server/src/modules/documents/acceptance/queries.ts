import { sql, type Updateable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { Contracts } from '../../../database/schema.generated.js';
import { contractStatus } from './contractStatus.js';
import type { Acceptance, ContractTerms } from './schemas.js';

export interface ContractValues {
  payerId: string | null;
  terms: ContractTerms | null;
}

export type AcceptanceValues = Pick<Acceptance, 'method' | 'fullName' | 'ipAddress'>;

export async function insertContract(
  { database, unit }: UnitContext,
  id: string,
  { payerId, terms }: ContractValues,
) {
  await database.insertInto('contracts').values({ id, unitId: unit.id, payerId, terms }).execute();
}

function updateContract({ database, unit }: UnitContext, id: string) {
  return database.updateTable('contracts').where('unitId', '=', unit.id).where('id', '=', id);
}

export async function updateContractRow(context: UnitContext, id: string, values: Updateable<Contracts>) {
  await updateContract(context, id).set(values).execute();
}

export async function storeAcceptance(
  context: UnitContext,
  id: string,
  { method, fullName, ipAddress }: AcceptanceValues,
) {
  await updateContract(context, id)
    .set({
      acceptedAt: context.now,
      acceptanceMethod: method,
      acceptedName: fullName,
      acceptedByUserId: context.actor.userId,
      ipAddress,
      fileSha256: sql`(
        select encode(sha256(content), 'hex') from files join documents on file_key = key where documents.id = ${id})`,
    })
    .execute();
}

/** Changes nothing while the contract has a signed copy, or when it was accepted electronically. */
export async function clearPaperAcceptance(context: UnitContext, id: string) {
  await updateContract(context, id)
    .set({ acceptedAt: null, acceptanceMethod: null, acceptedByUserId: null, fileSha256: null })
    .where('acceptanceMethod', '=', 'paper')
    .where(sql<boolean>`not exists (select from documents where original_id = ${id})`)
    .execute();
}

/** The user who was signed in when the contract was accepted. */
export function findAcceptingUser({ database }: UnitContext, id: string) {
  return database
    .selectFrom('contracts')
    .innerJoin('users', 'users.id', 'contracts.acceptedByUserId')
    .select(['users.displayName', 'users.email'])
    .where('contracts.id', '=', id)
    .executeTakeFirst();
}

export function findContractStatuses({ database, unit }: UnitContext, studentId: string) {
  return database
    .selectFrom('documents')
    .innerJoin('contracts', 'contracts.id', 'documents.id')
    .leftJoin('enrolments', 'enrolments.id', 'documents.enrolmentId')
    .select(['documents.id', contractStatus.as('status')])
    .where('documents.unitId', '=', unit.id)
    .where('documents.studentId', '=', studentId)
    .execute();
}
