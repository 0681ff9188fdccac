import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { TaskForm } from '../components/TaskForm';
import type { TaskInput } from '../validation/taskForm';

export function NewTaskScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const { leadId } = useLocalSearchParams<{ leadId?: string }>();
  const createTask = useApiMutation('post', '/tasks');

  async function saveTask(input: TaskInput): Promise<void> {
    await createTask.mutateAsync({ body: { ...input, leadId } });
    showToast(t('toasts.created'));
    goBack();
  }

  return <TaskForm onSubmit={saveTask} />;
}
