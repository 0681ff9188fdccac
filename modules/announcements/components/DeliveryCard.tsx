import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { useFormatter } from '@/common/format/useFormatter';

type Delivery = NonNullable<Schemas['Announcement']['delivery']>;

/** How far sending has come, or once it has finished, how many have read it. */
export function useDeliveryLabel(delivery: Delivery | null): string | null {
  const { t } = useTranslation('announcements');
  const { formatNumber, formatPercent } = useFormatter();
  if (!delivery) return null;
  const { progress, readCount, recipientCount } = delivery;
  if (progress < 1) return t('delivery.sending', { percent: formatPercent(Math.floor(progress * 100)) });
  return t('delivery.readBy', { readCount: formatNumber(readCount), total: formatNumber(recipientCount) });
}

export function DeliveryCard({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation('announcements');
  const { progress, readCount, recipientCount } = delivery;
  const isSending = progress < 1;
  return (
    <Card>
      <Text variant="section" aria-live="polite">
        {useDeliveryLabel(delivery)}
      </Text>
      <ProgressBar
        fraction={isSending ? progress : readCount / Math.max(recipientCount, 1)}
        color={isSending ? 'primary' : 'success'}
      />
      <Text variant="secondary" color="secondaryText">
        {t(isSending ? 'delivery.sendingHint' : 'delivery.readHint')}
      </Text>
    </Card>
  );
}
