import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { InvoiceStatusBadge } from '@/modules/finance';
import { HoursCard } from '../components/HoursCard';
import { LessonRequests } from '../components/LessonRequests';
import { PackageLessons } from '../components/PackageLessons';
import { usePackageActions } from '../hooks/usePackageActions';

type HourPackage = Schemas['HourPackage'];

function getMainAction({
  id,
  studentId,
  status,
  allowedActions,
}: HourPackage): { name: 'book' | 'request' | 'renew'; href: string } | null {
  if (allowedActions.includes('book')) return { name: 'book', href: `/hour-packages/book?packageId=${id}` };
  if (allowedActions.includes('request')) return { name: 'request', href: `/hour-packages/${id}/request` };
  if (!allowedActions.includes('renew') || status === 'expired') return null;
  return { name: 'renew', href: `/hour-packages/new?studentId=${studentId}` };
}

function InvoiceRow({ hourPackage: { invoice, price } }: { hourPackage: HourPackage }): ReactElement | null {
  const { t } = useTranslation('hourPackages');
  const { formatMoney } = useFormatter();
  if (!invoice) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('invoice', { number: invoice.number })}
        subtitle={joinDetails(price && formatMoney(price), invoice.payerName)}
        lineCount={2}
        leading={<IconTile icon="receipt-outline" />}
        trailing={<InvoiceStatusBadge invoice={{ ...invoice, renegotiatedToInvoiceId: null }} />}
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
    </RowGroup>
  );
}

function PackageDetails({
  hourPackage,
  onExtend,
}: {
  hourPackage: HourPackage;
  onExtend(): void;
}): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatDate } = useFormatter();
  const { id, status, expiresOn, allowedActions, cancellationNoticeHours: noticeHours } = hourPackage;
  const canExtend = allowedActions.includes('edit');
  return (
    <>
      {status === 'voided' ? <Notice message={t('void.notice')} /> : <HoursCard hourPackage={hourPackage} />}
      {status === 'expired' && expiresOn && (
        <Notice
          tone="warning"
          message={t(canExtend ? 'expired.office' : 'expired.other', { date: formatDate(expiresOn) })}
          action={canExtend ? { label: t('expired.extend'), onPress: onExtend } : undefined}
        />
      )}
      <LessonRequests packageId={id} />
      <PackageLessons hourPackage={hourPackage} />
      <InvoiceRow hourPackage={hourPackage} />
      {status === 'active' && noticeHours > 0 && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t('notice.rule', { noticeHours })}
        </Text>
      )}
    </>
  );
}

/** A package's hours and lessons, for the office, its teacher and the student's family. */
export function PackageScreen(): ReactElement {
  const { t } = useTranslation(['hourPackages', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/hour-packages/{id}', { path: { id } });
  const hourPackage = hasContent(query) ? query.data : undefined;
  const { hasMenu, openSheet, sheet } = usePackageActions(hourPackage);
  const mainAction = hourPackage && getMainAction(hourPackage);

  return (
    <ScrollScreen
      title={t('title')}
      subtitle={hourPackage && joinDetails(hourPackage.studentName, hourPackage.teacherName)}
      isReadOnlyOffline
      actions={
        hasMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common:moreActions')}
            onPress={() => openSheet('menu')}
          />
        )
      }
      footer={
        mainAction && (
          <Button
            label={t(`actions.${mainAction.name}`)}
            needsConnection
            onPress={() => router.push(mainAction.href)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={['card', 2, 3]}>
        {(loadedPackage) => <PackageDetails hourPackage={loadedPackage} onExtend={() => openSheet('edit')} />}
      </QueryView>
      {sheet}
    </ScrollScreen>
  );
}
