import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Notice } from '@/common/components/content/Notice';
import { usePermissions } from '@/common/session/usePermissions';

/** A notice for each billing list that has something for staff to decide. */
export function useBillingNotices(): ComponentProps<typeof Notice>[] {
  const { t } = useTranslation('billing');
  const { hasPermission } = usePermissions();
  const pendingCharges = useApiQuery('/pending-charges', { query: { limit: 1 } }).data;
  const unsettledInvoices = useApiQuery(
    '/unsettled-invoices',
    { query: { limit: 1 } },
    { enabled: hasPermission('debts.reduce') },
  ).data;
  const lists = [
    { name: 'pending', href: '/pending-charges', count: pendingCharges?.invoiceCount ?? 0 },
    { name: 'unsettled', href: '/unsettled-invoices', count: unsettledInvoices?.invoiceCount ?? 0 },
  ] as const;
  return lists
    .filter(({ count }) => count > 0)
    .map(({ name, href, count }) => ({
      tone: 'warning',
      message: t(`${name}.notice`, { count }),
      action: { label: t('review'), onPress: () => router.push(href) },
    }));
}
