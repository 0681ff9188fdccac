import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { usePayMonthActions } from '../hooks/usePayMonthActions';

interface PayMonthFooterProps {
  payMonth: Schemas['PayMonth'];
  onAddExtra(): void;
  onQuery(): void;
}

export function PayMonthFooter({ payMonth, onAddExtra, onQuery }: PayMonthFooterProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatMoney } = useFormatter();
  const actions = usePayMonthActions(payMonth);
  const { allowedActions, statementId, total } = payMonth;
  const secondary = { variant: 'tonal', needsConnection: true, grows: true } as const;
  return (
    <Row gap="sm" wraps>
      {allowedActions.includes('add_extra') && (
        <Button {...secondary} label={t('extra.add')} onPress={onAddExtra} />
      )}
      {allowedActions.includes('query') && <Button {...secondary} label={t('query.ask')} onPress={onQuery} />}
      {allowedActions.includes('undo') && (
        <Button
          {...secondary}
          label={t('month.undo')}
          isLoading={actions.isUndoing}
          onPress={actions.undoApproval}
        />
      )}
      {allowedActions.includes('approve') && (
        <Button
          label={t('month.approve', { amount: formatMoney(total) })}
          grows
          needsConnection
          ignoresDoubleTap
          isLoading={actions.isApproving}
          onPress={actions.approve}
        />
      )}
      {statementId ? (
        <Button
          label={t('month.sharePdf')}
          icon="share-outline"
          grows
          needsConnection
          isLoading={actions.isSharing}
          onPress={actions.sharePdf}
        />
      ) : null}
    </Row>
  );
}
