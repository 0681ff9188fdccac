import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Button, type ButtonProps } from '@/common/components/controls/Button';
import { findNextInstallment } from '../../invoiceLabels';

export function PayButton({
  installmentIds,
  ...buttonProps
}: { installmentIds: string[] } & Partial<ButtonProps>): ReactElement {
  const { t } = useTranslation('checkout');
  return (
    <Button
      label={t('pay.action')}
      needsConnection
      onPress={() => router.push(`/pay/${installmentIds.join(',')}`)}
      {...buttonProps}
    />
  );
}

interface InstallmentPayButtonProps {
  invoice: Schemas['Invoice'];
  installment: Schemas['Installment'];
}

/** Overdue installments stand out, then the next one. Later ones can still be paid early. */
export function InstallmentPayButton({ invoice, installment }: InstallmentPayButtonProps): ReactElement {
  const isNext = findNextInstallment(invoice)?.id === installment.id;
  const pendingVariant = isNext ? 'tonal' : 'text';
  const variant = installment.status === 'overdue' ? 'primary' : pendingVariant;
  return (
    <PayButton
      installmentIds={[installment.id]}
      size="small"
      variant={variant}
      style={[styles.button, variant === 'text' && styles.textButton]}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 64 },
  // Aligns the label with the Receipt button of the paid rows.
  textButton: { justifyContent: 'flex-end' },
});
