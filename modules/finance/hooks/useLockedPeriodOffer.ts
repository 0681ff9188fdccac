import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';

const lockSchema = z.object({ lockedThrough: z.string(), openDate: z.string() });

/**
 * Returns a handler of a failed write. After `period_locked` it offers the first open date, and resolves to that
 * date when the user accepts. Otherwise it rethrows the error.
 */
export function useLockedPeriodOffer(record: 'receipt' | 'expense'): (error: unknown) => Promise<string> {
  const { t } = useTranslation('monthEnd');
  const { formatDate, getToday } = useFormatter();
  const confirm = useConfirm();
  return async (error) => {
    if (!hasErrorCode(error, 'period_locked')) throw error;
    const { lockedThrough, openDate } = lockSchema.parse(error.details);
    const isAccepted = await confirm({
      title: t('lock.lockedThrough', { date: formatDate(lockedThrough) }),
      message: t(`offer.${record}`, { date: formatDate(openDate) }),
      confirmLabel: t(openDate > getToday() ? 'offer.recordTomorrow' : 'offer.recordToday'),
    });
    if (!isAccepted) throw error;
    return openDate;
  };
}
