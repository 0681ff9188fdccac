import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Screen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showToast } from '@/common/feedback/toastStore';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';
import { usePermissions } from '@/common/session/usePermissions';
import { LessonTimeFields, RoomField } from '@/modules/classes';
import { PreviewView } from '@/modules/finance';
import { PersonField } from '@/modules/people';
import { BookingEffect } from '../components/BookingEffect';
import { PackageRow } from '../components/PackageRow';
import { bookingFormSchema, getDefaultLessonMinutes } from '../validation/packageForms';

/** A free slot of the timetable fills in all but `packageId`. */
type BookingParameters = Partial<
  Record<'packageId' | 'date' | 'start' | 'room' | 'teacherId' | 'teacherName', string>
>;

function BookingForm({ hourPackage }: { hourPackage: Schemas['HourPackage'] }): ReactElement {
  const { t } = useTranslation(['hourPackages', 'classes']);
  const { getToday } = useFormatter();
  const { date, start, room, teacherId, teacherName } = useLocalSearchParams<BookingParameters>();
  const isOffice = usePermissions().hasPermission('classes.manage');
  const path = { id: hourPackage.id };
  const bookLessons = useApiMutation('post', '/hour-packages/{id}/lessons');
  const form = useAppForm({
    schema: bookingFormSchema,
    defaultValues: {
      date: date ?? getToday(),
      start: start ?? '',
      minutes: String(getDefaultLessonMinutes(hourPackage)),
      room: room || hourPackage.lastLessonRoom || '',
      teacher:
        teacherId && teacherName
          ? { id: teacherId, fullName: teacherName }
          : { id: hourPackage.teacherId, fullName: hourPackage.teacherName },
      repeatsWeekly: false,
    },
    async onSubmit(body) {
      await bookLessons.mutateAsync({ path, body });
      showToast(t(body.repeatsWeekly ? 'book.doneWeekly' : 'book.done'));
      goBack();
    },
  });
  const { control } = form;
  const body = bookingFormSchema.safeParse(useWatch({ control })).data;
  const preview = useApiPreview('/hour-packages/{id}/lesson-preview', body ? { path, body } : null);
  const lessonCount = (preview.isCurrent && preview.query.data?.dates.length) || 1;

  return (
    <FormScreen
      form={form}
      title={t('actions.book')}
      subtitle={joinDetails(
        hourPackage.studentName,
        t('balance.free', { duration: formatDuration(hourPackage.freeMinutes) }),
      )}
      submitLabel={t('book.submit', { count: lessonCount })}
      needsConnection
    >
      <DateField control={control} name="date" label={t('classes:calendar.fields.date')} />
      <LessonTimeFields control={control} startName="start" minutesName="minutes" />
      {isOffice && (
        <>
          <PersonField control={control} name="teacher" label={t('fields.teacher')} kind="teacher" />
          <RoomField control={control} name="room" />
        </>
      )}
      <SwitchField
        control={control}
        name="repeatsWeekly"
        label={t('book.weekly')}
        hint={t('book.weeklyHint')}
      />
      {body && <PreviewView preview={preview}>{(effect) => <BookingEffect preview={effect} />}</PreviewView>}
    </FormScreen>
  );
}

function BookingLoader({ packageId }: { packageId: string }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const query = useApiQuery('/hour-packages/{id}', { path: { id: packageId } });
  return (
    <EditScreenLoader query={query} title={t('actions.book')}>
      {(hourPackage) => <BookingForm hourPackage={hourPackage} />}
    </EditScreenLoader>
  );
}

function PackagePicker(): ReactElement {
  const { t } = useTranslation('hourPackages');
  const packages = useApiList('/hour-packages', { query: { isBookable: 'true' } });
  return (
    <Screen title={t('actions.book')} subtitle={t('book.chooseStudent')} isModal>
      <PagedList
        list={packages}
        getKey={({ id }) => id}
        renderRow={(summary) => (
          <PackageRow
            summary={summary}
            title={joinDetails(summary.studentName, summary.teacherName)}
            onPress={() => router.setParams({ packageId: summary.id })}
          />
        )}
        empty={<EmptyState icon="time" title={t('book.emptyTitle')} message={t('book.emptyMessage')} />}
      />
    </Screen>
  );
}

export function BookLessonScreen(): ReactElement {
  const { packageId } = useLocalSearchParams<BookingParameters>();
  return packageId ? <BookingLoader packageId={packageId} /> : <PackagePicker />;
}
