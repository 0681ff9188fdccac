import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useGreeting } from '@/common/hooks/useGreeting';
import { useNow } from '@/common/hooks/useNow';
import { useSession } from '@/common/session/useSession';
import {
  countUnsentLessons,
  DraftNotices,
  getSyncState,
  OutboxStatus,
  useOutbox,
} from '@/modules/attendance';
import { UnitLogo } from '@/modules/branding';
import { LessonRequests, TeacherPackages } from '@/modules/hourPackages';
import { NotificationsButton } from '@/modules/notifications';
import { InboxButton } from '@/modules/inbox';
import { FeaturedLessonCard } from '../components/FeaturedLessonCard';
import { LessonSection } from '../components/LessonSection';
import { groupLessons } from '../groupLessons';

function TeacherLessons({ rosters }: { rosters: Schemas['Roster'][] }): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const { personId } = useSession().user;
  const outbox = useOutbox();
  const now = useNow();
  const { featured, overdue, upcoming, recent } = groupLessons(rosters, outbox, now);
  const listedLessonIds = [featured ?? [], overdue, upcoming].flat().map((roster) => roster.id);

  return (
    <>
      <DraftNotices listedLessonIds={listedLessonIds} />
      {featured ? (
        <FeaturedLessonCard
          roster={featured}
          syncState={getSyncState(featured, outbox)}
          hasStarted={new Date(featured.startsAt) <= now}
        />
      ) : (
        <EmptyState icon="calendar" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
      )}
      {recent.length > 0 && overdue.length === 0 && countUnsentLessons(outbox) === 0 && (
        <Row gap="sm" justify="center">
          <Icon name="cloud-done-outline" size="sm" color="success" />
          <Text variant="secondary" color="secondaryText" shrinks>
            {t('sync.upToDate')}
          </Text>
        </Row>
      )}
      <LessonRequests />
      <LessonSection title={t('home.overdue')} rosters={overdue} icon="alert-outline" tone="warning" />
      <LessonSection
        title={t('home.upcoming')}
        rosters={upcoming}
        icon="calendar-outline"
        tone="primary"
        action={{ label: t('common:seeAll'), onPress: () => router.navigate('/classes?view=agenda') }}
      />
      {personId && <TeacherPackages teacherId={personId} />}
      <LessonSection title={t('home.recent')} rosters={recent} icon="checkmark-done" tone="neutral" />
    </>
  );
}

export function TeacherHomeScreen(): ReactElement {
  const { unit } = useSession();
  const { formatDate, getToday } = useFormatter();
  const scheduleQuery = useApiQuery('/teacher-schedule', {});

  return (
    <ScrollScreen
      logo={<UnitLogo />}
      title={useGreeting()}
      subtitle={joinDetails(formatDate(getToday(), 'weekday'), unit.name)}
      actions={
        <>
          <InboxButton />
          <NotificationsButton />
        </>
      }
    >
      <OutboxStatus />
      <QueryView query={scheduleQuery} skeleton={['card', 2, 4]}>
        {({ rosters }) => <TeacherLessons rosters={rosters} />}
      </QueryView>
    </ScrollScreen>
  );
}
