import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import type { Tone } from '@/common/theme';

const toneByStatus: Record<Schemas['MessageStatus'], Tone> = {
  queued: 'warning',
  opened_on_phone: 'neutral',
  sent: 'info',
  delivered: 'primary',
  read: 'success',
  not_sent: 'error',
};

export function MessageStatusBadge({ status }: { status: Schemas['MessageStatus'] }): ReactElement {
  const { t } = useTranslation('messaging');
  return <Badge label={t(`statuses.${status}`)} tone={toneByStatus[status]} />;
}
