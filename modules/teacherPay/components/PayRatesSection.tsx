import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { getMonthStart } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { PayRateSheet } from './PayRateSheet';

export function PayRatesSection({ teacherPay }: { teacherPay: Schemas['TeacherPay'] }): ReactElement {
  const { t } = useTranslation(['teacherPay', 'common']);
  const { formatDate, formatMoney, getToday } = useFormatter();
  const canManage = usePermissions().hasPermission('pay.manage');
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const rateSheet = useDisclosure();
  const deleteRate = useApiMutation('delete', '/pay-rates/{id}', {
    onSuccess: () => showToast(t('rate.deleted')),
    onError: (error) => showErrorToast(error),
  });
  const { rates } = teacherPay;

  async function confirmDeletion({ id, hourlyRate }: Schemas['PayRate']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rate.delete', { amount: formatMoney(hourlyRate) }),
      message: t('rate.deleteEffect'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteRate.mutate({ path: { id } });
  }

  function renderRate(rate: Schemas['PayRate']): ReactElement {
    const color = rate.isSuperseded ? 'secondaryText' : undefined;
    return (
      <ListRow
        key={rate.id}
        title={rate.className ?? t(rate.isPrivate ? 'types.private' : 'rate.scopes.all')}
        titleColor={color}
        subtitle={t('rate.from', { date: formatDate(rate.startDate, 'short') })}
        lineCount={2}
        trailing={
          <RowValue
            value={formatMoney(rate.hourlyRate)}
            color={color}
            caption={t(rate.isSuperseded ? 'rate.superseded' : 'rate.anHour')}
          />
        }
        action={
          canManage && (
            <IconButton
              icon="trash-outline"
              size="md"
              label={t('rate.delete', { amount: formatMoney(rate.hourlyRate) })}
              disabled={!isOnline}
              onPress={() => confirmDeletion(rate)}
            />
          )
        }
      />
    );
  }

  return (
    <Section
      title={t('rate.title')}
      action={
        canManage
          ? { label: t('rate.new'), icon: 'add', needsConnection: true, onPress: rateSheet.open }
          : undefined
      }
    >
      {rates.length > 0 ? (
        <RowGroup>{rates.map(renderRate)}</RowGroup>
      ) : (
        <Notice message={t(canManage ? 'rate.empty' : 'rate.emptyForTeacher')} />
      )}
      {rateSheet.isOpen && (
        <PayRateSheet
          teacher={teacherPay}
          defaultStartDate={rates.length > 0 ? getToday() : getMonthStart(getToday())}
          onClose={rateSheet.close}
        />
      )}
    </Section>
  );
}
