import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';

/** What became of the payer's "I've paid". */
export function TransferNotice({
  status,
}: {
  status: Schemas['Checkout']['noticeStatus'];
}): ReactElement | null {
  const { t } = useTranslation('checkout');
  if (!status) return null;
  return <Notice tone={status === 'declined' ? 'warning' : 'info'} message={t(`transfer.${status}`)} />;
}
