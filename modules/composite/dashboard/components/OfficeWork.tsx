import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { ActivityRow } from '@/modules/activity';
import { LessonRequests } from '@/modules/hourPackages';
import { IncomingMoves } from '@/modules/studentMoves';
import { TaskSection } from '@/modules/tasks';
import { PendingRequestSection } from './PendingRequestSection';

interface OfficeWorkProps {
  work: Omit<Schemas['FrontDesk'], 'lessons'>;
  showsAtRisk: boolean;
}

/** The requests, tasks and activity that the dashboard and the front desk both show. */
export function OfficeWork({ work, showsAtRisk }: OfficeWorkProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  return (
    <>
      <PendingRequestSection requests={work.pendingRequests} totalCount={work.pendingRequestCount} />
      <IncomingMoves />
      <LessonRequests />
      <TaskSection title={t('tasks.title')} tasks={work.tasks} />
      {work.hasMoreTasks && (
        <Button label={t('tasks.seeAll')} variant="text" size="small" onPress={() => router.push('/tasks')} />
      )}
      {showsAtRisk && (
        <RowGroup>
          <ListRow
            title={t('atRisk.title')}
            subtitle={t('atRisk.hint')}
            leading={<IconTile icon="alert-circle-outline" tone="warning" />}
            onPress={() => router.push('/at-risk')}
          />
        </RowGroup>
      )}
      {work.activities.length > 0 && (
        <Section
          title={t('activity.recent')}
          action={{ label: t('common:seeAll'), onPress: () => router.push('/activity') }}
        >
          <RowGroup>
            {work.activities.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
