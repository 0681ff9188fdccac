import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { usePermissions } from '@/common/session/usePermissions';
import { Agenda } from '../components/calendar/Agenda';
import { ClassList } from '../components/ClassList';
import { AgendaLayoutButton } from '../timetable/AgendaLayoutButton';

/** The `view` parameter of the route selects the list or the agenda, and `layout` the agenda's grid. */
export function ClassesScreen(): ReactElement {
  const { t } = useTranslation(['classes', 'timetable']);
  const { hasPermission } = usePermissions();
  const canManage = hasPermission('classes.manage');
  const { view = 'list', layout } = useLocalSearchParams<{ view?: string; layout?: string }>();
  const grouping = canManage && (layout === 'room' || layout === 'teacher') ? layout : undefined;
  const viewOptions = [
    { value: 'list', label: t(canManage ? 'views.all' : 'views.own') },
    { value: 'agenda', label: t('calendar.agenda') },
  ];

  function renderAction(): ReactNode {
    if (view === 'agenda' && canManage) {
      return (
        <AgendaLayoutButton
          layout={grouping ?? 'list'}
          onChange={(value) => router.setParams({ layout: value })}
        />
      );
    }
    if (canManage) {
      return (
        <HeaderButton
          label={t('calendar.holidays.title')}
          icon="sunny-outline"
          onPress={() => router.push('/holidays')}
        />
      );
    }
    return (
      view === 'agenda' &&
      hasPermission('calendar.subscribe') && (
        <HeaderButton
          label={t('timetable:feed.open')}
          icon="sync-outline"
          onPress={() => router.push('/calendar-feed')}
        />
      )
    );
  }

  return (
    <Screen
      title={t('title')}
      actions={renderAction()}
      toolbar={
        <SegmentedControl
          options={viewOptions}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
    >
      {view === 'agenda' ? <Agenda grouping={grouping} /> : <ClassList />}
    </Screen>
  );
}
