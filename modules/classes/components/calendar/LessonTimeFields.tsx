import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/common/components/layout/Layout';
import { TimeField } from '@/common/forms/DateField';
import type { FieldProps } from '@/common/forms/Field';
import { TextField } from '@/common/forms/TextField';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';

interface LessonTimeFieldsProps<TValues extends FieldValues> extends Pick<FieldProps<TValues>, 'control'> {
  startName: FieldPath<TValues>;
  minutesName: FieldPath<TValues>;
}

/** A lesson's start and duration, side by side unless the screen is narrow. */
export function LessonTimeFields<TValues extends FieldValues>({
  control,
  startName,
  minutesName,
}: LessonTimeFieldsProps<TValues>): ReactElement {
  const { t } = useTranslation('classes');
  const isSideBySide = !useIsNarrowScreen();
  const fields = (
    <>
      <TimeField control={control} name={startName} label={t('calendar.fields.start')} grows={isSideBySide} />
      <TextField
        control={control}
        name={minutesName}
        label={t('calendar.fields.minutes')}
        kind="integer"
        grows={isSideBySide}
      />
    </>
  );
  return isSideBySide ? <Row align="flex-start">{fields}</Row> : <Column>{fields}</Column>;
}
