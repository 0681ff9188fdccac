import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_PAGE_SIZE } from '@/common/api/hooks/useAllPages';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { Column } from '@/common/components/layout/Layout';
import { formatRoom } from '@/common/format/room';
import type { FieldProps } from '@/common/forms/Field';
import { TextField } from '@/common/forms/TextField';

type RoomFieldProps<TValues extends FieldValues> = Pick<FieldProps<TValues>, 'control' | 'name'>;

/** Its value is a room's name, or blank. The server adds a room for a new name. */
export function RoomField<TValues extends FieldValues>({
  control,
  name,
}: RoomFieldProps<TValues>): ReactElement {
  const { t } = useTranslation('timetable');
  const { field } = useController({ control, name });
  const rooms = useApiList('/rooms', { query: { isArchived: 'false', limit: MAX_PAGE_SIZE } }).items;
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name={name}
        label={t('rooms.singular')}
        placeholder={rooms.length > 0 ? t('rooms.placeholder') : undefined}
        kind="name"
      />
      {rooms.length > 0 && (
        <ChipRow>
          {rooms.map((room) => (
            <Chip
              key={room.id}
              label={formatRoom(room.name)}
              isSelected={room.name === field.value}
              onPress={() => field.onChange(room.name === field.value ? '' : room.name)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
