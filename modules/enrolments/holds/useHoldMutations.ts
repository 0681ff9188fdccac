import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useJoinWaitingList } from './useJoinWaitingList';

type SeatHold = Schemas['SeatHold'];

export interface HoldMutations {
  prioritizeHold(hold: SeatHold): void;
  rejoinList(hold: SeatHold): void;
  withdrawHold(hold: SeatHold): Promise<void>;
}

/** Staff's one-tap changes of a hold. Each reports its result in a toast. */
export function useHoldMutations(): HoldMutations {
  const { t } = useTranslation('seatHolds');
  const confirm = useConfirm();
  const prioritization = useApiMutation('post', '/seat-holds/{id}/prioritize', {
    onSuccess: ({ studentName }) => showToast(t('done.prioritized', { name: studentName })),
    onError: showErrorToast,
  });
  const { joinList } = useJoinWaitingList();
  const withdrawal = useApiMutation('delete', '/seat-holds/{id}', {
    onSuccess: () => showToast(t('done.removed')),
    onError: showErrorToast,
  });

  async function withdrawHold({ id, status, studentName }: SeatHold): Promise<void> {
    const isOpen = status === 'held' || status === 'waiting';
    const isConfirmed =
      !isOpen ||
      (await confirm({
        title: t('removal.title', { name: studentName }),
        message: t(`removal.${status}`),
        confirmLabel: t('removal.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) withdrawal.mutate({ path: { id } });
  }

  return {
    prioritizeHold: ({ id }) => prioritization.mutate({ path: { id } }),
    rejoinList: joinList,
    withdrawHold,
  };
}
