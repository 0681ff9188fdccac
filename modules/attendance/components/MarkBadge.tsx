import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/common/components/content/Badge';
import { markAppearances, type Mark } from '../marks';

export function MarkBadge({ mark, isMadeUp }: { mark: Mark | null; isMadeUp?: boolean }): ReactElement {
  const { t } = useTranslation(['attendance', 'absences']);
  if (isMadeUp) return <Badge tone="success" label={t('absences:madeUp')} />;
  return (
    <Badge tone={mark ? markAppearances[mark]?.tone : 'neutral'} label={t(`marks.${mark ?? 'unmarked'}`)} />
  );
}
