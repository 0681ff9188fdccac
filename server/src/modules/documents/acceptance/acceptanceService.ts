import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors/httpErrors.js';
import type { DocumentRow } from '../queries.js';
import type { Document } from '../schemas.js';
import { getDocument, getDocumentRow, publishStudentEvents, recordDocumentActivity } from '../service.js';
import { findAcceptanceBlocker, isMinorStudent, isPayer } from '../toDocument.js';
import { withdrawContractRequests } from './notificationService.js';
import { storeAcceptance, updateContractRow, type AcceptanceValues } from './queries.js';

export async function getContractRow(context: UnitContext, id: string): Promise<DocumentRow> {
  const row = await getDocumentRow(context, id);
  if (!row.status) throw new NotFoundError('contract', id);
  return row;
}

export function assertAcceptable(context: UnitContext, row: DocumentRow): void {
  const { id, status } = row;
  if (status && status !== 'awaiting')
    throw new ConflictError(`contract_${status}`, `contract ${id} has status ${status}`);
  const blocker = findAcceptanceBlocker(context, row);
  if (blocker) throw new ConflictError(`contract_${blocker}`, `contract ${id} is blocked by ${blocker}`);
}

function assertActorIsAdultPayer(context: UnitContext, row: DocumentRow): void {
  if (context.actor.personId === row.studentId && isMinorStudent(context, row)) {
    throw new ForbiddenError(`student ${row.studentId} is a minor`, 'minor_cannot_accept');
  }
  if (!isPayer(context, row)) {
    throw new ForbiddenError(`the caller is not the payer of contract ${row.id}`, 'only_payer_accepts');
  }
}

export async function recordAcceptance(
  context: UnitContext,
  { id, studentId }: Pick<Document, 'id' | 'studentId'>,
  acceptance: AcceptanceValues,
): Promise<void> {
  await storeAcceptance(context, id, acceptance);
  await withdrawContractRequests(context, studentId);
}

/** The caller has checked who is accepting. */
export async function acceptElectronically(
  context: UnitContext,
  row: DocumentRow,
  acceptance: AcceptanceValues,
): Promise<void> {
  assertAcceptable(context, row);
  await recordAcceptance(context, row, acceptance);
  await recordDocumentActivity(context, 'contract_accepted', row);
  await publishStudentEvents(context, [row]);
}

/** In the payer's own session, or in that of a staff member who has handed over the desk's phone. */
export async function acceptContract(
  context: UnitContext,
  id: string,
  signer: Omit<AcceptanceValues, 'method'>,
): Promise<Document> {
  const row = await getContractRow(context, id);
  const method = hasPermission(context.actor, 'documents.manage') ? 'desk' : 'portal';
  if (method === 'portal') assertActorIsAdultPayer(context, row);
  await acceptElectronically(context, row, { ...signer, method });
  return getDocument(context, id);
}

/** An acceptance stays on record. The enrolment and its invoices do not change. */
export async function voidContract(context: UnitContext, id: string, reason: string): Promise<Document> {
  const row = await getContractRow(context, id);
  if (row.status === 'void') throw new ConflictError('contract_void', `contract ${id} is already void`);
  await updateContractRow(context, id, { voidedAt: context.now, voidReason: reason });
  await withdrawContractRequests(context, row.studentId);
  await recordDocumentActivity(context, 'contract_voided', row);
  await publishStudentEvents(context, [row]);
  return getDocument(context, id);
}
