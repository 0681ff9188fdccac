import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGE_SIZE, useAllPages } from '@/common/api/hooks/useAllPages';
import { useApiList } from '@/common/api/hooks/useApiList';
import { StudentTranscript } from '@/modules/grades';
import { ClassRecord } from '../components/ClassRecord';
import { PortalScreen } from '../components/PortalScreen';
import { selectPortalStudent } from '../hooks/usePortalStudent';

/** Requests the scores of every class at once, in parallel with the transcript. */
function DetailedTranscript({ studentId }: { studentId: string }): ReactElement {
  const scores = useAllPages(
    useApiList('/students/{id}/grades', { path: { id: studentId }, query: { limit: MAX_PAGE_SIZE } }),
  );
  return (
    <StudentTranscript
      studentId={studentId}
      renderDetails={(item) => <ClassRecord studentId={studentId} item={item} scores={scores} />}
    />
  );
}

export function PortalTranscriptScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  // A link selects its student once, after which the switcher decides again.
  useEffect(() => {
    if (!studentId) return;
    selectPortalStudent(studentId);
    router.setParams({ studentId: undefined });
  }, [studentId]);
  return (
    <PortalScreen title={t('transcript.title')} skeleton={['page']}>
      {(student) => <DetailedTranscript studentId={student.id} />}
    </PortalScreen>
  );
}
