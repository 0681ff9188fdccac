import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { FilterChips } from '@/common/components/controls/Chip';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { RefreshFailureNotice } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FamilyLessonRow } from '../components/FamilyLessonRow';
import { useChildNames } from '../hooks/useChildNames';
import { usePortalStudent } from '../hooks/usePortalStudent';
import { mergeHolidays } from '../mergeHolidays';

const periods = ['upcoming', 'past'] as const;

function HolidayRow({ holiday }: { holiday: Schemas['FamilyHoliday'] }): ReactElement {
  const { t } = useTranslation('portal');
  const { formatDateRange } = useFormatter();
  const { name, startDate, endDate } = holiday;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t('agenda.schoolClosed'),
        startDate !== endDate && formatDateRange(startDate, endDate),
      )}
      lineCount={2}
      leading={<IconTile icon="sunny-outline" tone="accent" />}
    />
  );
}

/** Every lesson of the family, with the school's holidays. */
export function FamilyAgendaScreen(): ReactElement {
  const { t } = useTranslation(['portal', 'classes', 'timetable']);
  const { formatRelativeDate, getToday } = useFormatter();
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const [studentId, setStudentId] = useState<string>();
  const students = usePortalStudent().query.data?.students ?? [];
  const getChildNames = useChildNames();
  const lessons = useApiList('/portal/lessons', { query: { period, studentId } });
  const holidaysQuery = useApiQuery('/portal/holidays', {});
  const entries =
    period === 'upcoming'
      ? mergeHolidays(lessons.items, holidaysQuery.data?.items ?? [], getToday())
      : lessons.items;
  const childOptions = [
    { value: undefined, label: t('agenda.everyone') },
    ...students.map(({ id }) => ({ value: id, label: getChildNames([id]) })),
  ];

  return (
    <Screen
      title={t('agenda.title')}
      actions={
        <HeaderButton
          label={t('timetable:feed.open')}
          icon="sync-outline"
          onPress={() => router.push('/calendar-feed')}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={periods.map((value) => ({ value, label: t(`classes:detail.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
          {students.length > 1 && (
            <FilterChips options={childOptions} value={studentId} onChange={setStudentId} />
          )}
        </>
      }
    >
      <PagedList
        list={{ ...lessons, items: entries }}
        header={
          holidaysQuery.isError && !lessons.query.isError && <RefreshFailureNotice query={holidaysQuery} />
        }
        getKey={({ id }) => id}
        getGroupTitle={({ date }) => formatRelativeDate(date)}
        renderRow={(entry) =>
          'classId' in entry ? (
            <FamilyLessonRow lesson={entry} layout="time" />
          ) : (
            <HolidayRow holiday={entry} />
          )
        }
        empty={
          <EmptyState
            icon="calendar"
            title={t(`classes:detail.noLessons.${period}`)}
            message={t('agenda.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
