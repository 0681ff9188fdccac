import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/ApiError';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { OrphanedDraftNotice } from '../components/OrphanedDraftNotice';
import { OutboxStatus } from '../components/OutboxStatus';
import { RosterEditor } from '../components/RosterEditor';
import { useRosterQuery } from '../hooks/useRosterQuery';

export function RosterScreen(): ReactElement {
  const { t } = useTranslation('attendance');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRosterQuery(id);

  if (hasContent(query)) return <RosterEditor storedRoster={query.data} query={query} />;
  return (
    <ScrollScreen title={t('title')}>
      <OutboxStatus lessonId={id} />
      {hasErrorCode(query.error, 'not_found') && <OrphanedDraftNotice lessonId={id} />}
      <QueryFallback query={query} skeleton={[9]} />
    </ScrollScreen>
  );
}
