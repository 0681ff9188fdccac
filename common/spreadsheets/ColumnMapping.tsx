import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/content/Badge';
import { Icon } from '../components/content/Icon';
import { RowGroup } from '../components/layout/Card';
import { Row } from '../components/layout/Layout';
import { Section } from '../components/layout/Section';
import { ListRow } from '../components/lists/ListRow';
import { OptionSheet } from '../components/sheets/OptionSheet';
import { assignField } from './assignField';

interface ColumnMappingProps<TField> {
  columns: { header: string; example: string; field: TField | null }[];
  hasHeader: boolean;
  availableFields: TField[];
  /** The fields that several columns can share. */
  repeatableFields?: TField[];
  disabled: boolean;
  getFieldLabel(field: TField): string;
  onChange(changes: { fields: (TField | null)[] } | { hasHeader: boolean }): void;
}

/** Lists a sheet's columns with an example of each, and lets the user choose what each one holds. */
export function ColumnMapping<TField>({
  columns,
  hasHeader,
  availableFields,
  repeatableFields,
  disabled,
  getFieldLabel,
  onChange,
}: ColumnMappingProps<TField>): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const [editedIndex, setEditedIndex] = useState<number>();
  const fields = columns.map((column) => column.field);
  const getColumnTitle = (index: number): string =>
    columns[index]?.header || t('columns.numbered', { number: index + 1 });
  const getOptionLabel = (field: TField | null): string =>
    field === null ? t('columns.ignored') : getFieldLabel(field);

  return (
    <>
      <Section title={t('columns.title')}>
        <RowGroup>
          {columns.map(({ example, field }, index) => (
            <ListRow
              key={index}
              title={getColumnTitle(index)}
              subtitle={example || t('columns.empty')}
              trailing={
                <Row gap="xs">
                  <Badge label={getOptionLabel(field)} tone={field ? 'primary' : 'neutral'} />
                  <Icon name="chevron-down" size="sm" />
                </Row>
              }
              disabled={disabled}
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
          disabled={disabled}
          onPress={() => onChange({ hasHeader: !hasHeader })}
        />
      </RowGroup>
      {editedIndex !== undefined && (
        <OptionSheet
          title={getColumnTitle(editedIndex)}
          subtitle={columns[editedIndex]?.example}
          options={[null, ...availableFields].map((value) => ({ value, label: getOptionLabel(value) }))}
          value={fields[editedIndex] ?? null}
          onChange={(field) =>
            onChange({ fields: assignField(fields, editedIndex, field, repeatableFields) })
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
