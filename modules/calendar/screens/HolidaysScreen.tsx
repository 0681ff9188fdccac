import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiList } from '@/common/api/useApiList';
import { useApiMutation } from '@/common/api/useApiMutation';
import { Fab } from '@/common/components/Fab';
import { IconButton } from '@/common/components/IconButton';
import { IconTile } from '@/common/components/IconTile';
import { ListRow } from '@/common/components/ListRow';
import { PagedList } from '@/common/components/PagedList';
import { Screen } from '@/common/components/Screen';
import { SegmentedControl } from '@/common/components/SegmentedControl';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { HolidayFormSheet } from '../components/HolidayFormSheet';

const periods = ['upcoming', 'past'] as const;

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { getToday, formatDate, formatDateRange } = useFormatter();
  const confirm = useConfirm();
  const formSheet = useDisclosure();
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const today = getToday();
  const holidays = useApiList('/holidays', {
    query: period === 'upcoming' ? { from: today } : { to: addCalendarDays(today, -1) },
  });
  const deleteHoliday = useApiMutation('delete', '/holidays/{id}', {
    onSuccess: () => showToast(t('holidays.deleted')),
    onError: showErrorToast,
  });

  async function confirmDeletion({ id, name }: Schemas['Holiday']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('holidays.deleteTitle', { name }),
      message: t('holidays.deleteMessage'),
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
        subtitle={count > 0 ? `${dates}\n${t('holidays.cancelledLessons', { count })}` : dates}
        lineCount={2}
        leading={<IconTile icon="sunny-outline" tone="accent" />}
        action={
          <IconButton
            icon="trash-outline"
            size="md"
            color="secondaryText"
            label={t('holidays.deleteLabel', { name })}
            onPress={() => confirmDeletion(holiday)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('holidays.title')}
      toolbar={
        <SegmentedControl
          options={periods.map((value) => ({ value, label: t(`holidays.${value}`) }))}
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
            title={t('holidays.emptyTitle')}
            message={t('holidays.emptyMessage')}
            action={{ label: t('holidays.add'), onPress: formSheet.open }}
          />
        }
      />
      {holidays.items.length > 0 && (
        <Fab label={t('holidays.singular')} accessibilityLabel={t('holidays.add')} onPress={formSheet.open} />
      )}
      {formSheet.isOpen && <HolidayFormSheet onClose={formSheet.close} />}
    </Screen>
  );
}
