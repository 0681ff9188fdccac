import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';

export function StatementBadge({
  statement,
}: {
  statement: Schemas['RoyaltyStatementSummary'];
}): ReactElement {
  const { t } = useTranslation('royalties');
  return statement.id ? (
    <Badge label={t('issued')} tone="success" />
  ) : (
    <Badge label={t('draft')} tone="warning" />
  );
}
