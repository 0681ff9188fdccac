import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { StatTile } from '@/common/components/content/StatTile';
import { FilterChips } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { getStatusTotal, lineStatuses, type LineStatus } from '../lineStatuses';

const tiles = [
  { status: 'matched', color: 'success' },
  { status: 'to_check', color: 'warning' },
  { status: 'unknown', color: 'text' },
] as const;

interface StatementHeaderProps {
  statement: Schemas['BankStatement'];
  selectedStatus: LineStatus;
  onSelectStatus(status: LineStatus): void;
}

function StatementNotices({ statement }: Pick<StatementHeaderProps, 'statement'>): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatDate, formatMoney } = useFormatter();
  const { id, layout, repeatedLineCount, missingTransferCount } = statement;
  const assumptions = [
    { question: layout?.dateQuestion, formatValue: formatDate },
    { question: layout?.amountQuestion, formatValue: formatMoney },
  ].flatMap(({ question, formatValue }) => {
    const value = question?.choices.find(({ format }) => format === question.answer)?.value;
    return question && value
      ? t('columns.assumption', { example: question.example, value: formatValue(value) })
      : [];
  });
  return (
    <>
      {assumptions.length > 0 && (
        <Notice
          message={assumptions.join(' ')}
          action={{
            label: t('columns.change'),
            onPress: () => router.push(`/bank-statements/${id}/columns`),
          }}
        />
      )}
      {repeatedLineCount > 0 && <Notice message={t('repeatedLines', { count: repeatedLineCount })} />}
      {missingTransferCount > 0 && (
        <Notice
          tone="warning"
          message={t('missing.notice', { count: missingTransferCount })}
          action={{ label: t('missing.open'), onPress: () => router.push(`/bank-statements/${id}/missing`) }}
        />
      )}
    </>
  );
}

/** The totals of the open credits, what needs attention, and the filter of the lines. */
export function StatementHeader({
  statement,
  selectedStatus,
  onSelectStatus,
}: StatementHeaderProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatMoney, formatNumber } = useFormatter();
  const options = lineStatuses
    .map((status) => getStatusTotal(statement, status))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => ({
      value: status,
      label: `${t(`statuses.${status}`)} ${formatNumber(count)}`,
    }));
  return (
    <>
      {statement.openCreditCount > 0 && (
        <Row gap="sm" align="stretch" wraps>
          {tiles.map(({ status, color }) => {
            const { count, amount } = getStatusTotal(statement, status);
            return (
              <StatTile
                key={status}
                label={t(`statuses.${status}`)}
                value={formatNumber(count)}
                valueColor={color}
                isCaptionAmount
                caption={formatMoney(amount, { isCompact: true })}
              />
            );
          })}
        </Row>
      )}
      {statement.openCreditCount === 0 && statement.creditCount > 0 && (
        <Notice tone="success" message={t('allDone')} />
      )}
      <StatementNotices statement={statement} />
      {statement.totals.length > 0 && (
        <FilterChips options={options} value={selectedStatus} onChange={onSelectStatus} />
      )}
    </>
  );
}
