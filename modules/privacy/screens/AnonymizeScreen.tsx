import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { AnonymizationSummary } from '../components/AnonymizationSummary';
import { MentionChecklist } from '../components/MentionChecklist';

export function AnonymizeScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { id } = useLocalSearchParams<{ id: string }>();
  const confirm = useConfirm();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useApiQuery('/people/{id}/anonymization-preview', { path: { id } });
  const anonymizePerson = useApiMutation('post', '/people/{id}/anonymize', {
    onSuccess: () => {
      showToast(t('anonymize.done'));
      goBack();
    },
    onError: (error) => {
      showErrorToast(error);
      void query.refetch();
    },
  });

  async function confirmAnonymization({
    fullName,
    mentions,
  }: Schemas['AnonymizationPreview']): Promise<void> {
    const mentionIds = mentions
      .map((mention) => mention.id)
      .filter((mentionId) => selectedIds.includes(mentionId));
    const keptCount = mentions.length - mentionIds.length;
    const isConfirmed = await confirm({
      title: t('anonymize.title', { name: fullName }),
      message: keptCount > 0 ? t('anonymize.messageWithKept', { count: keptCount }) : t('anonymize.message'),
      confirmLabel: t('anonymize.action'),
      isDestructive: true,
    });
    if (isConfirmed) anonymizePerson.mutate({ path: { id }, body: { mentionIds } });
  }

  return (
    <ScrollScreen
      isModal
      isReadOnlyOffline
      title={t('anonymize.action')}
      subtitle={query.data?.fullName}
      footer={
        hasContent(query) && (
          <Button
            label={t('anonymize.submit')}
            variant="danger"
            needsConnection
            isLoading={anonymizePerson.isPending}
            onPress={() => confirmAnonymization(query.data)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={[2, 3]}>
        {({ pseudonym, mentions }) => (
          <>
            <AnonymizationSummary pseudonym={pseudonym} />
            <MentionChecklist
              mentions={mentions}
              pseudonym={pseudonym}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
