import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/common/components/content/Text';
import { Section } from '@/common/components/layout/Section';
import { FieldRow } from '@/common/forms/FieldRow';
import { TextField } from '@/common/forms/TextField';
import { CourseField } from '@/modules/classes';
import type { CourseFormControl } from '../validation/courseForm';
import { AssessmentFields } from './AssessmentFields';
import { BookFields } from './BookFields';

interface CourseFieldsProps {
  control: CourseFormControl;
  autoFocus?: boolean;
}

export function CourseFields({ control, autoFocus }: CourseFieldsProps): ReactElement {
  const { t } = useTranslation(['courses', 'classes']);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('classes:form.name')}
        placeholder={t('form.namePlaceholder')}
        kind="name"
        autoFocus={autoFocus}
      />
      <FieldRow>
        <TextField control={control} name="language" label={t('form.language')} kind="name" />
        <TextField
          control={control}
          name="level"
          label={t('classes:form.level')}
          placeholder={t('classes:form.levelPlaceholder')}
          kind="name"
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="hours" label={t('hours')} kind="decimal" />
        <TextField control={control} name="capacity" label={t('form.capacity')} kind="integer" />
      </FieldRow>
      <CourseField
        control={control}
        name="nextCourse"
        label={t('nextCourse')}
        hint={t('form.nextCourseHint')}
      />
      <TextField
        control={control}
        name="topics"
        label={t('topics')}
        hint={t('form.topicsHint')}
        kind="paragraph"
      />
      <AssessmentFields control={control} />
      <Section title={t('passMarks')}>
        <FieldRow>
          <TextField control={control} name="passingGrade" label={t('form.passingGrade')} kind="decimal" />
          <TextField
            control={control}
            name="minimumAttendancePct"
            label={t('form.attendance')}
            kind="decimal"
          />
        </FieldRow>
        <Text variant="secondary" color="secondaryText">
          {t('form.passMarksHint')}
        </Text>
      </Section>
      <BookFields control={control} />
    </>
  );
}
