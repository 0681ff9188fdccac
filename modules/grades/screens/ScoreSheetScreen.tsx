import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { ScoreSheetEditor } from '../components/ScoreSheetEditor';

export function ScoreSheetScreen(): ReactElement {
  const { t } = useTranslation('grades');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/assessments/{id}/grades', { path: { id } });

  if (hasContent(query)) return <ScoreSheetEditor sheet={query.data} query={query} />;
  return (
    <ScrollScreen title={t('title')}>
      <QueryFallback query={query} skeleton={['card', 8]} />
    </ScrollScreen>
  );
}
