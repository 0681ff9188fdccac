import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireRoomName } from '../validation/classForm';

const roomFormSchema = z.object({ name: requireRoomName() });

/** Renames `room`, or without it adds one. */
export function RoomFormSheet({ room, onClose }: { room?: Schemas['Room']; onClose(): void }): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const createRoom = useApiMutation('post', '/rooms');
  const updateRoom = useApiMutation('patch', '/rooms/{id}');
  const form = useAppForm({
    schema: roomFormSchema,
    defaultValues: { name: room?.name ?? '' },
    async onSubmit(body) {
      if (room) await updateRoom.mutateAsync({ path: { id: room.id }, body });
      else await createRoom.mutateAsync({ body });
      showToast(t('rooms.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(room ? 'rooms.rename' : 'rooms.add')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('rooms.name')} kind="name" autoFocus />
    </FormSheet>
  );
}
