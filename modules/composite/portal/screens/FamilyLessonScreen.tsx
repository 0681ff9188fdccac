import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { formatRoom } from '@/common/format/room';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { LessonAbsences } from '@/modules/absences';
import { JoinLessonButton, LevelTile } from '@/modules/classes';
import { HomeworkSection } from '@/modules/homework';
import { getLessonName } from '../getLessonName';
import { useChildNames } from '../hooks/useChildNames';

function PrivateLessonLinks({ lesson }: { lesson: Schemas['FamilyLesson'] }): ReactElement {
  const { t } = useTranslation(['hourPackages', 'absences']);
  const packagePath = `/hour-packages/${lesson.classId}`;
  return (
    <RowGroup>
      {lesson.status === 'scheduled' && (
        <ListRow
          leading={<IconTile icon="person-remove-outline" tone="warning" />}
          title={t('absences:cantCome')}
          subtitle={t('cancel.ask')}
          onPress={() => router.push(`${packagePath}?cancelLessonId=${lesson.id}`)}
        />
      )}
      <ListRow
        leading={<IconTile icon="swap-horizontal-outline" tone="accent" />}
        title={t('title')}
        subtitle={t('row.manage')}
        lineCount={2}
        onPress={() => router.push(packagePath)}
      />
    </RowGroup>
  );
}

function LessonDetails({ lesson }: { lesson: Schemas['FamilyLesson'] }): ReactElement {
  const { t } = useTranslation(['portal', 'attendance', 'absences']);
  const { formatRelativeDate } = useFormatter();
  const { unit } = useSession();
  const childNames = useChildNames()(lesson.studentIds);
  const { holidayName, room, topic } = lesson;
  const isCancelled = lesson.status === 'cancelled';
  return (
    <>
      <RecordHeading
        leading={
          lesson.isPrivate ? (
            <IconTile icon="person-outline" tone="accent" size="large" />
          ) : (
            <LevelTile level={lesson.level} size="large" />
          )
        }
        title={getLessonName(lesson)}
        subtitle={childNames || unit.name}
      />
      {isCancelled && (
        <Notice
          tone="error"
          message={holidayName ? t('agenda.cancelledByHoliday', { holidayName }) : t('agenda.cancelled')}
        />
      )}
      {!isCancelled && lesson.isReplacement && <Notice message={t('agenda.replacement')} />}
      <JoinLessonButton lesson={lesson} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title={formatRelativeDate(lesson.date)}
          subtitle={joinDetails(
            `${lesson.start}–${lesson.end}`,
            t('home.minutes', { minutes: lesson.minutes }),
          )}
          lineCount={2}
        />
        {room ? (
          <ListRow
            leading={<IconTile icon="location-outline" />}
            title={formatRoom(room)}
            subtitle={unit.name}
            lineCount={2}
          />
        ) : null}
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title={lesson.teacherName}
          subtitle={t(lesson.hasSubstitute ? 'attendance:roster.substitute' : 'attendance:roster.teacher')}
          lineCount={2}
        />
        {topic ? (
          <ListRow
            leading={<IconTile icon="reader-outline" />}
            title={topic}
            subtitle={t('agenda.topic')}
            lineCount={6}
          />
        ) : null}
        {lesson.isMakeUp && (
          <ListRow
            leading={<IconTile icon="swap-horizontal-outline" tone="info" />}
            title={t('absences:views.makeUps')}
            subtitle={t('absences:makeUps.manage')}
            lineCount={2}
            onPress={() => router.push('/absences?view=makeUps')}
          />
        )}
      </RowGroup>
      {lesson.isPrivate ? <PrivateLessonLinks lesson={lesson} /> : <LessonAbsences lessonId={lesson.id} />}
      <HomeworkSection filter={{ lessonId: lesson.id }} />
    </>
  );
}

export function FamilyLessonScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/portal/lessons', { query: { lessonId: id, limit: 1 } });
  return (
    <ScrollScreen title={t('agenda.lesson')}>
      <QueryView query={query} skeleton={['card', 3]}>
        {({ items: [lesson] }) =>
          lesson ? (
            <LessonDetails lesson={lesson} />
          ) : (
            <EmptyState
              icon="calendar"
              title={t('agenda.missingTitle')}
              message={t('agenda.missingMessage')}
              action={{ label: t('agenda.title'), onPress: () => router.replace('/agenda') }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
