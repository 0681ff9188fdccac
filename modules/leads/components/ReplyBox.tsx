import type { ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { invalidateAllQueries } from '@/common/api/queryClient';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { InputBox } from '@/common/components/controls/InputBox';
import { Row } from '@/common/components/layout/Layout';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { sizes, spacing } from '@/common/theme';

const MAX_REPLY_LENGTH = 4096;

interface ReplyBoxProps {
  lead: Schemas['Lead'];
  /** Held by the screen, so that it survives a change of tab. */
  draft: string;
  onChangeDraft(draft: SetStateAction<string>): void;
  onChangeFocus(isFocused: boolean): void;
  onLogContact(): void;
}

function ClosedReplyBox({ lead, draft, onLogContact }: ReplyBoxProps): ReactElement {
  const { t } = useTranslation('leads');
  const openUrl = useOpenUrl();
  const { phone, replyState } = lead;
  return (
    <>
      <Text variant="secondary" color="secondaryText">
        {replyState !== 'open' && t(`reply.unavailable.${replyState}`)}
      </Text>
      <Row gap="sm" wraps>
        <Button
          label={t('log.action')}
          icon="add"
          variant="tonal"
          size="small"
          grows
          onPress={onLogContact}
        />
        {phone && replyState !== 'opted_out' ? (
          <Button
            label={t('reply.openWhatsApp')}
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

/** Sends within WhatsApp's 24-hour window. Outside it, says why not and offers staff's own WhatsApp. */
export function ReplyBox(props: ReplyBoxProps): ReactElement {
  const { lead, draft, onChangeDraft, onChangeFocus, onLogContact } = props;
  const { t } = useTranslation('leads');
  const { formatDateTime } = useFormatter();
  const sendReply = useApiMutation('post', '/leads/{id}/replies', {
    // Keeps whatever was typed while the request ran.
    onSuccess: (_interaction, { body }) => onChangeDraft((text) => text.replace(body.text, '').trimStart()),
    // The window may have closed since the lead was loaded.
    onError: invalidateAllQueries,
  });
  if (lead.replyState !== 'open' || !lead.replyWindowEndsAt) return <ClosedReplyBox {...props} />;

  const sendButton = (
    <IconButton
      icon="send"
      size="md"
      color="primary"
      label={t('reply.send')}
      disabled={!draft.trim() || sendReply.isPending}
      onPress={() => sendReply.mutate({ path: { id: lead.id }, body: { text: draft } })}
    />
  );
  return (
    <>
      {sendReply.error && <Notice tone="error" message={getErrorMessage(sendReply.error)} />}
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('log.action')}
          onPress={onLogContact}
        />
        <InputBox
          aria-label={t('reply.label')}
          placeholder={t('reply.label')}
          value={draft}
          onChangeText={onChangeDraft}
          onFocus={() => onChangeFocus(true)}
          onBlur={() => onChangeFocus(false)}
          multiline
          maxLength={MAX_REPLY_LENGTH}
          trailing={sendButton}
          boxStyle={styles.box}
          style={styles.input}
        />
      </Row>
      <Text variant="caption" color="secondaryText" align="center">
        {t('reply.windowEnds', { time: formatDateTime(lead.replyWindowEndsAt) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.sm },
  box: { flex: 1 },
  input: { minHeight: sizes.touchTarget, maxHeight: 120 },
});
