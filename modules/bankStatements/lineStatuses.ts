import type { Schemas } from '@/common/api/types';

export type LineStatus = Schemas['BankLineStatus'];
type Statement = Schemas['BankStatement'];

/** In the order in which staff work through them. */
export const lineStatuses: LineStatus[] = ['to_check', 'matched', 'unknown', 'debit', 'recorded', 'ignored'];

export function getStatusTotal({ totals }: Statement, status: LineStatus): Statement['totals'][number] {
  return totals.find((total) => total.status === status) ?? { status, count: 0, amount: '0' };
}

/** `selectedStatus` while it has lines, else the first status that has. */
export function resolveStatus(statement: Statement, selectedStatus: LineStatus): LineStatus {
  return (
    [selectedStatus, ...lineStatuses].find((status) => getStatusTotal(statement, status).count > 0) ??
    selectedStatus
  );
}
