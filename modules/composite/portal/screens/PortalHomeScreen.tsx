import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { QueryView } from '@/common/feedback/QueryView';
import type { SkeletonBlock } from '@/common/feedback/Skeleton';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { UnitLogo } from '@/modules/branding';
import { LessonRow } from '@/modules/classes';
import { FamilySeatOffers } from '@/modules/enrolments';
import { ContractsToAccept } from '@/modules/documents';
import { ScoreBadge } from '@/modules/grades';
import { BalanceCard } from '../components/BalanceCard';
import { NextLessonCard } from '../components/NextLessonCard';
import { PortalScreen } from '../components/PortalScreen';
import { ProgressCards } from '../components/ProgressCards';
import { usePortalStudent } from '../hooks/usePortalStudent';

const homeSkeleton: SkeletonBlock[] = ['card', 'card', 'twoTiles', 3];

function HomeSections({
  home,
  balanceCard,
}: {
  home: Schemas['StudentHome'];
  balanceCard: ReactNode;
}): ReactElement {
  const { t } = useTranslation('portal');
  const { formatDate } = useFormatter();
  const { nextLesson, otherLessons } = home;
  const transcriptLink = { label: t('transcript.title'), onPress: () => router.navigate('/transcript') };

  return (
    <>
      <NextLessonCard lesson={nextLesson} showsClassName={home.classNames.length > 1} />
      <ContractsToAccept />
      {balanceCard}
      <ProgressCards home={home} />
      <Section title={t('home.latestGrades')} action={transcriptLink}>
        <RowGroup>
          {home.latestScores.length === 0 && (
            <ListRow title={t('home.noGrades')} subtitle={t('home.noGradesHint')} lineCount={2} />
          )}
          {home.latestScores.map(({ assessmentId, title, date, className, score }) => (
            <ListRow
              key={assessmentId}
              title={title}
              subtitle={joinDetails(formatDate(date), home.classNames.length !== 1 && className)}
              trailing={<ScoreBadge score={score} />}
            />
          ))}
        </RowGroup>
      </Section>
      {otherLessons.length > 0 && (
        <Section title={t('home.comingLessons')}>
          <RowGroup>
            {otherLessons.map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} layout="date" />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function PortalHomeScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { user, unit } = useSession();
  const openUrl = useOpenUrl();
  const { student, query: portalQuery } = usePortalStudent();
  const schoolPhone = portalQuery.data?.schoolPhone;
  const homeQuery = useApiQuery(
    '/students/{id}/home',
    { path: { id: student?.id ?? '' } },
    { enabled: student !== undefined },
  );
  const balanceQuery = useApiQuery('/portal/balance', {});
  const students = portalQuery.data?.students ?? [];
  const classNames = homeQuery.data?.classNames ?? [];
  const classLabel =
    classNames.length > 1 ? t('home.classCount', { count: classNames.length }) : classNames[0];
  // With several children, the switcher names the selected one.
  const hasOneChild = students.length === 1 && student?.id !== user.personId;
  const childName = hasOneChild && student && getFirstName(student.fullName);
  const hasBalance =
    students.some(({ hasFinanceAccess }) => hasFinanceAccess) || Boolean(balanceQuery.data?.account);
  const balanceCard = hasBalance && (
    <QueryView query={balanceQuery} skeleton={['card']}>
      {(balance) => <BalanceCard balance={balance} hasSeveralStudents={students.length > 1} />}
    </QueryView>
  );

  return (
    <PortalScreen
      logo={<UnitLogo />}
      skeleton={homeSkeleton}
      isReadOnlyOffline={Boolean(balanceQuery.data?.balancesDue.length)}
      title={t('home.greeting', { name: getFirstName(user.displayName) })}
      subtitle={joinDetails(childName, classLabel, unit.name)}
      actions={
        schoolPhone ? (
          <IconButton
            icon="logo-whatsapp"
            label={t('messageSchool')}
            onPress={() => openUrl(createWhatsAppUrl(schoolPhone))}
          />
        ) : null
      }
    >
      {() => (
        <>
          <FamilySeatOffers />
          <QueryView query={homeQuery} skeleton={homeSkeleton}>
            {(home) => <HomeSections home={home} balanceCard={balanceCard} />}
          </QueryView>
        </>
      )}
    </PortalScreen>
  );
}
