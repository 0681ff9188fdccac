import type { Schemas } from '@/common/api/types';

export type OrderAction =
  'submit' | 'price' | 'confirm' | 'receive' | 'edit' | 'reprice' | 'ungroup' | 'cancel';

export interface OrderActions {
  /** The action that moves the order on, when it is this user's turn. */
  next: OrderAction | null;
  others: OrderAction[];
}

/** What the server lets `role` do with an order. */
export function getOrderActions(
  { status, groupId }: Pick<Schemas['Order'], 'status' | 'groupId'>,
  role: Schemas['Role'],
): OrderActions {
  const isFranchisor = role === 'franchisor';
  if (status === 'received' || status === 'cancelled') return { next: null, others: [] };
  if (status === 'draft') return { next: 'submit', others: ['edit', 'cancel'] };
  if (status === 'confirmed') return { next: 'receive', others: isFranchisor ? ['cancel'] : [] };
  if (!isFranchisor) return { next: null, others: ['cancel'] };
  const others: OrderAction[] = groupId ? ['ungroup', 'cancel'] : ['cancel'];
  return status === 'priced'
    ? { next: 'confirm', others: ['reprice', ...others] }
    : { next: 'price', others };
}
