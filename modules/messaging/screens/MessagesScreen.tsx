import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import type { Option } from '@/common/components/controls/SegmentedControl';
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
import { ResendAllButton } from '../components/ResendAllButton';

type Message = Schemas['OutboundMessage'];

/** `failed` is the unsent messages that still need staff. */
type Filter = Schemas['MessageStatus'] | 'failed';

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
  const parameters = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState<Filter | undefined>(
    parameters.filter === 'failed' ? 'failed' : undefined,
  );
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const query = filter === 'failed' ? ({ isFailed: 'true' } as const) : { status: filter };
  const messages = useApiList('/messages', { query }, { keepsPreviousData: true });
  // A new status can take the open message out of the filtered list.
  const openMessage = messages.items.find(({ id }) => id === selectedMessage?.id) ?? selectedMessage;
  const canOpenSettings = usePermissions().hasPermission('settings.manage');
  const openReminderSettings = (): void => router.push('/settings/reminders');
  const filterOptions: Option<Filter | undefined>[] = [
    { value: undefined, label: t('common:all') },
    { value: 'failed', label: t('failed.filter') },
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

  function renderEmptyState(): ReactElement {
    if (filter === 'failed') {
      return (
        <EmptyState icon="checkmark-done" title={t('failed.emptyTitle')} message={t('failed.emptyMessage')} />
      );
    }
    if (filter) return <NoMatchState onClear={() => setFilter(undefined)} />;
    const setUpAction = {
      label: t('empty.action'),
      icon: 'alarm-outline',
      onPress: openReminderSettings,
    } as const;
    return (
      <EmptyState
        icon="paper-plane"
        title={t('empty.title')}
        message={t('empty.message')}
        action={canOpenSettings ? setUpAction : undefined}
      />
    );
  }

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
      footer={filter === 'failed' && messages.items.length > 1 && <ResendAllButton />}
      toolbar={
        <>
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
          <ConnectionNotice />
        </>
      }
    >
      <PagedList
        list={messages}
        getKey={(message) => message.id}
        getGroupTitle={(message) => formatRelativeDate(toCalendarDate(new Date(message.createdAt)))}
        renderRow={renderRow}
        empty={renderEmptyState()}
      />
      {openMessage && <MessageSheet message={openMessage} onClose={() => setSelectedMessage(null)} />}
    </Screen>
  );
}
