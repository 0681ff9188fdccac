import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Fab } from '@/common/components/controls/Fab';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useNow } from '@/common/hooks/useNow';
import { useDeliveryLabel } from '../components/DeliveryCard';

const openForm = (): void => router.push('/announcements/new');

function AnnouncementRow({ announcement }: { announcement: Schemas['Announcement'] }): ReactElement {
  const { t } = useTranslation('announcements');
  const { formatTimeAgo } = useFormatter();
  const { id, title, text, audience, audienceName, attachment, delivery, createdAt } = announcement;
  const audienceLabel =
    audience === 'unit' || audience === 'network' ? t(`audiences.${audience}`) : audienceName;
  return (
    <ListRow
      title={title ?? text}
      subtitle={joinDetails(audienceLabel, formatTimeAgo(createdAt, useNow()))}
      footnote={useDeliveryLabel(delivery)}
      footnoteColor="primary"
      lineCount={2}
      leading={<IconTile icon={attachment ? 'attach' : 'megaphone-outline'} tone="info" />}
      onPress={() => router.push(`/announcements/${id}`)}
    />
  );
}

export function AnnouncementsScreen(): ReactElement {
  const { t } = useTranslation('announcements');
  const announcements = useApiList('/announcements', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        list={announcements}
        getKey={({ id }) => id}
        renderRow={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={
          <EmptyState
            icon="megaphone"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('form.title'), onPress: openForm }}
          />
        }
      />
      {announcements.items.length > 0 && (
        <Fab label={t('one')} accessibilityLabel={t('form.title')} onPress={openForm} />
      )}
    </Screen>
  );
}
