import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/common/components/content/IconTile';
import { Chip } from '@/common/components/controls/Chip';
import { Divider } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { OptionRows } from '@/common/components/sheets/OptionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { spacing } from '@/common/theme';
import type { Grouping } from './columns';

type AgendaLayout = Grouping | 'list';

const layouts = [
  { value: 'list', icon: 'list-outline' },
  { value: 'room', icon: 'grid-outline' },
  { value: 'teacher', icon: 'people-outline' },
] as const;

interface AgendaLayoutButtonProps {
  layout: AgendaLayout;
  onChange(layout: AgendaLayout): void;
}

/** Chooses between the list and the day grids, and leads to the rooms and holidays. */
export function AgendaLayoutButton({ layout, onChange }: AgendaLayoutButtonProps): ReactElement {
  const { t } = useTranslation(['timetable', 'classes']);
  const sheet = useDisclosure();

  function selectLayout(selectedLayout: AgendaLayout): void {
    sheet.close();
    onChange(selectedLayout);
  }

  return (
    <>
      <View style={{ marginRight: spacing.sm }}>
        <Chip label={t(`layouts.${layout}.label`)} color="primary" hasMenu onPress={sheet.open} />
      </View>
      {sheet.isOpen && (
        <Sheet layout="rows" title={t('layouts.title')} onClose={sheet.close}>
          <OptionRows
            options={layouts.map(({ value, icon }) => ({
              value,
              icon,
              label: t(`layouts.${value}.label`),
              description: t(`layouts.${value}.description`),
            }))}
            value={layout}
            onChange={selectLayout}
          />
          <Divider />
          <ListRow
            title={t('rooms.manage')}
            leading={<IconTile icon="location-outline" tone="neutral" />}
            onPress={() => closeSheetThen(sheet.close, () => router.push('/rooms'))}
          />
          <ListRow
            title={t('classes:calendar.holidays.title')}
            leading={<IconTile icon="sunny-outline" tone="neutral" />}
            onPress={() => closeSheetThen(sheet.close, () => router.push('/holidays'))}
          />
        </Sheet>
      )}
    </>
  );
}
