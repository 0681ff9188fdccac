import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { FilterChips } from '@/common/components/controls/Chip';
import { Section } from '@/common/components/layout/Section';
import { ColumnMapping } from '@/common/spreadsheets/ColumnMapping';
import { FormatQuestion } from '@/common/spreadsheets/FormatQuestion';
import type { ImportUpdate } from '../useImportPreview';

const personKinds: Schemas['PersonKind'][] = ['student', 'teacher'];

interface ColumnsStepProps {
  preview: Schemas['ImportPreview'];
  isUpdating: boolean;
  onChange(update: ImportUpdate): void;
}

export function ColumnsStep({ preview, isUpdating, onChange }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const { columns, questions, sheetNames } = preview;
  return (
    <>
      {sheetNames.length > 1 && (
        <Section title={t('columns.sheet')}>
          <FilterChips
            options={sheetNames.map((label, index) => ({ value: index, label }))}
            value={preview.sheetIndex}
            onChange={(sheetIndex) => onChange({ sheetIndex })}
          />
        </Section>
      )}
      {!columns.some(({ field }) => field === 'kind') && (
        <Section title={t('columns.kind')}>
          <FilterChips
            options={personKinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={preview.defaultKind}
            onChange={(defaultKind) => onChange({ defaultKind })}
          />
        </Section>
      )}
      {!preview.hasNameColumn && <Notice tone="warning" message={t('columns.nameRequired')} />}
      {questions.map((question) => (
        <FormatQuestion
          key={question.field}
          question={question}
          fieldLabel={t(`fields.${question.field}`)}
          onAnswer={(format) => onChange({ formats: { [question.field]: format } })}
        />
      ))}
      <ColumnMapping
        columns={columns}
        hasHeader={preview.hasHeader}
        availableFields={preview.availableFields}
        repeatableFields={preview.repeatableFields}
        disabled={isUpdating}
        getFieldLabel={(field) => t(`fields.${field}`)}
        onChange={onChange}
      />
    </>
  );
}
