import { useState, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import { invalidateAllQueries } from '@/common/api/queryClient';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { InputBox } from '@/common/components/controls/InputBox';
import { Row } from '@/common/components/layout/Layout';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { sizes, spacing } from '@/common/theme';
import { ChannelHint } from './ChannelHint';
import { RequestedTrialActions } from './RequestedTrialActions';

const MAX_MESSAGE_LENGTH = 4096;

interface MessageComposerProps {
  conversation: Schemas['Conversation'];
  /** Held by the screen, so that it survives a change of tab. */
  draft: string;
  onChangeDraft(draft: SetStateAction<string>): void;
  onChangeFocus?(isFocused: boolean): void;
  autoFocus?: boolean;
  /** Shown before the attachment button, and also when no channel is available. */
  extraAction?: { label: string; icon: IconName; onPress(): void };
}

/** Says why the contact cannot be reached from here, and offers staff's own WhatsApp. */
function UnavailableComposer({ conversation, draft, extraAction }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const openUrl = useOpenUrl();
  const { phone, whatsappState } = conversation;
  const reason =
    whatsappState === 'opted_out' || whatsappState === 'no_phone' ? whatsappState : 'not_configured';
  return (
    <>
      <Text variant="secondary" color="secondaryText">
        {t(`composer.unavailable.${reason}`)}
      </Text>
      <Row gap="sm" wraps>
        {extraAction && <Button variant="tonal" size="small" grows {...extraAction} />}
        {phone && reason === 'not_configured' ? (
          <Button
            label={t('composer.openWhatsApp')}
            icon="logo-whatsapp"
            variant="tonal"
            size="small"
            grows
            onPress={() => openUrl(createWhatsAppUrl(phone, draft))}
          />
        ) : null}
      </Row>
    </>
  );
}

/** Writes on the channel that was last used, unless staff choose the other. */
export function MessageComposer(props: MessageComposerProps): ReactElement {
  const { conversation, draft, onChangeDraft, onChangeFocus, autoFocus, extraAction } = props;
  const { id, channels, whatsappState, maxTemplateTextLength, requestedTrial } = conversation;
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const isOffice = usePermissions().hasPermission('messages.manage');
  const [selectedChannel, setSelectedChannel] = useState<Schemas['ConversationChannel']>();
  const attachmentSheet = useDisclosure();
  const upload = useFileUpload('/conversations/{id}/attachments', {
    path: { id },
    onSuccess: () => upload.reset(),
  });
  const sendMessage = useApiMutation('post', '/conversations/{id}/messages', {
    // Keeps whatever was typed while the request ran.
    onSuccess: (_message, { body }) => onChangeDraft((text) => text.replace(body.text, '').trimStart()),
    // The channels may have changed since the conversation was loaded.
    onError: invalidateAllQueries,
  });
  const channel = channels.find((candidate) => candidate === selectedChannel) ?? channels[0];
  if (!channel) return <UnavailableComposer {...props} />;

  const usesTemplate = channel === 'whatsapp' && whatsappState === 'template';
  const label = t(isOffice ? `composer.labels.${channel}` : 'composer.labels.own');
  const sendButton = (
    <IconButton
      icon="send"
      size="md"
      color="primary"
      label={t('composer.send')}
      disabled={!draft.trim() || sendMessage.isPending || !isOnline}
      onPress={() => sendMessage.mutate({ path: { id }, body: { text: draft, channel } })}
    />
  );
  return (
    <>
      {requestedTrial && (
        <RequestedTrialActions
          leadId={id}
          trial={requestedTrial}
          onBooked={(confirmation) => onChangeDraft((text) => `${text} ${confirmation}`.trim())}
        />
      )}
      <SubmitErrorNotice error={sendMessage.error} />
      <UploadStatus upload={upload} />
      <Row gap="xxs" style={(extraAction ?? !usesTemplate) && styles.rowWithButton}>
        {extraAction && <IconButton color="primary" {...extraAction} />}
        {!usesTemplate && (
          <IconButton
            icon="attach"
            color="primary"
            label={t('composer.attach')}
            disabled={upload.isPending || !isOnline}
            onPress={attachmentSheet.open}
          />
        )}
        <InputBox
          aria-label={label}
          placeholder={label}
          value={draft}
          onChangeText={onChangeDraft}
          onFocus={() => onChangeFocus?.(true)}
          onBlur={() => onChangeFocus?.(false)}
          autoFocus={autoFocus}
          multiline
          maxLength={usesTemplate ? maxTemplateTextLength : MAX_MESSAGE_LENGTH}
          trailing={sendButton}
          boxStyle={styles.box}
          style={styles.input}
        />
      </Row>
      {isOffice && (
        <ChannelHint conversation={conversation} channel={channel} onChange={setSelectedChannel} />
      )}
      {attachmentSheet.isOpen && (
        <AttachmentSheet
          title={t('composer.attach')}
          kinds={['image', 'pdf']}
          onPick={(file) => upload.sendFile(file, { channel })}
          onClose={attachmentSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowWithButton: { marginLeft: -spacing.md },
  box: { flex: 1 },
  input: { minHeight: sizes.touchTarget, maxHeight: 120 },
});
