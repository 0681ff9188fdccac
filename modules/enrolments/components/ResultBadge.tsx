import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';

export function ResultBadge({ result }: Pick<Schemas['Enrolment'], 'result'>): ReactElement {
  const { t } = useTranslation('enrolments');
  if (!result) return <Badge label={t('result.none')} />;
  return <Badge label={t(`result.${result}`)} tone={result === 'passed' ? 'success' : 'error'} />;
}
