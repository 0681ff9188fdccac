import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/common/components/content/Badge';
import { markAppearances, type Mark } from '../marks';

export function MarkBadge({ mark }: { mark: Mark | null }): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <Badge tone={mark ? markAppearances[mark]?.tone : 'neutral'} label={t(`marks.${mark ?? 'unmarked'}`)} />
  );
}
