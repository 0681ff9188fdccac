import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { JoinLessonButton } from '@/modules/classes';
import { FamilyMakeUps } from '@/modules/absences';
import { ScoreBadge } from '@/modules/grades';
import { HomeworkRow } from '@/modules/homework';
import { FamilyPackages } from '@/modules/hourPackages';
import { NotificationRow } from '@/modules/notifications';
import { useChildNames } from '../hooks/useChildNames';
import type { PortalStudent } from '../hooks/usePortalStudent';
import { ChildrenSection } from './ChildrenSection';
import { FamilyLessonRow } from './FamilyLessonRow';
import { NextLessonCard } from './NextLessonCard';
import { ProgressCards } from './ProgressCards';

function LatestGrades({ scores }: { scores: Schemas['FamilyHome']['latestScores'] }): ReactElement {
  const { t } = useTranslation('portal');
  const { formatDate } = useFormatter();
  const getChildNames = useChildNames();
  return (
    <Section
      title={t('home.latestGrades')}
      action={{ label: t('transcript.title'), onPress: () => router.navigate('/transcript') }}
    >
      <RowGroup>
        {scores.length === 0 && (
          <ListRow title={t('home.noGrades')} subtitle={t('home.noGradesHint')} lineCount={2} />
        )}
        {scores.map(({ studentId, assessmentId, title, date, className, score }) => (
          <ListRow
            key={`${studentId} ${assessmentId}`}
            title={title}
            subtitle={joinDetails(getChildNames([studentId]), className, formatDate(date))}
            lineCount={2}
            trailing={<ScoreBadge score={score} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function UpcomingHomework({ items }: { items: Schemas['HomeworkSummary'][] }): ReactElement {
  const { t } = useTranslation('homework');
  const getChildNames = useChildNames();
  return (
    <Section title={t('title')}>
      <RowGroup>
        {items.map((homework) => (
          <HomeworkRow
            key={homework.id}
            homework={homework}
            detail={getChildNames(homework.students.map(({ studentId }) => studentId)) || homework.className}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface HomeSectionsProps {
  home: Schemas['FamilyHome'];
  students: PortalStudent[];
  balanceCard: ReactNode;
}

export function HomeSections({ home, students, balanceCard }: HomeSectionsProps): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const { nextLesson, otherLessons, classes, latestNotifications } = home;
  const nextHomework = home.homework.filter(({ dueLesson }) => dueLesson && dueLesson.id === nextLesson?.id);
  const laterHomework = home.homework.filter((homework) => !nextHomework.includes(homework));
  return (
    <>
      <NextLessonCard lesson={nextLesson} homework={nextHomework} />
      {nextLesson && <JoinLessonButton lesson={nextLesson} />}
      {balanceCard}
      {students.length > 1 ? (
        <ChildrenSection students={students} classes={classes} />
      ) : (
        classes.map((progress) => (
          <Section key={progress.classId} title={progress.className}>
            <ProgressCards progress={progress} />
          </Section>
        ))
      )}
      {laterHomework.length > 0 && <UpcomingHomework items={laterHomework} />}
      <FamilyPackages />
      <FamilyMakeUps />
      {latestNotifications.length > 0 && (
        <Section
          title={t('home.latest')}
          action={{ label: t('common:seeAll'), onPress: () => router.push('/notifications') }}
        >
          <RowGroup>
            {latestNotifications.map((notification) => (
              <NotificationRow key={notification.id} notification={notification} />
            ))}
          </RowGroup>
        </Section>
      )}
      <LatestGrades scores={home.latestScores} />
      {otherLessons.length > 0 && (
        <Section
          title={t('home.comingLessons')}
          action={{ label: t('agenda.title'), onPress: () => router.push('/agenda') }}
        >
          <RowGroup>
            {otherLessons.map((lesson) => (
              <FamilyLessonRow key={lesson.id} lesson={lesson} layout="date" />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
