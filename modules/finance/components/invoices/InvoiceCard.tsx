import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { RowGroup } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';
import { getInvoiceTitle, isInvoiceOutstanding } from '../../invoiceLabels';
import { InstallmentRow } from './InstallmentRow';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export interface InvoiceCardProps {
  invoice: Schemas['Invoice'];
  /** Opens the detail. With it, a paid or cancelled invoice hides its installments. */
  onPress?(): void;
  /** The control of an outstanding installment's row. */
  renderAction?(installment: Schemas['Installment']): ReactNode;
  /** Makes a row pressable when its installment has an allowed action. */
  onInstallmentPress?(installment: Schemas['Installment']): void;
}

function InvoiceSummary({ invoice, onPress }: InvoiceCardProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const { currency, paidAmount, total } = invoice;
  const content = (
    <>
      <Row gap="sm">
        <Column gap="xxs" grows>
          <Text variant="row" numberOfLines={2}>
            {getInvoiceTitle(invoice)}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {t('invoice.progress', {
              paid: formatMoney(paidAmount, { currency }),
              total: formatMoney(total, { currency }),
            })}
          </Text>
        </Column>
        <InvoiceStatusBadge invoice={invoice} />
        {onPress && <Icon name="chevron-forward" size="sm" />}
      </Row>
      {isInvoiceOutstanding(invoice) && <ProgressBar fraction={Number(paidAmount) / Number(total)} />}
    </>
  );
  if (!onPress) return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      {content}
    </Touchable>
  );
}

export function InvoiceCard({
  invoice,
  onPress,
  renderAction,
  onInstallmentPress,
}: InvoiceCardProps): ReactElement {
  const isCollapsed = onPress !== undefined && !isInvoiceOutstanding(invoice);
  return (
    <RowGroup>
      <InvoiceSummary invoice={invoice} onPress={onPress} />
      {!isCollapsed &&
        invoice.installments.map((installment) => (
          <InstallmentRow
            key={installment.id}
            invoice={invoice}
            installment={installment}
            action={installment.outstanding && renderAction?.(installment)}
            onPress={
              installment.allowedActions.length > 0 && onInstallmentPress
                ? () => onInstallmentPress(installment)
                : undefined
            }
          />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md, padding: spacing.lg } });
