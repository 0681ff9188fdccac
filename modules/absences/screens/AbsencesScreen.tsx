import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { AbsenceCard } from '../components/AbsenceCard';
import { ReportableLessons } from '../components/ReportableLessons';

const views = ['lessons', 'makeUps'] as const;

function Absences({ studentId }: { studentId?: string }): ReactElement {
  const { t } = useTranslation('absences');
  return (
    <PagedList
      list={useApiList('/absences', { query: { studentId } })}
      hasCardRows
      getKey={(absence) => `${absence.lessonId} ${absence.studentId}`}
      renderRow={(absence) => <AbsenceCard absence={absence} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          title={t('makeUps.emptyTitle')}
          message={t('makeUps.emptyMessage')}
        />
      }
    />
  );
}

/** Every child of a family, or the one student whom `studentId` names. */
export function AbsencesScreen(): ReactElement {
  const { t } = useTranslation('absences');
  const params = useLocalSearchParams<{ studentId?: string; lessonId?: string; view?: string }>();
  const view = views.find((value) => value === params.view) ?? 'lessons';

  return (
    <Screen
      title={t('title')}
      subtitle={view === 'lessons' ? t('lessons.hint') : t('makeUps.hint')}
      isReadOnlyOffline
      toolbar={
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
    >
      {view === 'lessons' ? (
        <ReportableLessons
          studentId={params.studentId}
          lessonId={params.lessonId}
          onEarnMakeUp={() => router.setParams({ view: 'makeUps' })}
        />
      ) : (
        <Absences studentId={params.studentId} />
      )}
    </Screen>
  );
}
