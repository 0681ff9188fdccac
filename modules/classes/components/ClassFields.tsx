import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { DateField } from '@/common/forms/DateField';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { PersonField } from '@/modules/people';
import { SchedulePreview } from './SchedulePreview';
import { SlotFields, type ClassFormControl } from './SlotFields';

interface ClassFieldsProps {
  control: ClassFormControl;
  /** The class that is being edited. */
  classId?: string;
  autoFocus?: boolean;
}

export function ClassFields({ control, classId, autoFocus }: ClassFieldsProps): ReactElement {
  const { t } = useTranslation('classes');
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
      <TextField control={control} name="room" label={t('form.room')} kind="name" />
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
        <Row align="flex-start">
          <MoneyField control={control} name="tuitionAmount" label={t('form.tuitionAmount')} grows />
          <TextField
            control={control}
            name="installmentCount"
            label={t('form.installmentCount')}
            kind="integer"
            placeholder="1"
            grows
          />
        </Row>
        <Text variant="secondary" color="secondaryText">
          {t('form.priceHint')}
        </Text>
      </Section>
    </>
  );
}
