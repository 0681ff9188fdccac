import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, type ApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { EmptyState } from '@/common/feedback/EmptyState';
import { hasContent, QueryFallback, RefreshFailureNotice } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDiscardGuard } from '@/common/forms/useDiscardGuard';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { PaymentSheet } from '@/modules/finance';
import { ChatList } from '../components/ChatList';
import { ContactChips } from '../components/ContactChips';
import { ConversationBubble } from '../components/ConversationBubble';
import { MessageComposer } from '../components/MessageComposer';
import { SuggestedActions } from '../components/SuggestedActions';
import { useMarkRead } from '../hooks/useMarkRead';
import { usePayerAccount } from '../hooks/usePayerAccount';
import { getRecordHref } from '../inboxLabels';

interface ConversationViewProps {
  conversation: Schemas['Conversation'];
  messages: ApiList<Schemas['ConversationMessage']>;
  notice: ReactElement;
  composer: ReactElement;
}

/** What is due, or else the next installment. */
function listPayableIds({ installments }: Schemas['PayerAccount']): string[] {
  const dueInstallments = installments.filter(({ isDue }) => isDue);
  return (dueInstallments.length > 0 ? dueInstallments : installments.slice(0, 1)).map(({ id }) => id);
}

function OfficeConversation({ conversation, messages, notice, composer }: ConversationViewProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatPhone } = useFormatter();
  const openUrl = useOpenUrl();
  const account = usePayerAccount(conversation);
  const paymentSheet = useDisclosure();
  const { id, name, kind, phone, students, needsReply } = conversation;
  const onRecordPayment = account?.installments.length ? paymentSheet.open : undefined;

  return (
    <Screen
      title={name}
      subtitle={joinDetails(t(`kinds.${kind}`), phone && formatPhone(phone))}
      actions={
        <>
          {phone ? <IconButton icon="call-outline" label={t('call')} onPress={() => openUrl(`tel:${phone}`)} /> : null}
          <IconButton icon="person-circle-outline" label={t('openRecord')} onPress={() => router.push(getRecordHref(conversation))} />
        </>
      }
      toolbar={
        <>
          {notice}
          <ContactChips conversation={conversation} account={account} />
        </>
      }
      footer={composer}
    >
      <ChatList
        list={messages}
        renderEntry={(message) => (
          <ConversationBubble message={message} isOffice namesStudent={students.length > 1} onRecordPayment={onRecordPayment} />
        )}
        footer={
          needsReply ? (
            <SuggestedActions conversation={conversation} messages={messages.items} account={account} onRecordPayment={onRecordPayment} />
          ) : undefined
        }
        empty={<EmptyState icon="chatbubble-ellipses" title={t('noMessages.title')} message={t('noMessages.message')} />}
      />
      {paymentSheet.isOpen && account && (
        <PaymentSheet payerId={id} installmentIds={listPayableIds(account)} onClose={paymentSheet.close} />
      )}
    </Screen>
  );
}

/** A teacher's, student's or guardian's side of their conversation with the office. */
function OwnConversation({ messages, notice, composer }: ConversationViewProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { unit } = useSession();
  return (
    <Screen title={t('own.title')} subtitle={unit.name} toolbar={notice} footer={composer}>
      <ChatList
        list={messages}
        renderEntry={(message) => <ConversationBubble message={message} isOffice={false} namesStudent={false} />}
        empty={<EmptyState icon="chatbubble-ellipses" title={t('own.action')} message={t('own.emptyMessage')} />}
      />
    </Screen>
  );
}

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOffice = usePermissions().hasPermission('messages.manage');
  const conversationQuery = useApiQuery('/conversations/{id}', { path: { id } });
  const messages = useApiList('/conversations/{id}/messages', { path: { id } });
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');
  useMarkRead(conversationQuery.data);

  if (!hasContent(conversationQuery)) {
    return (
      <ScrollScreen title={t('conversation')}>
        <QueryFallback query={conversationQuery} skeleton={[1, 'card', 'card']} />
      </ScrollScreen>
    );
  }
  const conversation = conversationQuery.data;
  const ConversationView = isOffice ? OfficeConversation : OwnConversation;
  // The keyboard would cover an attachment, which staff open before they reply.
  const startsReply = conversation.needsReply && !conversation.lastMessage?.mediaType;
  return (
    <ConversationView
      conversation={conversation}
      messages={messages}
      notice={<RefreshFailureNotice query={conversationQuery} />}
      composer={<MessageComposer conversation={conversation} draft={draft} onChangeDraft={setDraft} autoFocus={startsReply} />}
    />
  );
}
