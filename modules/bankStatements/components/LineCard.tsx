import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { RowMenuButton } from '@/common/components/controls/IconButton';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useFontScale } from '@/common/hooks/useFontScale';
import { spacing } from '@/common/theme';
import { Panel } from '@/modules/finance';
import { formatMemo } from '../labels';
import type { LineProps } from './lineProps';
import { OpenCredit } from './OpenCredit';
import { OpenDebit } from './OpenDebit';

// With less room than this, the amount moves under the memo.
const MIN_MEMO_WIDTH = 140;

function LinkedRecords({ line: { receipts, expense } }: Pick<LineProps, 'line'>): ReactElement {
  const { t } = useTranslation(['bankStatements', 'finance']);
  const { formatDate, formatMoney } = useFormatter();
  return (
    <Panel>
      {receipts.map(({ id, number, payerName, amount }) => (
        <ListRow
          key={id}
          title={payerName}
          subtitle={joinDetails(t('finance:receipt.numbered', { number }), formatMoney(amount))}
          lineCount={2}
          onPress={() => router.push(`/receipts/${id}`)}
        />
      ))}
      {expense && (
        <ListRow
          title={expense.category}
          subtitle={t('expense.dated', { date: formatDate(expense.date, 'short') })}
          onPress={() => router.push(`/expenses/${expense.id}`)}
        />
      )}
    </Panel>
  );
}

/** One transaction of a statement, with what it is or may be. */
export function LineCard(props: LineProps): ReactElement {
  const { line, onOpenSheet } = props;
  const { t } = useTranslation('bankStatements');
  const { formatDate, formatMoney } = useFormatter();
  const fontScale = useFontScale();
  const { status, candidates, receipts } = line;
  const isOpenCredit = status === 'matched' || status === 'to_check' || status === 'unknown';
  return (
    <Card>
      <Row gap="none" style={styles.heading}>
        <Row gap="xs" justify="space-between" grows wraps>
          <Column gap="xxs" style={[styles.memo, { flexBasis: MIN_MEMO_WIDTH * fontScale }]}>
            <Text variant="row">{formatMemo(line)}</Text>
            <Text variant="secondary" color="secondaryText">
              {joinDetails(
                formatDate(line.date),
                candidates.length > 1 && t('line.payersFit', { total: candidates.length }),
                isOpenCredit &&
                  receipts.length > 0 &&
                  t('line.openAmount', { amount: formatMoney(line.openAmount) }),
              )}
            </Text>
          </Column>
          <Text variant="row" isTabular>
            {formatMoney(line.amount)}
          </Text>
        </Row>
        <RowMenuButton
          label={t('line.menu', { memo: formatMemo(line) })}
          onPress={() => onOpenSheet({ kind: 'menu', line })}
        />
      </Row>
      {(receipts.length > 0 || line.expense) && <LinkedRecords line={line} />}
      {isOpenCredit && <OpenCredit {...props} />}
      {status === 'debit' && <OpenDebit {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -spacing.md },
  memo: { flexGrow: 1, flexShrink: 1 },
});
