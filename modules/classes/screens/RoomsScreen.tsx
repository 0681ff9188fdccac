import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGE_SIZE, useAllPages } from '@/common/api/hooks/useAllPages';
import { useApiList } from '@/common/api/hooks/useApiList';
import { IconTile } from '@/common/components/content/IconTile';
import { Fab } from '@/common/components/controls/Fab';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { formatRoom } from '@/common/format/room';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { RoomFormSheet } from '../rooms/RoomFormSheet';
import { useRoomActions } from '../rooms/useRoomActions';

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const list = useAllPages(useApiList('/rooms', { query: { limit: MAX_PAGE_SIZE } }));
  const rooms = [...list.items].sort((first, second) => Number(first.isArchived) - Number(second.isArchived));
  const { openActions, sheet } = useRoomActions(rooms);
  const addSheet = useDisclosure();

  return (
    <Screen title={t('rooms.title')}>
      <PagedList
        list={{ ...list, items: rooms }}
        getKey={({ id }) => id}
        getGroupTitle={({ isArchived }) => (isArchived ? t('rooms.archived') : '')}
        renderRow={(room) => (
          <ListRow
            title={formatRoom(room.name)}
            subtitle={
              room.upcomingLessonCount > 0
                ? t('rooms.upcomingLessons', { count: room.upcomingLessonCount })
                : t('rooms.noLessons')
            }
            lineCount={2}
            leading={<IconTile icon="location-outline" tone={room.isArchived ? 'neutral' : 'primary'} />}
            onPress={() => openActions(room)}
          />
        )}
        empty={
          <EmptyState
            icon="location"
            title={t('rooms.emptyTitle')}
            message={t('rooms.emptyMessage')}
            action={{ label: t('rooms.add'), onPress: addSheet.open }}
          />
        }
      />
      {rooms.length > 0 && (
        <Fab label={t('rooms.singular')} accessibilityLabel={t('rooms.add')} onPress={addSheet.open} />
      )}
      {sheet}
      {addSheet.isOpen && <RoomFormSheet onClose={addSheet.close} />}
    </Screen>
  );
}
