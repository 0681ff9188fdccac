import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { isPositiveAmount } from '@/modules/finance';

interface CheckoutLinesProps {
  checkout: Schemas['Checkout'];
  requestedIds: string[];
  onChange(installmentIds: string[]): void;
}

/** The installments in the amount due, and the choice of the payer's others. The last selected one stays selected. */
export function CheckoutLines({
  checkout: { installments },
  requestedIds,
  onChange,
}: CheckoutLinesProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatDate } = useFormatter();
  const checklist = useDisclosure();
  const hasSeveralStudents = new Set(installments.map(({ studentId }) => studentId)).size > 1;
  const options = installments.filter(({ isReported }) => !isReported);
  const checkedIds = options.map(({ id }) => id).filter((id) => requestedIds.includes(id));
  const isChoosing = checklist.isOpen && checkedIds.length > 0;
  const rows = isChoosing ? options : installments.filter(({ isSelected }) => isSelected);

  function toggleInstallment(toggledId: string): void {
    if (!checkedIds.includes(toggledId)) onChange([...checkedIds, toggledId]);
    else if (checkedIds.length > 1) onChange(checkedIds.filter((id) => id !== toggledId));
  }

  return (
    <RowGroup>
      {rows.map(({ id, studentName, description, dueDate, daysOverdue, lateFee, amountDue, isReported }) => {
        const isChecked = checkedIds.includes(id);
        const checkboxProps = isChoosing && {
          role: 'checkbox' as const,
          'aria-checked': isChecked,
          leading: (
            <Icon
              name={isChecked ? 'checkbox' : 'square-outline'}
              size="lg"
              color={isChecked ? 'primary' : 'secondaryText'}
            />
          ),
          onPress: () => toggleInstallment(id),
        };
        return (
          <ListRow
            key={id}
            title={joinDetails(hasSeveralStudents && getFirstName(studentName), description)}
            subtitle={joinDetails(
              t('lines.dueOn', { date: formatDate(dueDate, 'short') }),
              isPositiveAmount(lateFee) && t('lines.lateFee', { amount: formatMoney(lateFee) }),
            )}
            subtitleColor={daysOverdue > 0 && !isReported ? 'error' : undefined}
            lineCount={2}
            trailing={
              <Text variant="row" isTabular>
                {formatMoney(amountDue)}
              </Text>
            }
            {...checkboxProps}
          />
        );
      })}
      {!isChoosing && checkedIds.length > 0 && options.length > 1 && (
        <Button label={t('lines.choose')} variant="text" size="small" onPress={checklist.open} />
      )}
    </RowGroup>
  );
}
