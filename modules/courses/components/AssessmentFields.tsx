import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { TextField } from '@/common/forms/TextField';
import { useUndoableRemoval } from '@/common/forms/useUndoableRemoval';
import type { CourseFormControl } from '../validation/courseForm';

const MAX_ASSESSMENT_COUNT = 30;

export function AssessmentFields({ control }: { control: CourseFormControl }): ReactElement {
  const { t } = useTranslation('courses');
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'assessments' });
  const removeRow = useUndoableRemoval({ rows: useWatch({ control, name: 'assessments' }), insert, remove });

  return (
    <Section title={t('assessments')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`assessments.${index}.title`}
            label={t('form.assessmentTitle')}
            labelAction={{ label: t('form.remove'), ignoresDoubleTap: true, onPress: () => removeRow(index) }}
          />
          <Row align="flex-start">
            <TextField
              control={control}
              name={`assessments.${index}.weight`}
              label={t('form.weight')}
              kind="decimal"
              grows
            />
            <TextField
              control={control}
              name={`assessments.${index}.lessonNumber`}
              label={t('form.lessonNumber')}
              placeholder={t('form.lastLesson')}
              kind="integer"
              grows
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_ASSESSMENT_COUNT && (
        <Button
          label={t('form.addAssessment')}
          icon="add"
          variant="tonal"
          size="small"
          onPress={() => append({ title: '', weight: '1', lessonNumber: '' })}
        />
      )}
    </Section>
  );
}
