import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { translateMessage } from '@/common/format/translateMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useNow } from '@/common/hooks/useNow';
import { useSession } from '@/common/session/useSession';
import { useOpenActivity } from '../useOpenActivity';

const tileByEntity: Record<Schemas['ActivityEntity'], ComponentProps<typeof IconTile>> = {
  unit: { icon: 'business-outline', tone: 'neutral' },
  user: { icon: 'key-outline', tone: 'neutral' },
  person: { icon: 'person-outline', tone: 'primary' },
  guardian: { icon: 'people-outline', tone: 'primary' },
  course: { icon: 'school-outline', tone: 'primary' },
  class: { icon: 'calendar-outline', tone: 'primary' },
  lesson: { icon: 'checkmark-done-outline', tone: 'primary' },
  holiday: { icon: 'sunny-outline', tone: 'warning' },
  room: { icon: 'location-outline', tone: 'info' },
  assessment: { icon: 'ribbon-outline', tone: 'accent' },
  invoice: { icon: 'cash-outline', tone: 'success' },
  receipt: { icon: 'receipt-outline', tone: 'success' },
  payer: { icon: 'business-outline', tone: 'success' },
  expense: { icon: 'receipt-outline', tone: 'warning' },
  material: { icon: 'book-outline', tone: 'accent' },
  order: { icon: 'cube-outline', tone: 'info' },
  template: { icon: 'document-text-outline', tone: 'neutral' },
  document: { icon: 'document-text-outline', tone: 'info' },
  lead: { icon: 'chatbubbles-outline', tone: 'info' },
};

export function ActivityRow({ activity }: { activity: Schemas['Activity'] }): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatTimeAgo } = useFormatter();
  const now = useNow();
  const openActivity = useOpenActivity();
  const isNarrow = useIsNarrowScreen();
  const isNetwork = useSession().audience === 'network';
  // The activities of a deleted person or lead have no name.
  const parameters = { name: t('removedName'), ...activity.parameters };
  return (
    <ListRow
      title={translateMessage(`activity:${activity.type}`, parameters, activity.text)}
      subtitle={joinDetails(
        isNetwork ? activity.unitName : activity.actorName,
        formatTimeAgo(activity.at, now),
      )}
      lineCount={3}
      leading={!isNarrow && <IconTile {...tileByEntity[activity.entity]} />}
      onPress={activity.isRecordDeleted ? undefined : () => openActivity(activity)}
    />
  );
}
