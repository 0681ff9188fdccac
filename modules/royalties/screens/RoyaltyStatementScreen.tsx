import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useMonths } from '@/common/hooks/useMonths';
import { usePermissions } from '@/common/session/usePermissions';
import { spacing } from '@/common/theme';
import { RoyaltyTotalCard } from '../components/RoyaltyTotalCard';
import { StatementBadge } from '../components/StatementBadge';
import { BaseSection, ChargeSection } from '../components/StatementSections';

interface StatementProps {
  statement: Schemas['RoyaltyStatement'];
}

function StatusNotice({ statement: { issuedAt, refusal, nextMonth } }: StatementProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatDate } = useFormatter();
  const { formatMonth } = useMonths();
  if (issuedAt) {
    const date = formatDate(toCalendarDate(new Date(issuedAt)));
    return <Notice tone="success" icon="checkmark-circle-outline" message={t('status.issued', { date })} />;
  }
  if (refusal === 'statement_out_of_order') {
    return (
      <Notice
        tone="warning"
        message={t('status.outOfOrder', { month: formatMonth(nextMonth) })}
        action={{ label: t('status.openNext'), onPress: () => router.setParams({ month: nextMonth }) }}
      />
    );
  }
  return <Notice message={t(refusal ? 'status.notEnded' : 'status.draft')} />;
}

function IssueButton({
  statement: { unitId, unitName, month, total, currency },
}: StatementProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const issueStatement = useApiMutation('post', '/royalty-statements', {
    onSuccess: () => showToast(t('issueAll.done', { count: 1 })),
    onError: (error) => showErrorToast(error),
  });
  const amount = formatMoney(total, { currency });

  async function confirmIssue(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('issue.title'),
      message: t('issue.message', { amount, unit: unitName }),
      confirmLabel: t('issue.confirm'),
    });
    if (isConfirmed) issueStatement.mutate({ body: { unitId, month, expectedAmount: total } });
  }

  return (
    <Button
      label={t('issue.action', { amount })}
      needsConnection
      isLoading={issueStatement.isPending}
      onPress={confirmIssue}
    />
  );
}

function ShareButton({ id, fileName }: { id: string; fileName: string }): ReactElement {
  const { t } = useTranslation('royalties');
  const { shareDownload, isSharing } = useShareDownload();
  return (
    <Button
      label={t('sharePdf')}
      icon="share-outline"
      variant="tonal"
      needsConnection
      isLoading={isSharing}
      onPress={() => shareDownload('/royalty-statements/{id}/pdf', { path: { id } }, fileName)}
    />
  );
}

export function RoyaltyStatementScreen(): ReactElement {
  const { t } = useTranslation('royalties');
  const { currentMonth, formatMonth } = useMonths();
  const { id, month = currentMonth } = useLocalSearchParams<{ id: string; month?: string }>();
  const canManage = usePermissions().hasPermission('royalties.manage');
  const query = useApiQuery('/units/{id}/royalty-statement', { path: { id }, query: { month } });
  const loadedStatement = hasContent(query) ? query.data : undefined;

  function renderFooter(statement: Schemas['RoyaltyStatement']): ReactElement | false {
    if (statement.id) {
      return <ShareButton id={statement.id} fileName={`${t('title')} ${statement.unitName} ${month}.pdf`} />;
    }
    return canManage && !statement.refusal && <IssueButton statement={statement} />;
  }

  return (
    <ScrollScreen
      title={loadedStatement?.unitName ?? t('title')}
      subtitle={loadedStatement && formatMonth(loadedStatement.month)}
      actions={
        loadedStatement && (
          <View style={styles.badge}>
            <StatementBadge statement={loadedStatement} />
          </View>
        )
      }
      footer={loadedStatement && renderFooter(loadedStatement)}
      isReadOnlyOffline={canManage}
    >
      <QueryView query={query} skeleton={['card', 2, 'card']}>
        {(statement) => (
          <>
            <RoyaltyTotalCard totals={statement} />
            <StatusNotice statement={statement} />
            <ChargeSection statement={statement} />
            <BaseSection statement={statement} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ badge: { paddingRight: spacing.md } });
