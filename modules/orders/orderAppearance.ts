import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import type { Tone } from '@/common/theme';

export const appearanceByOrderStatus: Record<Schemas['OrderStatus'], { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  submitted: { icon: 'paper-plane-outline', tone: 'info' },
  grouped: { icon: 'layers-outline', tone: 'accent' },
  priced: { icon: 'pricetag-outline', tone: 'warning' },
  confirmed: { icon: 'cube-outline', tone: 'primary' },
  received: { icon: 'checkmark-done-outline', tone: 'success' },
  cancelled: { icon: 'close-outline', tone: 'error' },
};
