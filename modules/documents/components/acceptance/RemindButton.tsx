import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useDevice } from '@/common/device/deviceAdapters';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';

interface RemindButtonProps {
  document: Schemas['Document'];
  /** Defaults to "Remind". */
  label?: string;
  grows?: boolean;
}

/** Offers the ways to ask the payer to accept. It is absent while the contract cannot be accepted. */
export function RemindButton({ document, label, grows }: RemindButtonProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormatter();
  const { shareText } = useDevice();
  const openUrl = useOpenUrl();
  const sheet = useDisclosure();
  const reminder = useApiMutation('post', '/documents/{id}/reminders', {
    onSuccess: () => showToast(t('request.reminded')),
    onError: showErrorToast,
  });
  const link = useApiMutation('post', '/documents/{id}/acceptance-links', { onError: showErrorToast });
  const { id, contract, allowedActions } = document;
  if (!contract || !allowedActions.includes('sendLink')) return null;

  function sendLink(channel: 'whatsApp' | 'shareSheet'): void {
    link.mutate(
      { path: { id } },
      {
        onSuccess({ message, whatsAppPhone }) {
          if (channel === 'whatsApp' && whatsAppPhone) openUrl(createWhatsAppUrl(whatsAppPhone, message));
          else shareText(message).catch(showErrorToast);
        },
      },
    );
  }

  const actions: (SheetAction | false)[] = [
    allowedActions.includes('remind') && {
      label: t('request.sendReminder'),
      description: t('request.sendReminderHint'),
      icon: 'notifications-outline',
      needsConnection: true,
      onPress: () => reminder.mutate({ path: { id } }),
    },
    {
      label: t('request.openWhatsApp'),
      description: t('request.openWhatsAppHint'),
      icon: 'logo-whatsapp',
      needsConnection: true,
      onPress: () => sendLink('whatsApp'),
    },
    {
      label: t('request.shareLink'),
      description: t('request.shareLinkHint'),
      icon: 'link-outline',
      needsConnection: true,
      onPress: () => sendLink('shareSheet'),
    },
  ];
  const { payerName, remindedAt } = contract;

  return (
    <>
      <Button
        label={label ?? t('request.remind')}
        variant="tonal"
        size="small"
        grows={grows}
        isLoading={reminder.isPending || link.isPending}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={t('request.title', { name: payerName })}
          subtitle={
            remindedAt
              ? t('request.lastReminder', { time: formatDateTime(remindedAt) })
              : joinDetails(document.studentName, document.className)
          }
          actions={actions}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
