import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { describeContact } from '../inboxLabels';

export function ContactPickerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('inbox');
  const search = useSearch();
  const contacts = useApiList(
    '/conversations/contacts',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title={t('newMessage')}
      search={search}
      placeholder={t('searchContacts')}
      list={contacts}
      getKey={(contact) => contact.id}
      renderRow={(contact) => (
        <ListRow
          title={contact.name}
          subtitle={describeContact(contact)}
          leading={<Avatar name={contact.name} />}
          onPress={() => closeSheetThen(onClose, () => router.push(`/conversations/${contact.id}`))}
        />
      )}
      empty={<EmptyState icon="people" title={t('noContacts.title')} message={t('noContacts.message')} />}
      onClose={onClose}
    />
  );
}
