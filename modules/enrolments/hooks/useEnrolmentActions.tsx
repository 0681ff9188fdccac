import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { CancelEnrolmentSheet, StartDateSheet, TransferSheet } from '../components/EnrolmentSheets';

type Enrolment = Schemas['Enrolment'];
type Invoice = Schemas['Invoice'];
type OpenSheet =
  | { name: 'menu' | 'transfer' | 'startDate' | 'cancel'; enrolment: Enrolment }
  | { name: 'unpaid'; invoices: Invoice[] };

interface EnrolmentActions {
  openActions(enrolment: Enrolment): void;
  /** Render it once in the screen. */
  sheet: ReactNode;
}

/** The menu that transfers or cancels an enrolment, or corrects its start date. */
export function useEnrolmentActions(): EnrolmentActions {
  const { t } = useTranslation('enrolments');
  const { formatMoney } = useFormatter();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function offerRenegotiation({ id: enrolmentId }: Enrolment): Promise<void> {
    try {
      const { items } = await requestApi('get', '/invoices', { query: { enrolmentId } });
      const invoices = items.filter(({ status }) => status === 'open' || status === 'partial');
      closeSheetThen(closeSheet, () => invoices.length > 0 && setOpenSheet({ name: 'unpaid', invoices }));
    } catch (error) {
      // The enrolment has already ended, so this failure must not show as the form's.
      closeSheet();
      showErrorToast(error);
    }
  }

  function renderUnpaidSheet(invoices: Invoice[]): ReactNode {
    const actions = invoices.map(({ id, number, amountDue }): SheetAction => ({
      label: t('unpaid.renegotiate', { number }),
      description: t('unpaid.amount', { amount: formatMoney(amountDue) }),
      icon: 'git-compare-outline',
      onPress: () => router.push(`/invoices/${id}/renegotiate`),
    }));
    const keepAction: SheetAction = { label: t('unpaid.keep'), icon: 'checkmark', onPress: closeSheet };
    return (
      <ActionSheet
        title={t('unpaid.title')}
        subtitle={t('unpaid.subtitle')}
        actions={[...actions, keepAction]}
        onClose={closeSheet}
      />
    );
  }

  function renderSheet(sheet: OpenSheet): ReactNode {
    if (sheet.name === 'unpaid') return renderUnpaidSheet(sheet.invoices);
    const { name, enrolment } = sheet;
    const endingProps = { enrolment, onSaved: () => offerRenegotiation(enrolment), onClose: closeSheet };
    if (name === 'cancel') return <CancelEnrolmentSheet {...endingProps} />;
    if (name === 'transfer') return <TransferSheet {...endingProps} />;
    if (name === 'startDate') return <StartDateSheet enrolment={enrolment} onClose={closeSheet} />;
    const actions: SheetAction[] = [
      {
        label: t('transfer.title'),
        icon: 'swap-horizontal-outline',
        onPress: () => setOpenSheet({ name: 'transfer', enrolment }),
      },
      {
        label: t('startDate.title'),
        icon: 'calendar-outline',
        onPress: () => setOpenSheet({ name: 'startDate', enrolment }),
      },
      {
        label: t('cancel.title'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => setOpenSheet({ name: 'cancel', enrolment }),
      },
    ];
    return (
      <ActionSheet
        title={enrolment.studentName}
        subtitle={enrolment.className}
        actions={actions}
        onClose={closeSheet}
      />
    );
  }

  return {
    openActions: (enrolment) => setOpenSheet({ name: 'menu', enrolment }),
    sheet: openSheet && renderSheet(openSheet),
  };
}
