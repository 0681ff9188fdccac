import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { Icon } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { BrandCard, RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { PayQueriesSection } from '../components/PayQueriesSection';
import { PayRatesSection } from '../components/PayRatesSection';
import { PayStatusBadge } from '../components/PayStatusBadge';
import { usePayLabels } from '../hooks/usePayLabels';

function PayMonths({ teacherPay }: { teacherPay: Schemas['TeacherPay'] }): ReactElement {
  const { teacherId, current, earlierMonths } = teacherPay;
  const { t } = useTranslation('teacherPay');
  const { formatMoney } = useFormatter();
  const { formatMonth, formatWorkload } = usePayLabels();
  const openMonth = (month: string): void => router.push(`/teacher-pay/${teacherId}/${month}`);
  return (
    <>
      <BrandCard onPress={() => openMonth(current.month)}>
        <Row justify="space-between">
          <Text variant="secondary" color="onBrandSecondary" shrinks>
            {current.statementId
              ? formatMonth(current.month)
              : t('overview.soFar', { month: formatMonth(current.month) })}
          </Text>
          <Icon name="chevron-forward" size="sm" color="onBrandSecondary" />
        </Row>
        <Figure value={formatMoney(current.total)} color="onBrand" />
        <Text variant="secondary" color="onBrandSecondary">
          {formatWorkload(current)}
        </Text>
      </BrandCard>
      <PayQueriesSection queries={teacherPay.queries} />
      <PayRatesSection teacherPay={teacherPay} />
      <Section title={t('overview.statements')}>
        <RowGroup>
          {earlierMonths.map(({ month, total }) => (
            <ListRow
              key={month}
              title={formatMonth(month)}
              leading={<IconTile icon="document-text-outline" tone={total ? 'success' : 'neutral'} />}
              trailing={
                total ? <RowValue value={formatMoney(total)} /> : <PayStatusBadge isApproved={false} />
              }
              onPress={() => openMonth(month)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

/** Without an id in the route, it shows the signed-in teacher's own pay. */
export function TeacherPayScreen(): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { user } = useSession();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const payQuery = useApiQuery('/teacher-pay/{id}', { path: { id: id ?? user.personId ?? '' } });
  return (
    <ScrollScreen
      title={t(id ? 'overview.title' : 'overview.ownTitle')}
      subtitle={id && payQuery.data?.teacherName}
      isReadOnlyOffline
    >
      <QueryView query={payQuery} skeleton={['card', 2, 3]}>
        {(teacherPay) => <PayMonths teacherPay={teacherPay} />}
      </QueryView>
    </ScrollScreen>
  );
}
