import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGE_SIZE, useAllPages } from '@/common/api/hooks/useAllPages';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { Toolbar } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { RefreshFailureNotice } from '@/common/feedback/QueryView';
import { addCalendarDays, getWeekStart } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { PersonPickerSheet, type PersonReference } from '@/modules/people';
import { useLessonActions } from '../../hooks/useLessonActions';
import type { Grouping } from '../../timetable/columns';
import { Timetable } from '../../timetable/Timetable';
import { LessonRow } from './LessonRow';
import { OtherUnitLessonRow } from './OtherUnitLessonRow';
import { WeekStrip } from './WeekStrip';

const spans = ['day', 'week'] as const;

type AgendaLesson = Schemas['Lesson'] | Schemas['OtherUnitLesson'];

function compareLessons(first: AgendaLesson, second: AgendaLesson): number {
  return first.date.localeCompare(second.date) || first.startsAt.localeCompare(second.startsAt);
}

interface AgendaProps {
  /** Shows only this teacher. Without it, staff can filter by any teacher. */
  teacherId?: string;
  /** Shows the day as a grid, with these columns, in place of the list. */
  grouping?: Grouping;
}

/** The body of a Screen. */
export function Agenda({ teacherId, grouping }: AgendaProps): ReactElement {
  const { t } = useTranslation('classes');
  const { getToday, formatRelativeDate, formatDateRange } = useFormatter();
  const { hasPermission } = usePermissions();
  const isOwnAgenda = hasPermission('classes.teach');
  const canFilter = hasPermission('classes.manage') && !teacherId;
  const [date, setDate] = useState(getToday);
  const [span, setSpan] = useState<(typeof spans)[number]>(teacherId ? 'week' : 'day');
  const [teacher, setTeacher] = useState<PersonReference | null>(null);
  const teacherPicker = useDisclosure();
  const { openActions, sheet } = useLessonActions();

  const week = { from: getWeekStart(date), to: addCalendarDays(getWeekStart(date), 6) };
  const lessons = useAllPages(
    useApiList('/lessons', {
      query: { ...week, teacherId: grouping ? undefined : (teacherId ?? teacher?.id), limit: MAX_PAGE_SIZE },
    }),
  );
  const otherUnitQuery = useApiQuery('/other-unit-lessons', { query: week }, { enabled: isOwnAgenda });
  const weekLessons: AgendaLesson[] = [...lessons.items, ...(otherUnitQuery.data?.items ?? [])].sort(
    compareLessons,
  );
  const showsWeek = span === 'week' && !grouping;
  const { from, to } = showsWeek ? week : { from: date, to: date };
  const holidays = useApiList('/holidays', { query: week }).items.filter(
    (holiday) => holiday.startDate <= to && holiday.endDate >= from,
  );
  const shownLessons = weekLessons.filter((lesson) => lesson.date >= from && lesson.date <= to);

  const createAction = { label: t('create'), onPress: () => router.push('/classes/new') };
  const holidayNotices = holidays.map(({ id, name, startDate, endDate }) => (
    <Notice
      key={id}
      tone="accent"
      icon="sunny-outline"
      message={joinDetails(name, formatDateRange(startDate, endDate))}
    />
  ));

  const weekStrip = (
    <WeekStrip
      date={date}
      highlightsDate={!showsWeek}
      countLessons={(day) =>
        weekLessons.filter((lesson) => lesson.date === day && lesson.status !== 'cancelled').length
      }
      onChange={setDate}
      onSelectDay={(day) => {
        setDate(day);
        setSpan('day');
      }}
    />
  );

  if (grouping) {
    return (
      <>
        <Toolbar>{weekStrip}</Toolbar>
        <Timetable date={date} grouping={grouping} notices={holidayNotices} />
      </>
    );
  }
  return (
    <>
      <Toolbar>
        {weekStrip}
        <ChipRow>
          {spans.map((value) => (
            <Chip
              key={value}
              label={t(`calendar.${value}`)}
              isSelected={value === span}
              onPress={() => setSpan(value)}
            />
          ))}
          {canFilter && teacher && (
            <Chip label={teacher.fullName} icon="close" isSelected onPress={() => setTeacher(null)} />
          )}
          {canFilter && !teacher && (
            <Chip
              label={t('calendar.fields.teacher')}
              icon="person-outline"
              hasMenu
              onPress={teacherPicker.open}
            />
          )}
        </ChipRow>
      </Toolbar>
      <PagedList
        key={`${from} ${to}`}
        list={{ ...lessons, items: shownLessons }}
        header={
          (holidays.length > 0 || otherUnitQuery.isError) && (
            <>
              {holidayNotices}
              <RefreshFailureNotice query={otherUnitQuery} />
            </>
          )
        }
        getKey={(lesson) => lesson.id}
        getGroupTitle={(lesson) => formatRelativeDate(lesson.date)}
        renderRow={(lesson) =>
          'unitName' in lesson ? (
            <OtherUnitLessonRow lesson={lesson} />
          ) : (
            <LessonRow
              lesson={lesson}
              hidesTeacher={isOwnAgenda || teacherId !== undefined}
              onPress={() => router.push(`/lessons/${lesson.id}`)}
              onOpenActions={openActions}
            />
          )
        }
        empty={
          <EmptyState
            icon="calendar"
            title={t(`calendar.empty.${span}`)}
            message={t('calendar.empty.message')}
            action={canFilter ? createAction : undefined}
          />
        }
      />
      {sheet}
      {teacherPicker.isOpen && (
        <PersonPickerSheet
          kind="teacher"
          title={t('calendar.fields.teacher')}
          onClose={teacherPicker.close}
          onSelect={(person) => {
            teacherPicker.close();
            setTeacher(person);
          }}
        />
      )}
    </>
  );
}
