import { hasPermission, type RoleHolder } from '../../../access/roles.js';
import type { HoldRow } from './holdQueries.js';
import type { SeatHold, SeatHoldAction } from './holdSchemas.js';

type ActionsByStatus = Partial<Record<SeatHold['status'], SeatHoldAction[]>>;

const payerActions: ActionsByStatus = { waiting: ['decline'], held: ['accept', 'decline'] };

const staffActionsByKind: Record<SeatHold['kind'], ActionsByStatus> = {
  waiting_list: {
    waiting: ['enrol', 'prioritize', 'withdraw'],
    held: ['enrol', 'extend', 'withdraw'],
    declined: ['rejoin', 'withdraw'],
    expired: ['rejoin', 'withdraw'],
  },
  renewal: {
    held: ['extend', 'withdraw'],
    declined: ['extend', 'withdraw'],
    expired: ['extend', 'withdraw'],
  },
};

export function listHoldActions(actor: RoleHolder, { kind, status, canAnswer }: HoldRow): SeatHoldAction[] {
  const staffActions = hasPermission(actor, 'enrolments.manage') ? staffActionsByKind[kind][status] : [];
  return [...((canAnswer && payerActions[status]) || []), ...(staffActions ?? [])];
}
