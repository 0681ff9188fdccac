import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { DateField } from '@/common/forms/DateField';
import { TextField } from '@/common/forms/TextField';
import { PersonField } from '@/modules/people';
import { RoomField } from '../rooms/RoomField';
import { CourseField } from './course/CourseField';
import { priceFieldNames, PriceFields } from './PriceFields';
import { SchedulePreview } from './SchedulePreview';
import { SlotFields, type ClassFormControl } from './SlotFields';

interface ClassFieldsProps {
  control: ClassFormControl;
  /** The class that is being edited. */
  classId?: string;
  autoFocus?: boolean;
}

export function ClassFields({ control, classId, autoFocus }: ClassFieldsProps): ReactElement {
  const { t } = useTranslation(['classes', 'courses', 'timetable']);
  const hasCourse = useWatch({ control, name: 'course' }) !== null;
  const courseEndDateHint = hasCourse ? t('courses:classForm.endDateHint') : undefined;
  return (
    <>
      <CourseField
        control={control}
        name="course"
        label={t('courses:singular')}
        hint={t(classId ? 'courses:classForm.editHint' : 'courses:classForm.newHint')}
      />
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        kind="name"
        autoFocus={autoFocus}
      />
      <Row align="flex-start">
        <TextField
          control={control}
          name="level"
          label={t('form.level')}
          placeholder={t('form.levelPlaceholder')}
          kind="name"
          grows
        />
        <TextField control={control} name="capacity" label={t('form.capacity')} kind="integer" grows />
      </Row>
      <PersonField control={control} name="teacher" label={t('form.teacher')} kind="teacher" />
      <RoomField control={control} name="room" />
      <TextField
        control={control}
        name="meetingUrl"
        label={t('timetable:online.link')}
        hint={t('timetable:online.linkHint')}
        placeholder="https://"
        kind="url"
      />
      <Section title={t('form.schedule')}>
        <Column gap="lg">
          <DateField control={control} name="startDate" label={t('form.startDate')} />
          <DateField
            control={control}
            name="endDate"
            label={t('form.endDate')}
            hint={classId ? t('form.editHint') : courseEndDateHint}
          />
          <SlotFields control={control} />
          <SchedulePreview control={control} classId={classId} />
        </Column>
      </Section>
      <Section title={t('form.price')}>
        <PriceFields control={control} names={priceFieldNames} />
        <Text variant="secondary" color="secondaryText">
          {t('form.priceHint')}
        </Text>
      </Section>
    </>
  );
}
