import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { TaskRow } from './TaskRow';

function AddableSection({
  title,
  leadId,
  children,
}: {
  title: string;
  leadId?: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const openForm = (): void => router.push({ pathname: '/tasks/new', params: { leadId } });
  return (
    <Section
      title={title}
      action={{ label: t('common:add'), accessibilityLabel: t('add'), onPress: openForm }}
    >
      {children}
    </Section>
  );
}

function TaskRows({ tasks }: { tasks: Schemas['Task'][] }): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <RowGroup>
      {tasks.length === 0 && (
        <ListRow title={t('nothingToDo')} leading={<IconTile icon="checkmark-done" tone="success" />} />
      )}
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </RowGroup>
  );
}

/** Tasks that the screen has already loaded, with an Add action. */
export function TaskSection({ title, tasks }: { title: string; tasks: Schemas['Task'][] }): ReactElement {
  return (
    <AddableSection title={title}>
      <TaskRows tasks={tasks} />
    </AddableSection>
  );
}

/** A lead's tasks, open ones first, with an Add action. */
export function LeadTaskSection({ leadId }: { leadId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const tasks = useApiList('/tasks', { query: { leadId, limit: 10 } });
  return (
    <AddableSection title={t('title')} leadId={leadId}>
      <QueryView query={tasks.query} skeleton={[2]}>
        {() => <TaskRows tasks={tasks.items} />}
      </QueryView>
      <LoadMoreButton list={tasks} />
    </AddableSection>
  );
}
