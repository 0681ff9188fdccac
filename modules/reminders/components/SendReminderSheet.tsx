import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { Sheet } from '@/common/components/sheets/Sheet';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { MessageBubble } from '@/modules/messaging';

interface SendReminderSheetProps {
  studentId: string;
  studentName: string;
  /** Defaults to the payer of the student's oldest overdue installment. */
  payerId?: string;
  onClose(): void;
}

/** Shows the reminder for everything that a student has overdue, then sends it. */
export function SendReminderSheet({
  studentId,
  studentName,
  payerId,
  onClose,
}: SendReminderSheetProps): ReactElement {
  const { t } = useTranslation(['reminders', 'messaging']);
  const { formatPhone, formatDateTime } = useFormatter();
  const openUrl = useOpenUrl();
  const path = { id: studentId };
  const previewQuery = useApiQuery('/students/{id}/reminders/preview', { path, query: { payerId } });
  const sendReminder = useApiMutation('post', '/students/{id}/reminders', {
    onSuccess({ whatsappUrl, reason, recipientName }) {
      onClose();
      if (whatsappUrl) openUrl(whatsappUrl);
      else if (reason)
        showToast(t('send.notSent', { reason: t(`messaging:reasons.${reason}.title`) }), 'error');
      else showToast(t('send.queued', { name: recipientName }));
    },
  });

  const footer = previewQuery.data && (
    <>
      {sendReminder.error && <Notice tone="error" message={getErrorMessage(sendReminder.error)} />}
      <Button
        label={t(previewQuery.data.opensOnPhone ? 'send.openWhatsApp' : 'send.action')}
        icon="logo-whatsapp"
        needsConnection
        isLoading={sendReminder.isPending}
        onPress={() => sendReminder.mutate({ path, body: { payerId } })}
      />
    </>
  );

  return (
    <Sheet title={t('send.action')} subtitle={studentName} footer={footer} onClose={onClose}>
      <QueryView query={previewQuery} skeleton={['card']}>
        {({ recipientName, phone, text, reason, opensOnPhone, lastRemindedAt }) => (
          <>
            {reason && <Notice tone="warning" message={t(`messaging:reasons.${reason}.help`)} />}
            {opensOnPhone && <Notice message={t('send.opensOnPhone')} />}
            <MessageBubble sender="school" text={text} isFullWidth />
            <Column gap="sm">
              <DetailRow label={t('send.recipient')} value={recipientName} />
              {phone ? <DetailRow label={t('messaging:phone')} value={formatPhone(phone)} /> : null}
              <DetailRow
                label={t('send.lastReminded')}
                value={lastRemindedAt ? formatDateTime(lastRemindedAt) : t('send.never')}
              />
            </Column>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
