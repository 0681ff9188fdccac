import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Fab } from '@/common/components/controls/Fab';
import { IconButton } from '@/common/components/controls/IconButton';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { HolidayFormSheet } from '../components/calendar/HolidayFormSheet';

const periods = ['upcoming', 'past'] as const;

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const { getToday, formatDate, formatDateRange } = useFormatter();
  const confirm = useConfirm();
  const formSheet = useDisclosure();
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const today = getToday();
  const holidays = useApiList('/holidays', {
    query: period === 'upcoming' ? { from: today } : { to: addCalendarDays(today, -1) },
  });
  const deleteHoliday = useApiMutation('delete', '/holidays/{id}', {
    onSuccess: () => showToast(t('calendar.holidays.deleted')),
    onError: showErrorToast,
  });

  async function confirmDeletion({ id, name }: Schemas['Holiday']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('calendar.holidays.deleteTitle', { name }),
      message: t('calendar.holidays.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteHoliday.mutate({ path: { id } });
  }

  function renderRow(holiday: Schemas['Holiday']): ReactElement {
    const { name, startDate, endDate, cancelledLessonCount: count } = holiday;
    const dates = formatDateRange(startDate, endDate);
    return (
      <ListRow
        title={name}
        subtitle={count > 0 ? `${dates}\n${t('calendar.holidays.cancelledLessons', { count })}` : dates}
        lineCount={2}
        leading={<IconTile icon="sunny-outline" tone="accent" />}
        action={
          <IconButton
            icon="trash-outline"
            size="md"
            color="secondaryText"
            label={t('calendar.holidays.deleteLabel', { name })}
            onPress={() => confirmDeletion(holiday)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('calendar.holidays.title')}
      toolbar={
        <SegmentedControl
          options={periods.map((value) => ({ value, label: t(`calendar.holidays.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <PagedList
        list={holidays}
        getKey={(holiday) => holiday.id}
        getGroupTitle={(holiday) => formatDate(holiday.startDate, 'month')}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="sunny"
            title={t('calendar.holidays.emptyTitle')}
            message={t('calendar.holidays.emptyMessage')}
            action={{ label: t('calendar.holidays.add'), onPress: formSheet.open }}
          />
        }
      />
      {holidays.items.length > 0 && (
        <Fab
          label={t('calendar.holidays.singular')}
          accessibilityLabel={t('calendar.holidays.add')}
          onPress={formSheet.open}
        />
      )}
      {formSheet.isOpen && <HolidayFormSheet onClose={formSheet.close} />}
    </Screen>
  );
}
