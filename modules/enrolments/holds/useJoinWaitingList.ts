import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';

export interface WaitingListJoining {
  joinList(entry: { classId: string; studentId: string }): void;
  isPending: boolean;
}

/** Adds a student to a class's waiting list, and reports their position in a toast. */
export function useJoinWaitingList(onJoined?: () => void): WaitingListJoining {
  const { t } = useTranslation('seatHolds');
  const { mutate, isPending } = useApiMutation('post', '/classes/{id}/waiting-list', {
    onSuccess({ studentName, position }) {
      showToast(t('done.joined', { name: studentName, position }));
      onJoined?.();
    },
    onError: showErrorToast,
  });
  return {
    isPending,
    joinList: ({ classId, studentId }) => mutate({ path: { id: classId }, body: { studentId } }),
  };
}
