import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';

const toneByStatus = { upcoming: 'info', running: 'success', ended: 'warning', closed: 'neutral' } as const;

export function ClassStatusBadge({ status }: { status: Schemas['ClassStatus'] }): ReactElement {
  const { t } = useTranslation('classes');
  return <Badge label={t(`status.${status}`)} tone={toneByStatus[status]} />;
}
