import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { CompletedClasses } from '../components/CompletedClasses';
import { TermProgress } from '../components/TermProgress';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormatter();
  const { shareDownload } = useShareDownload();
  const { id, classId } = useLocalSearchParams<{ id: string; classId?: string }>();
  const [selectedClassId, setSelectedClassId] = useState(classId);
  const progressQuery = useApiQuery('/students/{id}/progress', { path: { id } });
  const { studentName, terms = [] } = progressQuery.data ?? {};
  const term = terms.find((candidate) => candidate.classId === selectedClassId) ?? terms[0];
  const firstTerm = terms[terms.length - 1];

  const shareButton = term && (
    <IconButton
      icon="share-outline"
      label={t('shareReport')}
      onPress={() =>
        shareDownload(
          '/students/{id}/progress/{classId}/pdf',
          { path: { id, classId: term.classId } },
          t('fileName', { name: studentName }),
        )
      }
    />
  );

  return (
    <ScrollScreen
      title={studentName ? t('studentTitle', { name: getFirstName(studentName) }) : t('title')}
      subtitle={
        firstTerm &&
        joinDetails(term?.language, t('since', { date: formatDate(firstTerm.startDate, 'month') }))
      }
      actions={shareButton}
      toolbar={
        terms.length > 1 && (
          <FilterChips
            options={terms.map((option) => ({
              value: option.classId,
              label: joinDetails(option.className, formatDate(option.startDate, 'month')),
            }))}
            value={term?.classId}
            onChange={setSelectedClassId}
          />
        )
      }
    >
      <QueryView query={progressQuery} skeleton={['card', 4, 'card']}>
        {({ completedClasses }) => (
          <>
            {term ? (
              <TermProgress term={term} isLatest={term === terms[0]} />
            ) : (
              <EmptyState icon="trending-up" title={t('emptyTitle')} message={t('emptyMessage')} />
            )}
            {completedClasses.length > 0 && <CompletedClasses classes={completedClasses} />}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
