import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import type { Tone } from '@/common/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

type OrderStage = Schemas['OrderStatus'] | 'partlyReceived' | 'shortfallReported';

/** The status, or the progress of a confirmed order's deliveries. */
export function getOrderStage({
  status,
  receivedCount,
  isShortfallReported,
}: Schemas['OrderSummary']): OrderStage {
  if (isShortfallReported) return 'shortfallReported';
  return status === 'confirmed' && receivedCount > 0 ? 'partlyReceived' : status;
}

export const appearanceByDeliveryEvent: Record<
  NonNullable<Schemas['Order']['timeline'][number]['kind']>,
  Appearance
> = {
  delivery: { icon: 'download-outline', tone: 'info' },
  shortfall_reported: { icon: 'alert-circle-outline', tone: 'warning' },
  shortfall_dismissed: { icon: 'time-outline', tone: 'neutral' },
  shortfall_credited: { icon: 'wallet-outline', tone: 'success' },
};

export const appearanceByOrderStage: Record<OrderStage, Appearance> = {
  partlyReceived: appearanceByDeliveryEvent.delivery,
  shortfallReported: appearanceByDeliveryEvent.shortfall_reported,
  draft: { icon: 'create-outline', tone: 'neutral' },
  submitted: { icon: 'paper-plane-outline', tone: 'info' },
  grouped: { icon: 'layers-outline', tone: 'accent' },
  priced: { icon: 'pricetag-outline', tone: 'warning' },
  confirmed: { icon: 'cube-outline', tone: 'primary' },
  received: { icon: 'checkmark-done-outline', tone: 'success' },
  cancelled: { icon: 'close-outline', tone: 'error' },
};
