import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useContactActions } from '../../hooks/useContactActions';
import { CompanySheet } from './CompanySheet';
import { MonthlyReportSheet } from './MonthlyReportSheet';

/** The staff's header action on a payer's account. It shows nothing when there is nothing to do. */
export function PayerMenu({ payer }: { payer: Schemas['Payer'] }): ReactElement | null {
  const { t } = useTranslation(['finance', 'common']);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'company' | 'monthlyReport'>();
  const closeSheet = (): void => setVisibleSheet(undefined);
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
