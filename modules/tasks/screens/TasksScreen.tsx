import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Fab } from '@/common/components/controls/Fab';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { TaskRow } from '../components/TaskRow';

const filters = ['open', 'mine', 'done'] as const;

const openForm = (): void => router.push('/tasks/new');

export function TasksScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const { getToday } = useFormatter();
  const [filter, setFilter] = useState<(typeof filters)[number]>('open');
  const tasks = useApiList('/tasks', {
    query: {
      done: filter === 'done' ? 'true' : 'false',
      assigneeId: filter === 'mine' ? user.id : undefined,
    },
  });

  function getGroupTitle({ dueDate }: Schemas['Task']): string {
    if (dueDate === getToday()) return t('groups.today');
    return t(dueDate < getToday() ? 'groups.earlier' : 'groups.later');
  }

  return (
    <Screen
      title={t('title')}
      toolbar={
        <SegmentedControl
          options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        list={tasks}
        getKey={(task) => task.id}
        getGroupTitle={filter === 'done' ? undefined : getGroupTitle}
        renderRow={(task) => <TaskRow task={task} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={{ label: t('add'), onPress: openForm }}
          />
        }
      />
      {tasks.items.length > 0 && <Fab label={t('task')} accessibilityLabel={t('add')} onPress={openForm} />}
    </Screen>
  );
}
