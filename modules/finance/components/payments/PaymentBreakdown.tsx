import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { createStyles, radii, shadows, spacing } from '@/common/theme';
import type { InstallmentSelection } from '../../hooks/useInstallmentSelection';
import { isPositiveAmount, type Debt } from '../../invoiceLabels';

interface PaymentBreakdownProps {
  debt: Debt;
  selection: InstallmentSelection;
  /** On a page it is a card, and in a sheet a tinted panel. */
  isCard?: boolean;
}

/** What the amount due consists of, and the choice of the student's other installments. */
export function PaymentBreakdown({ debt, selection, isCard }: PaymentBreakdownProps): ReactElement {
  const { t } = useTranslation('finance');
  const styles = useStyles();
  const { formatMoney, formatDate, formatNumber } = useFormatter();
  const checklist = useDisclosure();
  const { currency, installments } = debt;
  const hasLateFee = isPositiveAmount(debt.lateFee);
  const listedInstallments = checklist.isOpen ? [] : installments.filter(({ isSelected }) => isSelected);
  const hasSeveralDescriptions = new Set(listedInstallments.map(({ description }) => description)).size > 1;

  return (
    <View style={isCard ? styles.card : styles.panel}>
      {checklist.isOpen &&
        installments.map(({ id, dueDate, description, unpaidAmount }) => {
          const isSelected = selection.installmentIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              title={t('installment.dueOn', { date: formatDate(dueDate, 'short') })}
              subtitle={description}
              leading={
                <Icon
                  name={isSelected ? 'checkbox' : 'square-outline'}
                  size="lg"
                  color={isSelected ? 'primary' : 'secondaryText'}
                />
              }
              trailing={<Text variant="detail">{formatMoney(unpaidAmount, { currency })}</Text>}
              onPress={() => selection.toggleInstallment(id)}
            />
          );
        })}
      {(hasLateFee || !checklist.isOpen) && (
        <Column gap="sm" style={styles.lines}>
          {listedInstallments.map(({ id, dueDate, description, unpaidAmount }) => (
            <DetailRow
              key={id}
              label={t('payment.installmentLine', {
                name: hasSeveralDescriptions ? description : t('installment.label'),
                date: formatDate(dueDate, 'short'),
              })}
              value={formatMoney(unpaidAmount, { currency })}
            />
          ))}
          {hasLateFee && (
            <DetailRow
              label={t('payment.lateFeeLine', { percent: formatNumber(debt.lateFeePct ?? 0) })}
              value={formatMoney(debt.lateFee, { currency })}
            />
          )}
          {!checklist.isOpen && installments.length > 1 && (
            <Button
              label={t('payment.chooseInstallments')}
              variant="text"
              size="small"
              style={styles.chooseButton}
              onPress={checklist.open}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.page },
  card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  lines: { padding: spacing.lg },
  // Keeps the full touch target at the height of a line.
  chooseButton: { alignSelf: 'flex-start', marginVertical: -spacing.md },
}));
