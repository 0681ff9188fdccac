import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Screen } from '@/common/components/layout/Screen';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FamilyLessonRow } from '../components/FamilyLessonRow';
import { useChildNames } from '../hooks/useChildNames';

function LessonCard({ lesson }: { lesson: Schemas['FamilyLesson'] }): ReactElement {
  const { t } = useTranslation(['portal', 'classes']);
  const { formatDate } = useFormatter();
  const childNames = useChildNames()(lesson.studentIds);
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text variant="section" shrinks>
          {joinDetails(childNames, lesson.className)}
        </Text>
        {lesson.status === 'cancelled' && (
          <Badge label={t('classes:calendar.lesson.cancelled')} tone="error" />
        )}
      </Row>
      <DetailRow label={t('agenda.date')} value={formatDate(lesson.date, 'weekday')} />
      <DetailRow label={t('agenda.time')} value={`${lesson.start}–${lesson.end}`} />
      <DetailRow label={t('agenda.teacher')} value={lesson.teacherName} />
      {lesson.room ? <DetailRow label={t('agenda.room')} value={lesson.room} /> : null}
    </Card>
  );
}

/** The coming lessons of the whole family, under the lesson that a notification opened. */
export function FamilyAgendaScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { formatRelativeDate } = useFormatter();
  const { lessonId } = useLocalSearchParams<{ lessonId?: string }>();
  const lessons = useApiList('/portal/lessons', { query: {} });
  const openedQuery = useApiQuery(
    '/portal/lessons',
    { query: { lessonId, limit: 1 } },
    { enabled: Boolean(lessonId) },
  );
  const openedLesson = openedQuery.data?.items[0];
  return (
    <Screen title={t('agenda.title')}>
      <PagedList
        list={lessons}
        header={openedLesson && <LessonCard lesson={openedLesson} />}
        getKey={({ id }) => id}
        getGroupTitle={({ date }) => formatRelativeDate(date)}
        renderRow={(lesson) => <FamilyLessonRow lesson={lesson} layout="time" />}
        empty={<EmptyState icon="calendar" title={t('home.noLesson')} message={t('agenda.emptyMessage')} />}
      />
    </Screen>
  );
}
