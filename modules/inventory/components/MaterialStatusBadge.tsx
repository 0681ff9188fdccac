import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { toneByMaterialStatus } from '../materialAppearance';

export function MaterialStatusBadge({ status }: { status: Schemas['MaterialStatus'] }): ReactElement {
  const { t } = useTranslation('inventory');
  return <Badge label={t(`status.${status}`)} tone={toneByMaterialStatus[status]} />;
}
