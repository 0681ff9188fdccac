import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiList } from '@/common/api/useApiList';
import { Avatar } from '@/common/components/Avatar';
import { FilterChips } from '@/common/components/Chip';
import { IconButton } from '@/common/components/IconButton';
import { ListRow } from '@/common/components/ListRow';
import { PagedList } from '@/common/components/PagedList';
import { Screen } from '@/common/components/Screen';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { MessageSheet } from '../components/MessageSheet';
import { MessageStatusBadge } from '../components/MessageStatusBadge';

type Message = Schemas['OutboundMessage'];

const statuses: Schemas['MessageStatus'][] = [
  'not_sent',
  'queued',
  'sent',
  'delivered',
  'read',
  'opened_on_phone',
];

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { formatRelativeDate, formatTime } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const [status, setStatus] = useState<Schemas['MessageStatus']>();
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const messages = useApiList('/messages', { query: { status } }, { keepsPreviousData: true });
  // A new status can take the open message out of the filtered list.
  const openMessage = messages.items.find(({ id }) => id === selectedMessage?.id) ?? selectedMessage;
  const openReminderSettings = (): void => router.push('/settings/reminders');
  const statusOptions = [
    { value: undefined, label: t('common:all') },
    ...statuses.map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];

  function renderRow(message: Message): ReactElement {
    const description = message.reason ? t(`reasons.${message.reason}.title`) : t(`kinds.${message.kind}`);
    return (
      <ListRow
        title={message.recipientName}
        subtitle={joinDetails(formatTime(message.createdAt), description)}
        subtitleColor={message.status === 'not_sent' ? 'error' : undefined}
        lineCount={2}
        leading={!isNarrow && <Avatar name={message.recipientName} />}
        trailing={<MessageStatusBadge status={message.status} />}
        onPress={() => setSelectedMessage(message)}
      />
    );
  }

  const emptyState = status ? (
    <NoMatchState onClear={() => setStatus(undefined)} />
  ) : (
    <EmptyState
      icon="paper-plane"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: 'alarm-outline', onPress: openReminderSettings }}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton icon="settings-outline" label={t('reminders.title')} onPress={openReminderSettings} />
      }
      toolbar={
        <>
          <FilterChips options={statusOptions} value={status} onChange={setStatus} />
          <ConnectionNotice />
        </>
      }
    >
      <PagedList
        list={messages}
        getKey={(message) => message.id}
        getGroupTitle={(message) => formatRelativeDate(toCalendarDate(new Date(message.createdAt)))}
        renderRow={renderRow}
        empty={emptyState}
      />
      {openMessage && <MessageSheet message={openMessage} onClose={() => setSelectedMessage(null)} />}
    </Screen>
  );
}
