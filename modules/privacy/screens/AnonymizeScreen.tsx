import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/ApiError';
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
import { BalanceRefusal } from '../components/BalanceRefusal';
import { MentionChecklist } from '../components/MentionChecklist';

function AnonymizeScreen({ resource }: { resource: 'people' | 'guardians' }): ReactElement {
  const { t } = useTranslation('privacy');
  const { id } = useLocalSearchParams<{ id: string }>();
  const confirm = useConfirm();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useApiQuery(`/${resource}/{id}/anonymization-preview`, { path: { id } });
  const isGuardian = resource === 'guardians';
  const anonymizePerson = useApiMutation('post', `/${resource}/{id}/anonymize`, {
    onSuccess: () => {
      showToast(t('anonymize.done'));
      // An anonymized guardian has no record to return to.
      if (isGuardian) router.dismissTo('/people');
      else goBack();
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

  if (hasErrorCode(query.error, 'guardian_has_balance')) {
    return (
      <ScrollScreen isModal title={t('anonymize.action')}>
        <BalanceRefusal error={query.error} payerId={id} />
      </ScrollScreen>
    );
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
        {(preview) => (
          <>
            <AnonymizationSummary preview={preview} isGuardian={isGuardian} />
            <MentionChecklist
              mentions={preview.mentions}
              pseudonym={preview.pseudonym}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

export function AnonymizePersonScreen(): ReactElement {
  return <AnonymizeScreen resource="people" />;
}

export function AnonymizeGuardianScreen(): ReactElement {
  return <AnonymizeScreen resource="guardians" />;
}
