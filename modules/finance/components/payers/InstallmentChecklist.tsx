import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Button } from '@/common/components/controls/Button';
import { Divider } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { getInstallmentLabel, isPositiveAmount } from '../../invoiceLabels';
import { getShortName } from '../../payerLabels';

type Installment = Schemas['PayerInstallment'];

interface InstallmentCheckRowProps {
  installment: Installment;
  title: string;
  isChecked: boolean;
  onToggle(): void;
}

function InstallmentCheckRow({
  installment,
  title,
  isChecked,
  onToggle,
}: InstallmentCheckRowProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate, getToday } = useFormatter();
  const { dueDate, daysOverdue, lateFee } = installment;
  const overdueLabel = joinDetails(
    t('daysOverdue', { count: daysOverdue }),
    isPositiveAmount(lateFee) && t('installment.feeAmount', { amount: formatMoney(lateFee) }),
  );
  const dueLabel =
    dueDate === getToday()
      ? t('installment.dueToday')
      : t('installment.dueOn', { date: formatDate(dueDate) });
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={title}
      subtitle={daysOverdue > 0 ? overdueLabel : dueLabel}
      subtitleColor={daysOverdue > 0 ? 'error' : undefined}
      lineCount={3}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size="lg"
          color={isChecked ? 'primary' : 'outline'}
        />
      }
      trailing={<RowValue value={formatMoney(installment.amountDue)} />}
      onPress={onToggle}
    />
  );
}

interface InstallmentChecklistProps {
  payerId: string;
  installments: Installment[];
  /** The rows that show before the list is expanded. Selected rows always show. */
  initialVisibleIds: string[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

/** The rows with which to choose among one payer's unpaid installments. */
export function InstallmentChecklist({
  payerId,
  installments,
  initialVisibleIds,
  selectedIds,
  onChange,
}: InstallmentChecklistProps): ReactElement {
  const { t } = useTranslation('finance');
  const expansion = useDisclosure();
  const studentNames = installments.map(({ studentName }) => studentName);
  const visibleInstallments = installments.filter(
    ({ id }) => expansion.isOpen || initialVisibleIds.includes(id) || selectedIds.includes(id),
  );
  const hiddenCount = installments.length - visibleInstallments.length;

  function toggleInstallment(toggledId: string): void {
    const otherIds = selectedIds.filter((id) => id !== toggledId);
    onChange(selectedIds.includes(toggledId) ? otherIds : [...otherIds, toggledId]);
  }

  return (
    <>
      {visibleInstallments.map((installment, index) => (
        <Fragment key={installment.id}>
          <InstallmentCheckRow
            installment={installment}
            title={joinDetails(
              installment.studentId !== payerId && getShortName(installment.studentName, studentNames),
              getInstallmentLabel(installment),
            )}
            isChecked={selectedIds.includes(installment.id)}
            onToggle={() => toggleInstallment(installment.id)}
          />
          {index < installments.length - 1 && <Divider />}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('installment.showMore', { count: hiddenCount })}
          variant="text"
          size="small"
          onPress={expansion.open}
        />
      )}
    </>
  );
}
