import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { TextField } from '@/common/forms/TextField';
import { iconByFormat, materialFormats } from '../materialAppearance';
import type { BookFieldValues } from '../validation/bookFields';

interface BookFieldsProps<TValues extends FieldValues> {
  control: Control<TValues, unknown, unknown>;
  /** A saved book keeps its format. */
  isNew: boolean;
}

/** The fields of `bookFieldSchemas`. */
export function BookFields<TValues extends BookFieldValues>({
  control,
  isNew,
}: BookFieldsProps<TValues>): ReactElement {
  const { t } = useTranslation('inventory');
  const toName = (name: keyof BookFieldValues): FieldPath<TValues> => name as FieldPath<TValues>;
  const format = useWatch({ control, name: toName('format') });
  const formatOptions = materialFormats.map((value) => ({
    value,
    label: t(`format.${value}`),
    icon: iconByFormat[value],
  }));
  return (
    <>
      <TextField control={control} name={toName('title')} label={t('fields.title')} autoFocus={isNew} />
      {isNew && (
        <ChoiceField
          control={control}
          name={toName('format')}
          label={t('fields.format')}
          options={formatOptions}
        />
      )}
      <TextField control={control} name={toName('isbn')} kind="code" label={t('fields.isbn')} />
      {format === 'digital' && (
        <TextField
          control={control}
          name={toName('textbookUrl')}
          kind="url"
          label={t('fields.textbookUrl')}
          hint={t('fields.textbookUrlHint')}
          placeholder="https://"
        />
      )}
    </>
  );
}
