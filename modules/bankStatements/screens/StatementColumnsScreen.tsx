import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { QueryView } from '@/common/feedback/QueryView';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { ColumnMapping } from '@/common/spreadsheets/ColumnMapping';
import { FormatQuestion } from '@/common/spreadsheets/FormatQuestion';

type Layout = Schemas['StatementLayout'];

const statementFields: Schemas['StatementField'][] = [
  'date',
  'description',
  'amount',
  'credit',
  'debit',
  'direction',
  'currency',
];

interface LayoutEditorProps {
  layout: Layout;
  isUpdating: boolean;
  onChange(options: Partial<Layout['options']>): void;
}

function LayoutEditor({ layout, isUpdating, onChange }: LayoutEditorProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  return (
    <>
      {!layout.isComplete && <Notice tone="warning" message={t('columns.needed')} />}
      {layout.dateQuestion && (
        <FormatQuestion
          question={layout.dateQuestion}
          fieldLabel={t('fields.date')}
          onAnswer={(format) => onChange({ dayOrder: format === 'monthFirst' ? format : 'dayFirst' })}
        />
      )}
      {layout.amountQuestion && (
        <FormatQuestion
          question={layout.amountQuestion}
          fieldLabel={t('fields.amount')}
          onAnswer={(format) => onChange({ decimalSeparator: format === 'comma' ? format : 'point' })}
        />
      )}
      <ColumnMapping<Schemas['StatementField']>
        columns={layout.columns}
        hasHeader={layout.options.hasHeader}
        availableFields={statementFields}
        repeatableFields={['description']}
        disabled={isUpdating}
        getFieldLabel={(field) => t(`fields.${field}`)}
        onChange={onChange}
      />
    </>
  );
}

/** How a CSV or XLSX statement is read. Each change reads and matches its lines again. */
export function StatementColumnsScreen(): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/bank-statements/{id}', { path: { id } });
  const update = useApiMutation('patch', '/bank-statements/{id}');
  return (
    <ScrollScreen
      title={t('columns.title')}
      subtitle={query.data?.fileName}
      isReadOnlyOffline
      footer={
        query.data && (
          <>
            <SubmitErrorNotice error={update.error} />
            <Button
              label={t('columns.done')}
              isLoading={update.isPending}
              disabled={query.data.needsMapping}
              onPress={goBack}
            />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={[2, 4]}>
        {({ layout }) =>
          layout ? (
            <LayoutEditor
              layout={layout}
              isUpdating={update.isPending || query.isFetching}
              onChange={(body) => update.mutate({ path: { id }, body })}
            />
          ) : (
            <Notice message={t('columns.fixed')} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
