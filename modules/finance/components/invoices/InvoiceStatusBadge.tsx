import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import type { Tone } from '@/common/theme';
import { getDisplayStatus } from '../../invoiceLabels';

const toneByStatus: Record<Schemas['InvoiceStatus'], Tone> = {
  open: 'primary',
  partial: 'info',
  paid: 'success',
  cancelled: 'neutral',
};

export function InvoiceStatusBadge({
  invoice,
}: {
  invoice: Pick<Schemas['Invoice'], 'status' | 'renegotiatedToInvoiceId'>;
}): ReactElement {
  const { t } = useTranslation('finance');
  return <Badge label={t(`status.${getDisplayStatus(invoice)}`)} tone={toneByStatus[invoice.status]} />;
}
