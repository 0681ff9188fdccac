import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { TaskForm } from '../components/TaskForm';
import { useTaskCompletion } from '../useTaskCompletion';
import type { TaskInput } from '../validation/taskForm';

/** The lead or student that the task concerns, and whether it is done. */
function TaskSummary({ task }: { task: Schemas['Task'] }): ReactElement {
  const { t } = useTranslation('tasks');
  const openRecord = useOpenRecord();
  const { isDone, toggleDone } = useTaskCompletion(task);
  const entity = task.leadId ? 'lead' : 'person';
  const entityId = task.leadId ?? task.studentId;
  const name = task.leadName ?? task.studentName;

  return (
    <RowGroup>
      {entityId && name ? (
        <ListRow
          title={name}
          subtitle={t(`open.${entity}`)}
          leading={<Avatar name={name} />}
          onPress={() => openRecord({ entity, entityId, unitId: task.unitId })}
        />
      ) : null}
      <CheckRow
        title={t(isDone ? 'toasts.completed' : 'markDone')}
        leading={<IconTile icon="checkmark-done" tone="success" />}
        isChecked={isDone}
        onToggle={toggleDone}
      />
    </RowGroup>
  );
}

function DeleteTaskButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const confirm = useConfirm();
  const deleteTask = useApiMutation('delete', '/tasks/{id}', {
    onSuccess: () => {
      showToast(t('toasts.deleted'));
      goBack();
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTask.mutate({ path: { id } });
  }

  return <IconButton icon="trash-outline" label={t('deletion.action')} onPress={confirmDeletion} />;
}

export function EditTaskScreen(): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const taskQuery = useApiQuery('/tasks/{id}', { path: { id } });
  const updateTask = useApiMutation('patch', '/tasks/{id}');

  async function saveTask(_input: TaskInput, changes: FormChanges<TaskInput>): Promise<void> {
    if (changes) await updateTask.mutateAsync({ path: { id }, body: changes });
    showToast(t('common:saved'));
    goBack();
  }

  return (
    <EditScreenLoader query={taskQuery} title={t('task')}>
      {(task) => (
        <TaskForm
          task={task}
          actions={<DeleteTaskButton id={id} />}
          header={<TaskSummary key={`${id}:${taskQuery.data?.done}`} task={taskQuery.data ?? task} />}
          onSubmit={saveTask}
        />
      )}
    </EditScreenLoader>
  );
}
