import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { AnnouncementsButton } from '@/modules/announcements';
import { ContactPickerSheet } from '../components/ContactPickerSheet';
import { ConversationRow } from '../components/ConversationRow';

const filters = ['needs_reply', 'unread', 'families', 'leads'] as const;
type Filter = (typeof filters)[number];

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const search = useSearch();
  const [filter, setFilter] = useState<Filter>();
  const contactPicker = useDisclosure();
  const conversations = useApiList(
    '/conversations',
    { query: { filter, search: search.query } },
    { keepsPreviousData: true },
  );
  const { needsReplyCount = 0, failedMessageCount = 0 } = useApiQuery('/conversations/counts', {}).data ?? {};
  const filterOptions = [
    { value: undefined, label: t('common:all') },
    ...filters.map((value) => ({ value, label: t(`filters.${value}`) })),
  ];

  function clearFilters(): void {
    search.setText('');
    setFilter(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (!search.query && (filter === 'needs_reply' || filter === 'unread')) {
      return <EmptyState icon="checkmark-done" title={t('caughtUp.title')} message={t('caughtUp.message')} />;
    }
    if (search.query ?? filter) return <NoMatchState onClear={clearFilters} />;
    return (
      <EmptyState
        icon="chatbubbles"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('newMessage'), icon: 'create-outline', onPress: contactPicker.open }}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={needsReplyCount > 0 ? t('needsReplyCount', { count: needsReplyCount }) : undefined}
      actions={
        <>
          <AnnouncementsButton />
          <IconButton
            icon="paper-plane-outline"
            label={t('sentMessages')}
            onPress={() => router.push('/messages')}
          />
          <IconButton icon="create-outline" label={t('newMessage')} onPress={contactPicker.open} />
        </>
      }
      toolbar={
        <>
          <SearchField value={search.text} onChange={search.setText} placeholder={t('search')} />
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        list={conversations}
        getKey={(conversation) => conversation.id}
        renderRow={(conversation) => <ConversationRow conversation={conversation} />}
        header={
          failedMessageCount > 0 &&
          !search.query && (
            <Notice
              tone="error"
              message={t('failedCount', { count: failedMessageCount })}
              action={{ label: t('reviewFailed'), onPress: () => router.push('/messages?filter=failed') }}
            />
          )
        }
        empty={renderEmptyState()}
      />
      {contactPicker.isOpen && <ContactPickerSheet onClose={contactPicker.close} />}
    </Screen>
  );
}
