import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { RoomFormSheet } from './RoomFormSheet';

type Room = Schemas['Room'];
type SheetName = 'menu' | 'rename' | 'merge';

/** The menu that renames, merges, archives or restores one of `rooms`. */
export function useRoomActions(rooms: Room[]): { openActions(room: Room): void; sheet: ReactNode } {
  const { t } = useTranslation('timetable');
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<{ name: SheetName; room: Room } | null>(null);
  const updateRoom = useApiMutation('patch', '/rooms/{id}', {
    onSuccess: ({ isArchived }) => showToast(t(isArchived ? 'rooms.archiveDone' : 'rooms.restoreDone')),
    onError: showErrorToast,
  });
  const mergeRooms = useApiMutation('post', '/rooms/{id}/merge', {
    onSuccess: () => showToast(t('rooms.mergeDone')),
    onError: showErrorToast,
  });
  const closeSheet = (): void => setOpenSheet(null);

  async function confirmMerge(duplicate: Room, { id, name }: Room): Promise<void> {
    const names = { name, duplicateName: duplicate.name };
    const isConfirmed = await confirm({
      title: t('rooms.mergeTitle', names),
      message: t('rooms.mergeMessage', names),
      confirmLabel: t('rooms.mergeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) mergeRooms.mutate({ path: { id }, body: { duplicateId: duplicate.id } });
  }

  function listMergeTargets(duplicate: Room): SheetAction[] {
    return rooms
      .filter(({ id }) => id !== duplicate.id)
      .map((room) => ({
        label: room.name,
        icon: 'location-outline',
        onPress: () => confirmMerge(duplicate, room),
      }));
  }

  function listActions(room: Room): (SheetAction | false)[] {
    const { id, isArchived } = room;
    return [
      {
        label: t('rooms.rename'),
        icon: 'pencil-outline',
        onPress: () => setOpenSheet({ name: 'rename', room }),
      },
      rooms.length > 1 && {
        label: t('rooms.merge'),
        description: t('rooms.mergeDescription'),
        icon: 'git-merge-outline',
        onPress: () => setOpenSheet({ name: 'merge', room }),
      },
      {
        label: t(isArchived ? 'rooms.restore' : 'rooms.archive'),
        description: isArchived ? undefined : t('rooms.archiveDescription'),
        icon: isArchived ? 'arrow-undo-outline' : 'archive-outline',
        needsConnection: true,
        onPress: () => updateRoom.mutate({ path: { id }, body: { isArchived: !isArchived } }),
      },
    ];
  }

  function renderSheet(name: SheetName, room: Room): ReactNode {
    if (name === 'rename') return <RoomFormSheet room={room} onClose={closeSheet} />;
    if (name === 'menu')
      return <ActionSheet title={room.name} actions={listActions(room)} onClose={closeSheet} />;
    return (
      <ActionSheet
        title={t('rooms.merge')}
        subtitle={room.name}
        actions={listMergeTargets(room)}
        onClose={closeSheet}
      />
    );
  }

  return {
    openActions: (room) => setOpenSheet({ name: 'menu', room }),
    sheet: openSheet && renderSheet(openSheet.name, openSheet.room),
  };
}
