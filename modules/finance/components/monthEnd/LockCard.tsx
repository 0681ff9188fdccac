import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { ActionCard } from '@/common/components/layout/ActionCard';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import type { Period } from '../../period';
import { LockSheet } from './LockSheet';

interface LockCardProps {
  period: Period;
  lockedThrough: string | null;
}

/** Offers to lock `period`, or to unlock it. It never suggests locking today, which is still taking money. */
export function LockCard({ period, lockedThrough }: LockCardProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatDate, getToday } = useFormatter();
  const sheet = useDisclosure();
  const lastPastDate = period.to < getToday() ? period.to : addCalendarDays(getToday(), -1);
  const isLocked = lockedThrough !== null && lockedThrough >= lastPastDate && lockedThrough >= period.from;
  return (
    <ActionCard
      icon={isLocked ? 'lock-closed-outline' : 'lock-open-outline'}
      tone={isLocked ? 'success' : undefined}
      title={t(isLocked ? 'lock.lockedTitle' : 'lock.openTitle')}
      message={t(isLocked ? 'lock.lockedMessage' : 'lock.openMessage')}
    >
      {lockedThrough !== null && <DetailRow label={t('lock.field')} value={formatDate(lockedThrough)} />}
      <Button
        label={t(isLocked ? 'lock.unlock' : 'lock.lock')}
        variant="tonal"
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <LockSheet
          savedDate={lockedThrough}
          suggestedDate={isLocked ? addCalendarDays(period.from, -1) : lastPastDate}
          onClose={sheet.close}
        />
      )}
    </ActionCard>
  );
}
