import { differenceInYears } from 'date-fns';
import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { getUnitDate } from '../../values/dates.js';
import { ADULT_AGE } from '../people/index.js';
import type { Acceptance, Contract } from './acceptance/schemas.js';
import type { DocumentRow } from './queries.js';
import type { Document, DocumentAction } from './schemas.js';

/** A student without a birth date counts as an adult. */
export function isMinorStudent({ today }: UnitContext, { studentBirthDate }: DocumentRow): boolean {
  return studentBirthDate !== null && differenceInYears(today, studentBirthDate) < ADULT_AGE;
}

export function isPayer({ actor }: UnitContext, { payer }: DocumentRow): boolean {
  return payer !== null && [actor.guardianId, actor.personId].includes(payer.id);
}

export function findAcceptanceBlocker(context: UnitContext, row: DocumentRow): Contract['blocker'] {
  if (row.status !== 'awaiting') return null;
  if (row.payer?.id !== row.currentPayerId) return 'payer_changed';
  return row.payer.kind === 'student' && isMinorStudent(context, row) ? 'payer_is_minor' : null;
}

export function wasRemindedToday({ unit, today }: UnitContext, { remindedAt }: DocumentRow): boolean {
  return remindedAt !== null && getUnitDate(remindedAt, unit.timeZone) === today;
}

export function canReachPayer({ payer }: DocumentRow, hasWhatsApp: boolean): boolean {
  return Boolean(payer?.hasLogin || payer?.email || (payer?.whatsAppPhone && hasWhatsApp));
}

function listAllowedActions(context: UnitContext, row: DocumentRow): DocumentAction[] {
  const { kind, status } = row;
  const isAcceptable = status === 'awaiting' && !findAcceptanceBlocker(context, row);
  if (!hasPermission(context.actor, 'documents.manage')) {
    return isAcceptable && isPayer(context, row) ? ['accept'] : [];
  }
  const isReachable = canReachPayer(row, context.adapters.whatsAppSender !== null);
  const conditions: [DocumentAction, boolean][] = [
    ['acceptAtDesk', isAcceptable],
    ['sendLink', isAcceptable],
    ['remind', isAcceptable && isReachable && !wasRemindedToday(context, row)],
    ['revokeLinks', row.hasLinks && (status === 'awaiting' || status === 'accepted')],
    ['addSignedCopy', kind === 'certificate' || (kind === 'contract' && status !== 'void')],
    ['void', kind === 'contract' && status !== 'void'],
    ['edit', kind === 'attachment'],
  ];
  return conditions.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
}

export function toAcceptance(row: DocumentRow): Acceptance | null {
  const { acceptedAt, acceptanceMethod: method, acceptedName: fullName, ipAddress, fileSha256 } = row;
  return acceptedAt && method && fileSha256 ? { acceptedAt, method, fullName, ipAddress, fileSha256 } : null;
}

function toContractDetails(context: UnitContext, row: DocumentRow): Contract {
  return {
    payerName: row.payer?.name ?? '',
    isCompanyPayer: row.payer?.kind === 'company',
    terms: row.terms,
    isLegacy: row.isLegacy === true,
    blocker: findAcceptanceBlocker(context, row),
    acceptance: toAcceptance(row),
    remindedAt: row.remindedAt,
    voidReason: row.voidReason,
  };
}

export function toDocument(context: UnitContext, row: DocumentRow): Document {
  return {
    ...row,
    contract: row.status && toContractDetails(context, row),
    allowedActions: listAllowedActions(context, row),
  };
}
