import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import type { Tone } from '@/common/theme';

const toneByStatus: Record<Schemas['HomeworkStatus'], Tone> = {
  pending: 'warning',
  submitted: 'info',
  done: 'success',
};

export function StatusBadge({ status }: { status: Schemas['HomeworkStatus'] }): ReactElement {
  const { t } = useTranslation('homework');
  return <Badge tone={toneByStatus[status]} label={t(`statuses.${status}`)} />;
}
