import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useContactActions } from '../../hooks/useContactActions';
import { CompanySheet } from './CompanySheet';
import { MonthlyReportSheet } from './MonthlyReportSheet';

/** The staff's header action on a payer's account. It shows nothing when there is nothing to do. */
export function PayerMenu({ payer }: { payer: Schemas['Payer'] }): ReactElement | null {
  const { t } = useTranslation(['finance', 'common']);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'company' | 'monthlyReport'>();
  const closeSheet = (): void => setVisibleSheet(undefined);
  const confirm = useConfirm();
  const deleteCompany = useApiMutation('delete', '/payers/{id}', {
    onSuccess() {
      showToast(t('company.deleted'));
      goBack();
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('company.deleteQuestion', { name: payer.name }),
      message: t('company.deleteEffect'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCompany.mutate({ path: { id: payer.id } });
  }

  const isCompany = payer.kind === 'company';
  const actions: (SheetAction | false)[] = [
    isCompany && {
      label: t('company.monthlyReport'),
      description: t('company.monthlyReportSummary'),
      icon: 'document-text-outline',
      needsConnection: true,
      onPress: () => setVisibleSheet('monthlyReport'),
    },
    isCompany && {
      label: t('company.edit'),
      icon: 'create-outline',
      needsConnection: true,
      onPress: () => setVisibleSheet('company'),
    },
    ...useContactActions(payer),
    isCompany && {
      label: t('company.delete'),
      description: t('company.deleteSummary'),
      icon: 'trash-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: confirmDeletion,
    },
  ];

  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreActions')}
        onPress={() => setVisibleSheet('menu')}
      />
      {visibleSheet === 'menu' && (
        <ActionSheet
          title={payer.name}
          subtitle={t(`payerKind.${payer.kind}`)}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {visibleSheet === 'company' && (
        <CompanySheet company={payer} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {visibleSheet === 'monthlyReport' && <MonthlyReportSheet company={payer} onClose={closeSheet} />}
    </>
  );
}
