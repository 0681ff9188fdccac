import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import type { ButtonProps } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useMonths } from '@/common/hooks/useMonths';
import { usePermissions } from '@/common/session/usePermissions';
import { StatementBadge } from '../components/StatementBadge';
import { TermsSheet } from '../components/TermsSheet';
import { openStatement } from '../openStatement';
import { useTermsText } from '../useTermsText';

function StatementRow({ statement }: { statement: Schemas['RoyaltyStatementSummary'] }): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMoney } = useFormatter();
  const { formatMonth } = useMonths();
  const { month, baseAmount, total, currency } = statement;
  return (
    <ListRow
      title={formatMonth(month)}
      subtitle={t('onBase', { amount: formatMoney(baseAmount, { currency }) })}
      lineCount={2}
      trailing={
        <Column gap="xxs" align="flex-end" style={{ marginLeft: 'auto' }}>
          <RowValue value={formatMoney(total, { currency })} />
          <StatementBadge statement={statement} />
        </Column>
      }
      onPress={() => openStatement(statement)}
    />
  );
}

export function RoyaltiesScreen(): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMonth } = useMonths();
  const describeTerms = useTermsText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canManage = usePermissions().hasPermission('royalties.manage');
  const query = useApiQuery('/units/{id}/royalties', { path: { id } });
  const [sheet, setSheet] = useState<{ editedTerms?: Schemas['RoyaltyTerms'] } | null>(null);

  const createAddAction = (label: string): ButtonProps | undefined =>
    canManage ? { label, needsConnection: true, onPress: () => setSheet({}) } : undefined;

  function renderContent({
    terms,
    statements,
    currency,
    lastIssuedMonth,
  }: Schemas['UnitRoyalties']): ReactElement {
    if (terms.length === 0) {
      return (
        <EmptyState
          icon="receipt"
          title={t('empty.title')}
          message={t(canManage ? 'empty.message' : 'empty.messageForUnit')}
          action={createAddAction(t('terms.set'))}
        />
      );
    }
    const canEdit = ({ startMonth }: Schemas['RoyaltyTerms']): boolean =>
      canManage && (lastIssuedMonth === null || startMonth > lastIssuedMonth);
    return (
      <>
        <Section title={t('terms.section')} action={createAddAction(t('terms.change'))}>
          <RowGroup>
            {terms.map((row) => (
              <ListRow
                key={row.id}
                title={t('terms.from', { month: formatMonth(row.startMonth) })}
                subtitle={describeTerms(row, currency)}
                lineCount={3}
                onPress={canEdit(row) ? () => setSheet({ editedTerms: row }) : undefined}
              />
            ))}
          </RowGroup>
        </Section>
        {statements.length > 0 && (
          <Section title={t('statements')}>
            <RowGroup>
              {statements.map((statement) => (
                <StatementRow key={statement.month} statement={statement} />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <ScrollScreen title={t('title')} subtitle={query.data?.unitName} isReadOnlyOffline={canManage}>
      <QueryView query={query} skeleton={[1, 4]}>
        {renderContent}
      </QueryView>
      {sheet && query.data && (
        <TermsSheet
          unitId={id}
          royalties={query.data}
          editedTerms={sheet.editedTerms}
          onClose={() => setSheet(null)}
        />
      )}
    </ScrollScreen>
  );
}
