import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { usePermissions } from '@/common/session/usePermissions';
import { Agenda } from '../components/calendar/Agenda';
import { ClassList } from '../components/ClassList';

/** The `view` parameter of the route selects the list or the agenda. */
export function ClassesScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const canManage = usePermissions().hasPermission('classes.manage');
  const { view = 'list' } = useLocalSearchParams<{ view?: string }>();
  const viewOptions = [
    { value: 'list', label: t(canManage ? 'views.all' : 'views.own') },
    { value: 'agenda', label: t('calendar.agenda') },
  ];

  return (
    <Screen
      title={t('title')}
      actions={
        canManage && (
          <HeaderButton
            label={t('calendar.holidays.title')}
            icon="sunny-outline"
            onPress={() => router.push('/holidays')}
          />
        )
      }
      toolbar={
        <SegmentedControl
          options={viewOptions}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
    >
      {view === 'agenda' ? <Agenda /> : <ClassList />}
    </Screen>
  );
}
