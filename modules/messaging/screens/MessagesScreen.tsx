import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { usePermissions } from '@/common/session/usePermissions';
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
  const { t } = useTranslation(['messaging', 'common', 'reminders']);
  const { formatRelativeDate, formatTime } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const [status, setStatus] = useState<Schemas['MessageStatus']>();
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const messages = useApiList('/messages', { query: { status } }, { keepsPreviousData: true });
  // A new status can take the open message out of the filtered list.
  const openMessage = messages.items.find(({ id }) => id === selectedMessage?.id) ?? selectedMessage;
  const canOpenSettings = usePermissions().hasPermission('settings.manage');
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
      action={
        canOpenSettings
          ? { label: t('empty.action'), icon: 'alarm-outline', onPress: openReminderSettings }
          : undefined
      }
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={
        canOpenSettings && (
          <IconButton
            icon="settings-outline"
            label={t('reminders:settings.title')}
            onPress={openReminderSettings}
          />
        )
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
