import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { ApiInput } from '@/common/api/types';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';

type Booking = ApiInput<'post', '/lessons/{id}/guests'>['body'];

export function useBookTrial(): (lessonId: string, booking: Booking) => void {
  const { t } = useTranslation('trials');
  const { formatDate } = useFormatter();
  const bookGuest = useApiMutation('post', '/lessons/{id}/guests', {
    onSuccess(guest) {
      if (!('learnerName' in guest)) return;
      const { learnerName, date, start } = guest;
      playSuccessHaptic();
      showToast(t('toasts.booked', { name: learnerName, date: formatDate(date, 'weekday'), start }));
    },
    onError: showErrorToast,
  });
  return (lessonId, booking) => bookGuest.mutate({ path: { id: lessonId }, body: booking });
}
