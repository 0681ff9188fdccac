import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Icon } from '@/common/components/content/Icon';
import { Notice } from '@/common/components/content/Notice';
import { FilterChips } from '@/common/components/controls/Chip';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { assignField, type ImportField } from '../importFields';
import type { ImportChanges } from '../useImportPreview';
import { FormatQuestion } from './FormatQuestion';

interface ColumnsStepProps {
  preview: Schemas['ImportPreview'];
  isUpdating: boolean;
  onChange(changes: ImportChanges): void;
}

export function ColumnsStep({ preview, isUpdating, onChange }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const [editedIndex, setEditedIndex] = useState<number>();
  const { columns, questions, hasHeader, sheetNames } = preview;
  const fields = columns.map((column) => column.field);
  const getColumnTitle = (index: number): string =>
    columns[index]?.header || t('columns.numbered', { number: index + 1 });
  const getFieldLabel = (field: ImportField | null): string =>
    t(field ? `fields.${field}` : 'columns.ignored');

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
      {!preview.hasNameColumn && <Notice tone="warning" message={t('columns.nameRequired')} />}
      {questions.map((question) => (
        <FormatQuestion
          key={question.field}
          question={question}
          onAnswer={(format) => onChange({ formats: { [question.field]: format } })}
        />
      ))}
      <Section title={t('columns.title')}>
        <RowGroup>
          {columns.map(({ example, field }, index) => (
            <ListRow
              key={index}
              title={getColumnTitle(index)}
              subtitle={example || t('columns.empty')}
              trailing={
                <Row gap="xs">
                  <Badge label={getFieldLabel(field)} tone={field ? 'primary' : 'neutral'} />
                  <Icon name="chevron-down" size="sm" />
                </Row>
              }
              disabled={isUpdating}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          role="checkbox"
          aria-checked={hasHeader}
          title={t('columns.hasHeader')}
          lineCount={2}
          trailing={<Icon name={hasHeader ? 'checkbox' : 'square-outline'} size="lg" color="primary" />}
          disabled={isUpdating}
          onPress={() => onChange({ hasHeader: !hasHeader })}
        />
      </RowGroup>
      {editedIndex !== undefined && (
        <OptionSheet
          title={getColumnTitle(editedIndex)}
          options={[null, ...preview.availableFields].map((value) => ({
            value,
            label: getFieldLabel(value),
          }))}
          value={fields[editedIndex] ?? null}
          onChange={(field) => onChange({ fields: assignField(fields, editedIndex, field) })}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
