import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryFallback } from '@/common/feedback/QueryView';
import { useDiscardGuard } from '@/common/forms/useDiscardGuard';
import { useSession } from '@/common/session/useSession';
import { ChatList } from '../components/ChatList';
import { ConversationBubble } from '../components/ConversationBubble';
import { MessageComposer } from '../components/MessageComposer';
import { useMarkRead } from '../hooks/useMarkRead';

function LoadedOwnConversationScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('inbox');
  const { unit } = useSession();
  const conversation = useApiQuery('/conversations/{id}', { path: { id } }).data;
  const messages = useApiList('/conversations/{id}/messages', { path: { id } });
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');
  useMarkRead(conversation);
  return (
    <Screen
      title={t('own.title')}
      subtitle={unit.name}
      footer={
        conversation && <MessageComposer conversation={conversation} draft={draft} onChangeDraft={setDraft} />
      }
    >
      <ChatList
        list={messages}
        renderEntry={(message) => (
          <ConversationBubble message={message} isOffice={false} namesStudent={false} />
        )}
        empty={
          <EmptyState icon="chatbubble-ellipses" title={t('own.action')} message={t('own.emptyMessage')} />
        }
      />
    </Screen>
  );
}

/** A teacher's, student's or guardian's side of their conversation with the office. */
export function OwnConversationScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const countsQuery = useApiQuery('/conversations/counts', {});
  const id = countsQuery.data?.ownConversationId;
  if (id) return <LoadedOwnConversationScreen id={id} />;
  return (
    <ScrollScreen title={t('own.title')}>
      {countsQuery.data ? (
        <Redirect href="/conversations" />
      ) : (
        <QueryFallback query={countsQuery} skeleton={[1, 'card', 'card']} />
      )}
    </ScrollScreen>
  );
}
