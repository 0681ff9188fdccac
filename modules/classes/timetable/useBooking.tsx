import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { AddLessonSheet } from '../components/calendar/AddLessonSheet';
import { ClassPickerSheet } from '../components/ClassPicker';
import type { GridColumn, Grouping } from './columns';
import { formatMinuteOfDay, type Interval } from './dayLayout';

interface GapSelection {
  date: string;
  gap: Interval;
  column: GridColumn;
  grouping: Grouping;
  /** The free teachers for a room's gap, and the free rooms for a teacher's. */
  freeNames: string[];
}

type BookingStep = { selection: GapSelection } & (
  { name: 'menu' | 'class' } | { name: 'lesson'; schoolClass: Schemas['ClassSummary'] }
);

interface Booking {
  selection: GapSelection | undefined;
  open(selection: GapSelection): void;
  sheet: ReactNode;
}

/** The sheets that book a gap of the timetable. */
export function useBooking(): Booking {
  const { t } = useTranslation('timetable');
  const { formatRelativeDate } = useFormatter();
  const [step, setStep] = useState<BookingStep | null>(null);
  const close = (): void => setStep(null);

  function listActions(selection: GapSelection): SheetAction[] {
    const { date, gap, column } = selection;
    const { room, teacher } = column.preset ?? {};
    const params = {
      date,
      start: formatMinuteOfDay(gap.start),
      ...(room && { room }),
      ...(teacher && { teacherId: teacher.id, teacherName: teacher.fullName }),
    };
    return [
      {
        label: t('booking.extraLesson'),
        description: t('booking.extraLessonDescription'),
        icon: 'calendar-outline',
        onPress: () => setStep({ name: 'class', selection }),
      },
      {
        label: t('booking.privateLesson'),
        description: t('booking.privateLessonDescription'),
        icon: 'person-outline',
        onPress: () => router.push({ pathname: '/hour-packages/book', params }),
      },
      {
        label: t('booking.newClass'),
        description: t('booking.newClassDescription'),
        icon: 'school-outline',
        onPress: () => router.push({ pathname: '/classes/new', params }),
      },
    ];
  }

  function renderSheet(currentStep: BookingStep): ReactNode {
    const { selection } = currentStep;
    const { date, gap, column, grouping, freeNames } = selection;
    const start = formatMinuteOfDay(gap.start);
    if (currentStep.name === 'lesson') {
      const preset = { ...column.preset, date, start };
      return <AddLessonSheet schoolClass={currentStep.schoolClass} preset={preset} onClose={close} />;
    }
    if (currentStep.name === 'class') {
      return (
        <ClassPickerSheet
          title={t('booking.extraLesson')}
          onSelect={(schoolClass) =>
            closeSheetThen(close, () => setStep({ name: 'lesson', selection, schoolClass }))
          }
          onClose={close}
        />
      );
    }
    const availability =
      freeNames.length > 0
        ? t(`booking.free.${grouping}`, { names: freeNames.join(', ') })
        : t(`booking.noneFree.${grouping}`);
    return (
      <ActionSheet
        title={t('booking.title', { time: start })}
        subtitle={joinDetails(formatRelativeDate(date), column.title)}
        header={<Notice tone={freeNames.length > 0 ? 'success' : 'warning'} message={availability} />}
        actions={listActions(selection)}
        onClose={close}
      />
    );
  }

  return {
    selection: step?.selection,
    open: (selection) => setStep({ name: 'menu', selection }),
    sheet: step && renderSheet(step),
  };
}
