import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { playSelectionHaptic } from '@/common/feedback/haptics';
import { showErrorToast, showUndoToast } from '@/common/feedback/toastStore';

/**
 * `isDone` changes at once, and changes back when the request fails. Key the calling component by `task.id`
 * and `task.done`, which drops the optimistic value when the server's arrives or a list recycles the row.
 */
export function useTaskCompletion(task: Schemas['Task']): { isDone: boolean; toggleDone(): void } {
  const { t } = useTranslation('tasks');
  const updateTask = useApiMutation('patch', '/tasks/{id}');
  const isDone = (updateTask.isError ? undefined : updateTask.variables?.body.done) ?? task.done;

  function saveDone(done: boolean): Promise<unknown> {
    return updateTask.mutateAsync({ path: { id: task.id }, body: { done } });
  }

  function toggleDone(): void {
    playSelectionHaptic();
    const message = t(isDone ? 'toasts.reopened' : 'toasts.completed');
    saveDone(!isDone).then(() => showUndoToast(message, () => saveDone(isDone)), showErrorToast);
  }

  return { isDone, toggleDone };
}
