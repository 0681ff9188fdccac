import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { DateField } from '@/common/forms/DateField';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { PersonField } from '@/modules/people';
import { RoomField } from '../rooms/RoomField';
import { billingModes } from '../validation/classForm';
import { SchedulePreview } from './SchedulePreview';
import { SlotFields, type ClassFormControl } from './SlotFields';

interface ClassFieldsProps {
  control: ClassFormControl;
  /** The class that is being edited. */
  classId?: string;
  autoFocus?: boolean;
}

export function ClassFields({ control, classId, autoFocus }: ClassFieldsProps): ReactElement {
  const { t } = useTranslation(['classes', 'timetable']);
  const isMonthly = useWatch({ control, name: 'billingMode' }) === 'monthly';
  return (
    <>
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
            hint={classId && t('form.editHint')}
          />
          <SlotFields control={control} />
          <SchedulePreview control={control} classId={classId} />
        </Column>
      </Section>
      <Section title={t('form.price')}>
        <ChoiceField
          control={control}
          name="billingMode"
          label={t('form.billingMode')}
          options={billingModes.map((value) => ({ value, label: t(`form.billingModes.${value}`) }))}
        />
        <Row align="flex-start">
          <MoneyField
            control={control}
            name="tuitionAmount"
            label={t(isMonthly ? 'form.monthlyAmount' : 'form.tuitionAmount')}
            grows
          />
          {!isMonthly && (
            <TextField
              control={control}
              name="installmentCount"
              label={t('form.installmentCount')}
              kind="integer"
              placeholder="1"
              grows
            />
          )}
        </Row>
        <Text variant="secondary" color="secondaryText">
          {t('form.priceHint')}
        </Text>
      </Section>
    </>
  );
}
