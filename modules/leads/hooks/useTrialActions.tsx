import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import type { SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { GuestLessonSheet } from '../components/trials/GuestLessonSheet';

interface BookedGuest {
  id: string;
  name: string;
  level: string | null;
  lessonId: string | null;
  allowedActions: Schemas['GuestAction'][];
}

interface TrialActions {
  listActions(guest: BookedGuest): (SheetAction | false)[];
  /** The lesson picker of a move, while it is open. */
  sheet: ReactNode;
}

/** Moving and cancelling a trial, for the lead's screen and the roster. */
export function useTrialActions(): TrialActions {
  const { t } = useTranslation('trials');
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const [guestToMove, setGuestToMove] = useState<BookedGuest | null>(null);
  const moveGuest = useApiMutation('patch', '/guests/{id}', {
    onSuccess: ({ date, start }) =>
      showToast(t('toasts.moved', { date: formatDate(date, 'weekday'), start })),
    onError: showErrorToast,
  });
  const cancelGuest = useApiMutation('delete', '/guests/{id}', {
    onSuccess: () => showToast(t('toasts.cancelled')),
    onError: showErrorToast,
  });

  async function confirmCancellation({ id, name }: BookedGuest): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title', { name }),
      message: t('cancel.effect'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelGuest.mutate({ path: { id } });
  }

  function listActions(guest: BookedGuest): (SheetAction | false)[] {
    return [
      guest.allowedActions.includes('move') && {
        label: t('move'),
        icon: 'calendar-outline',
        needsConnection: true,
        onPress: () => setGuestToMove(guest),
      },
      guest.allowedActions.includes('cancel') && {
        label: t('cancel.action'),
        icon: 'close-circle-outline',
        isDestructive: true,
        needsConnection: true,
        onPress: () => confirmCancellation(guest),
      },
    ];
  }

  const sheet = guestToMove && (
    <GuestLessonSheet
      title={t('move')}
      learner={guestToMove}
      excludedId={guestToMove.lessonId}
      onSelect={(lessonId) => moveGuest.mutate({ path: { id: guestToMove.id }, body: { lessonId } })}
      onClose={() => setGuestToMove(null)}
    />
  );
  return { listActions, sheet };
}
