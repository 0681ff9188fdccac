import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/common/components/content/Badge';

export function PayStatusBadge({ isApproved }: { isApproved: boolean }): ReactElement {
  const { t } = useTranslation('teacherPay');
  return <Badge label={t(isApproved ? 'approved' : 'draft')} tone={isApproved ? 'success' : 'warning'} />;
}
