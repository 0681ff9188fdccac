import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';
import { Panel } from '@/modules/finance';
import type { LineProps } from './lineProps';

/** The recorded expenses that a debit can be, and the buttons that decide. */
export function OpenDebit({ line, actions, onOpenSheet }: LineProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatDate } = useFormatter();
  if (line.expenseCandidates.length > 0) {
    return (
      <Panel>
        {line.expenseCandidates.map(({ id, category, date }) => (
          <ListRow
            key={id}
            title={category}
            subtitle={t('expense.dated', { date: formatDate(date, 'short') })}
            lineCount={2}
            action={
              <Button
                label={t('match.action')}
                accessibilityLabel={t('match.named', { name: category })}
                variant="text"
                size="small"
                needsConnection
                ignoresDoubleTap
                onPress={() => actions.linkExpense(line, id)}
              />
            }
          />
        ))}
      </Panel>
    );
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t('ignore.action')}
        variant="tonal"
        size="small"
        grows
        needsConnection
        ignoresDoubleTap
        onPress={() => actions.ignoreLine(line)}
      />
      <Button
        label={t('expense.add')}
        size="small"
        grows
        needsConnection
        onPress={() => onOpenSheet({ kind: 'expense', line })}
      />
    </Row>
  );
}
