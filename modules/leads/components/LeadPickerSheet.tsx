import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSearch } from '@/common/hooks/useSearch';

interface LeadPickerSheetProps {
  title: string;
  excludedId?: string;
  onSelect(leadId: string): void;
  onClose(): void;
}

export function LeadPickerSheet({
  title,
  excludedId,
  onSelect,
  onClose,
}: LeadPickerSheetProps): ReactElement {
  const { t } = useTranslation('leads');
  const { formatPhone } = useFormatter();
  const search = useSearch();
  const leads = useApiList('/leads', { query: { search: search.query } }, { keepsPreviousData: true });
  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={search}
      placeholder={t('board.searchPlaceholder')}
      list={{ ...leads, items: leads.items.filter(({ id }) => id !== excludedId) }}
      getKey={(lead) => lead.id}
      renderRow={({ id, name, stage, phone }) => (
        <ListRow
          title={name}
          subtitle={joinDetails(t(`stages.${stage}`), phone && formatPhone(phone))}
          leading={<Avatar name={name} />}
          onPress={() => onSelect(id)}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles"
          title={t(excludedId ? 'noOtherLeads' : 'empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}
