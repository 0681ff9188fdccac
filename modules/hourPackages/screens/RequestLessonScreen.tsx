import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Chip, FilterChips } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { Section } from '@/common/components/layout/Section';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { useLessonFormatter } from '../hooks/useLessonFormatter';
import { getDefaultLessonMinutes } from '../validation/packageForms';

const COMMON_LESSON_MINUTES = [45, 60, 90, 120];

/** `lessonId` and `minutes` are those of a lesson to move. */
type RequestParameters = { id: string; lessonId?: string; minutes?: string };

interface Time {
  date: string;
  start: string;
}

interface TimePickerProps {
  days: { date: string; starts: string[] }[];
  time: Time | undefined;
  onChange(time: Time | undefined): void;
}

function TimePicker({ days, time, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonDate } = useLessonFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  if (!day)
    return <EmptyState icon="calendar" title={t('request.emptyTitle')} message={t('request.emptyMessage')} />;

  function selectDate(date: string): void {
    setSelectedDate(date);
    onChange(undefined);
  }

  return (
    <>
      <Section title={t('request.day')}>
        <FilterChips
          options={days.map(({ date }) => ({ value: date, label: formatLessonDate(date) }))}
          value={day.date}
          onChange={selectDate}
        />
      </Section>
      <Section title={t('request.time')}>
        <Row gap="sm" wraps>
          {day.starts.map((start) => (
            <Chip
              key={start}
              label={start}
              isSelected={start === time?.start}
              onPress={() => onChange({ date: day.date, start })}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}

function RequestForm({ hourPackage }: { hourPackage: Schemas['HourPackage'] }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonTime } = useLessonFormatter();
  const { lessonId, minutes: lessonMinutes } = useLocalSearchParams<RequestParameters>();
  const { id, teacherName, freeMinutes } = hourPackage;
  const defaultMinutes = Number(lessonMinutes) || getDefaultLessonMinutes(hourPackage);
  const [minutes, setMinutes] = useState(defaultMinutes);
  const [selectedTime, setSelectedTime] = useState<Time>();
  const timesQuery = useApiQuery('/hour-packages/{id}/open-times', {
    path: { id },
    query: { minutes, lessonId },
  });
  const selectedDay = timesQuery.data?.days.find(({ date }) => date === selectedTime?.date);
  const time = selectedTime && selectedDay?.starts.includes(selectedTime.start) ? selectedTime : undefined;
  const createRequest = useApiMutation('post', '/hour-packages/{id}/requests', {
    onError: () => timesQuery.refetch(),
  });
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit() {
      if (!time) return;
      await createRequest.mutateAsync({
        path: { id },
        body: lessonId ? { kind: 'move', lessonId, ...time } : { kind: 'book', minutes, ...time },
      });
      showToast(t('request.sent'));
      goBack();
    },
  });
  const lengthOptions = [...new Set([...COMMON_LESSON_MINUTES, defaultMinutes])]
    .filter((value) => value <= freeMinutes)
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));

  return (
    <FormScreen
      form={form}
      title={t(lessonId ? 'request.moveTitle' : 'actions.request')}
      subtitle={joinDetails(
        teacherName,
        !lessonId && t('balance.free', { duration: formatDuration(freeMinutes) }),
      )}
      submitLabel={t('request.submit')}
      isSubmitDisabled={!time}
      needsConnection
    >
      {!lessonId && lengthOptions.length > 1 && (
        <Section title={t('request.length')}>
          <FilterChips options={lengthOptions} value={minutes} onChange={setMinutes} />
        </Section>
      )}
      <QueryView query={timesQuery} skeleton={['tiles', 'tiles']}>
        {({ days }) => <TimePicker days={days} time={time} onChange={setSelectedTime} />}
      </QueryView>
      {time && <Notice message={t('request.effect', { time: formatLessonTime(time), name: teacherName })} />}
    </FormScreen>
  );
}

/** A student or guardian picks one of the teacher's open times, for a new lesson or to move one. */
export function RequestLessonScreen(): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { id, lessonId } = useLocalSearchParams<RequestParameters>();
  return (
    <EditScreenLoader
      query={useApiQuery('/hour-packages/{id}', { path: { id } })}
      title={t(lessonId ? 'request.moveTitle' : 'actions.request')}
    >
      {(hourPackage) => <RequestForm hourPackage={hourPackage} />}
    </EditScreenLoader>
  );
}
