import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { usePermissions } from '@/common/session/usePermissions';

const payerKinds: Schemas['ContactKind'][] = ['guardian', 'student', 'company'];

/** What the contact owes, for the office. Undefined for a contact who cannot be a payer. */
export function usePayerAccount({ id, kind }: Schemas['Contact']): Schemas['PayerAccount'] | undefined {
  const enabled = usePermissions().hasPermission('payments.take') && payerKinds.includes(kind);
  return useApiQuery('/payers/{id}/account', { path: { id } }, { enabled }).data;
}
