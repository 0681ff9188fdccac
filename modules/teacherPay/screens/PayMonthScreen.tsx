import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { spacing } from '@/common/theme';
import { AmountCard } from '@/modules/finance';
import { PayExtraSheet } from '../components/PayExtraSheet';
import { PayGroupRow } from '../components/PayGroupRow';
import { PayGroupSheet } from '../components/PayGroupSheet';
import { PayMonthFooter } from '../components/PayMonthFooter';
import { PayMonthNotices } from '../components/PayMonthNotices';
import { PayQueriesSection } from '../components/PayQueriesSection';
import { AskQuerySheet, type QuerySubject } from '../components/PayQuerySheets';
import { PayStatusBadge } from '../components/PayStatusBadge';
import { usePayLabels } from '../hooks/usePayLabels';

interface PayMonthContentProps {
  payMonth: Schemas['PayMonth'];
  onQuery(subject: QuerySubject): void;
}

function PayMonthContent({ payMonth, onQuery }: PayMonthContentProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatDateTime } = useFormatter();
  const { formatWorkload } = usePayLabels();
  const canManage = usePermissions().hasPermission('pay.manage');
  const [selectedGroup, setSelectedGroup] = useState<Schemas['PayGroup']>();
  const { teacherId, month, groups, total, currency, approvedAt } = payMonth;
  const draftLabel = t(canManage ? 'month.toPay' : 'month.yourPay');
  return (
    <>
      <AmountCard
        label={approvedAt ? t('month.approvedOn', { date: formatDateTime(approvedAt) }) : draftLabel}
        amount={total}
        currency={currency}
        caption={formatWorkload(payMonth)}
      />
      <PayMonthNotices payMonth={payMonth} />
      {groups.length > 0 ? (
        <RowGroup>
          {groups.map((group) => (
            <PayGroupRow
              key={`${group.lines[0]?.sourceId} ${group.lines[0]?.date}`}
              group={group}
              month={month}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState icon="cash" title={t('month.emptyTitle')} message={t('month.emptyMessage')} />
      )}
      <PayQueriesSection queries={payMonth.queries} />
      {canManage && (
        <Button
          label={t('overview.linkHint')}
          variant="text"
          onPress={() => router.navigate(`/teacher-pay/${teacherId}`)}
        />
      )}
      {selectedGroup && (
        <PayGroupSheet
          payMonth={payMonth}
          group={selectedGroup}
          onQuery={onQuery}
          onClose={() => setSelectedGroup(undefined)}
        />
      )}
    </>
  );
}

export function PayMonthScreen(): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatMonth } = usePayLabels();
  const { id, month } = useLocalSearchParams<{ id: string; month: string }>();
  const monthQuery = useApiQuery('/teacher-pay/{id}/month', { path: { id }, query: { month } });
  const extraSheet = useDisclosure();
  const [querySubject, setQuerySubject] = useState<QuerySubject>();
  const payMonth = hasContent(monthQuery) ? monthQuery.data : undefined;

  return (
    <ScrollScreen
      title={payMonth?.teacherName ?? t('overview.title')}
      subtitle={payMonth && formatMonth(payMonth.month)}
      isReadOnlyOffline
      actions={
        payMonth && (
          <View style={styles.badge}>
            <PayStatusBadge isApproved={payMonth.statementId !== null} />
          </View>
        )
      }
      footer={
        payMonth && (
          <PayMonthFooter
            payMonth={payMonth}
            onAddExtra={extraSheet.open}
            onQuery={() => setQuerySubject({ lineDescription: null, lineDate: null })}
          />
        )
      }
    >
      <QueryView query={monthQuery} skeleton={['card', 5]}>
        {(loadedMonth) => <PayMonthContent payMonth={loadedMonth} onQuery={setQuerySubject} />}
      </QueryView>
      {payMonth && extraSheet.isOpen && <PayExtraSheet payMonth={payMonth} onClose={extraSheet.close} />}
      {querySubject && (
        <AskQuerySheet month={month} subject={querySubject} onClose={() => setQuerySubject(undefined)} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: spacing.sm } });
