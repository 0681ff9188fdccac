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
import { PaymentSheet } from '@/modules/finance';
import { ChatList } from '../components/ChatList';
import { ContactChips } from '../components/ContactChips';
import { ConversationBubble } from '../components/ConversationBubble';
import { MessageComposer } from '../components/MessageComposer';
import { SuggestedActions } from '../components/SuggestedActions';
import { useMarkRead } from '../hooks/useMarkRead';
import { usePayerAccount } from '../hooks/usePayerAccount';
import { getRecordHref } from '../inboxLabels';

interface LoadedConversationProps {
  conversation: Schemas['Conversation'];
  messages: ApiList<Schemas['ConversationMessage']>;
  notice: ReactElement;
}

/** What is due, or else the next installment. */
function listPayableIds({ installments }: Schemas['PayerAccount']): string[] {
  const dueInstallments = installments.filter(({ isDue }) => isDue);
  return (dueInstallments.length > 0 ? dueInstallments : installments.slice(0, 1)).map(({ id }) => id);
}

function LoadedConversationScreen({ conversation, messages, notice }: LoadedConversationProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatPhone } = useFormatter();
  const openUrl = useOpenUrl();
  const account = usePayerAccount(conversation);
  const paymentSheet = useDisclosure();
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');
  const { id, name, kind, phone, students, needsReply, lastMessage } = conversation;
  // Staff open an attachment or book a trial before they reply.
  const startsReply = needsReply && !lastMessage?.mediaType && !conversation.requestedTrial;
  const onRecordPayment = account?.installments.length ? paymentSheet.open : undefined;

  return (
    <Screen
      title={name}
      subtitle={joinDetails(t(`kinds.${kind}`), phone && formatPhone(phone))}
      actions={
        <>
          {phone ? (
            <IconButton icon="call-outline" label={t('call')} onPress={() => openUrl(`tel:${phone}`)} />
          ) : null}
          <IconButton
            icon="person-circle-outline"
            label={t('openRecord')}
            onPress={() => router.push(getRecordHref(conversation))}
          />
        </>
      }
      toolbar={
        <>
          {notice}
          <ContactChips conversation={conversation} account={account} />
        </>
      }
      footer={
        <MessageComposer
          conversation={conversation}
          draft={draft}
          onChangeDraft={setDraft}
          autoFocus={startsReply}
        />
      }
    >
      <ChatList
        list={messages}
        renderEntry={(message) => (
          <ConversationBubble
            message={message}
            isOffice
            namesStudent={students.length > 1}
            onRecordPayment={onRecordPayment}
          />
        )}
        footer={
          needsReply ? (
            <SuggestedActions
              conversation={conversation}
              messages={messages.items}
              account={account}
              onRecordPayment={onRecordPayment}
            />
          ) : undefined
        }
        empty={
          <EmptyState
            icon="chatbubble-ellipses"
            title={t('noMessages.title')}
            message={t('noMessages.message')}
          />
        }
      />
      {paymentSheet.isOpen && account && (
        <PaymentSheet payerId={id} installmentIds={listPayableIds(account)} onClose={paymentSheet.close} />
      )}
    </Screen>
  );
}

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversationQuery = useApiQuery('/conversations/{id}', { path: { id } });
  const messages = useApiList('/conversations/{id}/messages', { path: { id } });
  useMarkRead(conversationQuery.data);
  if (hasContent(conversationQuery)) {
    const notice = <RefreshFailureNotice query={conversationQuery} />;
    return (
      <LoadedConversationScreen conversation={conversationQuery.data} messages={messages} notice={notice} />
    );
  }
  return (
    <ScrollScreen title={t('conversation')}>
      <QueryFallback query={conversationQuery} skeleton={[1, 'card', 'card']} />
    </ScrollScreen>
  );
}
