import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { MessageBubble } from './MessageBubble';

export function MessageSheet({
  message,
  onClose,
}: {
  message: Schemas['OutboundMessage'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('messaging');
  const { formatDateTime, formatPhone } = useFormatter();
  const { leadId, studentId, reason, phone, status, errorCode } = message;
  const openRecord = (): void => router.push(leadId ? `/leads/${leadId}` : `/people/${studentId}`);

  return (
    <Sheet
      title={message.recipientName}
      subtitle={joinDetails(t(`kinds.${message.kind}`), formatDateTime(message.createdAt))}
      onClose={onClose}
      footer={
        <Button
          label={t(leadId ? 'openLead' : 'openStudent')}
          variant="tonal"
          onPress={() => closeSheetThen(onClose, openRecord)}
        />
      }
    >
      {reason && (
        <Notice
          tone={status === 'queued' ? 'warning' : 'error'}
          message={status === 'queued' ? t('willRetry') : t(`reasons.${reason}.help`)}
        />
      )}
      <MessageBubble sender="school" text={message.text} isFullWidth />
      <Column gap="sm">
        <DetailRow label={t('status')} value={t(`statuses.${status}`)} />
        {phone ? <DetailRow label={t('phone')} value={formatPhone(phone)} /> : null}
        <DetailRow label={t('attempts')} value={String(message.attemptCount)} />
        {errorCode !== null && <DetailRow label={t('errorCode')} value={String(errorCode)} />}
      </Column>
    </Sheet>
  );
}
