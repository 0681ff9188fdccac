import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';

type SeatHold = Schemas['SeatHold'];

/** Returns a function that says where a hold stands, such as "No. 2 in line" or "Held until 20 Mar". */
export function useDescribeHold(): (hold: SeatHold) => string {
  const { t } = useTranslation('seatHolds');
  const { formatDate, formatDateTime } = useFormatter();

  function formatDeadline({ kind, expiresAt, endDate }: SeatHold): string | null {
    if (kind === 'renewal') return endDate && formatDate(endDate, 'short');
    return expiresAt && formatDateTime(expiresAt);
  }

  return (hold) => t(`status.${hold.status}`, { position: hold.position, deadline: formatDeadline(hold) });
}
