import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common/components/controls/IconButton';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen, type ScreenProps } from '@/common/components/layout/Screen';
import { usePermissions } from '@/common/session/usePermissions';

const financeTabs = ['invoices', 'payments', 'expenses'] as const;

interface FinanceFrameProps extends Pick<ScreenProps, 'actions' | 'toolbar' | 'children'> {
  tab: (typeof financeTabs)[number];
}

/** The header and tabs that the three views of the finance screen share. */
export function FinanceFrame({ tab, actions, toolbar, children }: FinanceFrameProps): ReactElement {
  const { t } = useTranslation(['finance', 'monthEnd']);
  const { hasPermission } = usePermissions();
  const tabs = financeTabs.filter((value) => value !== 'expenses' || hasPermission('expenses.manage'));
  return (
    <Screen
      title={t('title')}
      isReadOnlyOffline
      actions={
        <>
          {actions}
          {tab !== 'invoices' && hasPermission('exports.management') && (
            <IconButton
              icon="calculator-outline"
              label={t('monthEnd:title')}
              onPress={() => router.push('/month-end')}
            />
          )}
          <IconButton
            icon="people-circle-outline"
            label={t('payer.listTitle')}
            onPress={() => router.push('/payers')}
          />
          {tab === 'invoices' && hasPermission('settings.manage') && (
            <IconButton
              icon="settings-outline"
              label={t('autoCollection.title')}
              onPress={() => router.push('/settings/auto-collection')}
            />
          )}
        </>
      }
      toolbar={
        <>
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={(selectedTab) => router.setParams({ tab: selectedTab })}
          />
          {toolbar}
        </>
      }
    >
      {children}
    </Screen>
  );
}
