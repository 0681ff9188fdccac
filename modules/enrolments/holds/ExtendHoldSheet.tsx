import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { addCalendarDays } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate } from '@/common/forms/validation';

const SUGGESTED_DAY_COUNT = 3;

interface ExtendHoldSheetProps {
  hold: Schemas['SeatHold'];
  onClose(): void;
}

export function ExtendHoldSheet({ hold, onClose }: ExtendHoldSheetProps): ReactElement {
  const { t } = useTranslation('seatHolds');
  const { formatDate, getToday } = useFormatter();
  const extendHold = useApiMutation('post', '/seat-holds/{id}/extend');
  const isHeld = hold.status === 'held';
  const form = useAppForm({
    schema: z.object({ endDate: requireDate() }),
    defaultValues: { endDate: addCalendarDays((isHeld && hold.endDate) || getToday(), SUGGESTED_DAY_COUNT) },
    async onSubmit(body) {
      await extendHold.mutateAsync({ path: { id: hold.id }, body });
      showToast(t('done.extended', { date: formatDate(body.endDate) }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(isHeld ? 'actions.extend' : 'actions.reopen')}
      subtitle={joinDetails(hold.studentName, hold.className)}
      onClose={onClose}
      needsConnection
    >
      <DateField control={form.control} name="endDate" label={t('endDate')} hint={t('extendHint')} />
    </FormSheet>
  );
}
