import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { ChatList } from '@/modules/inbox';
import { InteractionItem } from './InteractionItem';

/** The lead's conversation and the contacts that staff logged, in one list. */
export function LeadTimeline({
  leadId,
  onLogContact,
}: {
  leadId: string;
  onLogContact(): void;
}): ReactElement {
  const { t } = useTranslation('leads');
  const interactions = useApiList('/leads/{id}/interactions', { path: { id: leadId } });
  return (
    <ChatList
      list={interactions}
      renderEntry={(interaction) => <InteractionItem interaction={interaction} />}
      empty={
        <EmptyState
          icon="chatbubble-ellipses"
          title={t('timeline.emptyTitle')}
          message={t('timeline.emptyMessage')}
          action={{ label: t('log.action'), variant: 'tonal', onPress: onLogContact }}
        />
      }
    />
  );
}
