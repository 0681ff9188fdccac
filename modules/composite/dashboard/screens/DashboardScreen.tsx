import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useGreeting } from '@/common/hooks/useGreeting';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';
import { ActivityRow } from '@/modules/activity';
import { DraftNotices, OutboxStatus } from '@/modules/attendance';
import { TaskSection } from '@/modules/tasks';
import { FirstSteps } from '../components/FirstSteps';
import { Indicators } from '../components/Indicators';
import { PendingRequestRow } from '../components/PendingRequestRow';
import { SelectedUnitNotice } from '../components/SelectedUnitNotice';

function DashboardContent({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { firstSteps, pendingRequests, pendingRequestCount, activities } = dashboard;
  return (
    <>
      {firstSteps ? (
        <FirstSteps progress={firstSteps} units={dashboard.units} />
      ) : (
        <Indicators dashboard={dashboard} />
      )}
      {pendingRequests.length > 0 && (
        <Section
          title={t('requests.title')}
          action={{
            label: joinDetails(
              t('common:seeAll'),
              pendingRequestCount > pendingRequests.length && `${pendingRequestCount}`,
            ),
            onPress: () => router.push('/pending-requests'),
          }}
        >
          <RowGroup>
            {pendingRequests.map((request) => (
              <PendingRequestRow key={request.id} request={request} />
            ))}
          </RowGroup>
        </Section>
      )}
      <TaskSection title={t('tasks.title')} tasks={dashboard.tasks} />
      {dashboard.hasMoreTasks && (
        <Button label={t('tasks.seeAll')} variant="text" size="small" onPress={() => router.push('/tasks')} />
      )}
      {!firstSteps && (
        <RowGroup>
          <ListRow
            title={t('atRisk.title')}
            subtitle={t('atRisk.hint')}
            leading={<IconTile icon="alert-circle-outline" tone="warning" />}
            onPress={() => router.push('/at-risk')}
          />
        </RowGroup>
      )}
      {activities.length > 0 && (
        <Section
          title={t('activity.recent')}
          action={{ label: t('common:seeAll'), onPress: () => router.push('/activity') }}
        >
          <RowGroup>
            {activities.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatDate, getToday } = useFormatter();
  const { unit, audience } = useSession();
  const isNarrow = useIsNarrowScreen();
  const query = useApiQuery('/dashboard', {});
  return (
    <ScrollScreen
      isReadOnlyOffline
      title={useGreeting()}
      subtitle={joinDetails(
        audience === 'network' ? t('allUnits') : unit.name,
        !isNarrow && formatDate(getToday(), 'weekday'),
      )}
      actions={
        <IconButton icon="search-outline" label={t('common:search')} onPress={() => router.push('/search')} />
      }
    >
      <SelectedUnitNotice />
      <OutboxStatus />
      <DraftNotices />
      <QueryView query={query} skeleton={['card', 'tiles', 2, 3]}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryView>
    </ScrollScreen>
  );
}
