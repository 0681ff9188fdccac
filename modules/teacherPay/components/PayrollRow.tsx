import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePayLabels } from '../hooks/usePayLabels';

export function PayrollRow({ item }: { item: Schemas['PayrollItem'] }): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatMoney } = useFormatter();
  const { formatWorkload } = usePayLabels();
  const { teacherId, teacherName, month, statementId, unmarkedCount, unratedCount, openQueryCount } = item;
  const draftCaption = item.isReady ? t('payroll.ready') : t('draft');
  return (
    <ListRow
      title={teacherName}
      subtitle={formatWorkload(item)}
      footnote={joinDetails(
        unratedCount > 0 && t('payroll.unrated', { count: unratedCount }),
        unmarkedCount > 0 && t('payroll.unmarked', { count: unmarkedCount }),
        openQueryCount > 0 && t('payroll.openQueries', { count: openQueryCount }),
      )}
      footnoteColor="warning"
      leading={<Avatar name={teacherName} />}
      trailing={
        <RowValue
          value={formatMoney(item.total)}
          color={statementId ? 'success' : undefined}
          caption={statementId ? t('approved') : draftCaption}
        />
      }
      onPress={() => router.push(`/teacher-pay/${teacherId}/${month}`)}
    />
  );
}
