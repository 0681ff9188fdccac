import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { MergedRecords } from '../components/MergedRecords';
import { MergeEffects } from '../components/MergeEffects';

function MergeScreen({ resource }: { resource: 'people' | 'leads' }): ReactElement {
  const { t } = useTranslation('merge');
  const params = useLocalSearchParams<{ id: string; duplicateId: string }>();
  const confirm = useConfirm();
  const [isSwapped, setIsSwapped] = useState(false);
  const [id, duplicateId] = isSwapped ? [params.duplicateId, params.id] : [params.id, params.duplicateId];
  const query = useApiQuery(`/${resource}/{id}/merge-preview`, { path: { id }, query: { duplicateId } });
  const mergeRecords = useApiMutation('post', `/${resource}/{id}/merge`, {
    onSuccess: () => {
      showToast(t('done'));
      goBack();
      // The screen underneath shows the record that was removed.
      if (isSwapped) router.replace(`/${resource}/${id}`);
    },
    onError: (error) => {
      showErrorToast(error);
      void query.refetch();
    },
  });

  async function confirmMerge(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('confirmation.title', { name }),
      message: t('confirmation.message'),
      confirmLabel: t('confirmation.action'),
      isDestructive: true,
    });
    if (isConfirmed) mergeRecords.mutate({ path: { id }, body: { duplicateId } });
  }

  return (
    <ScrollScreen
      isModal
      isReadOnlyOffline
      title={t('title')}
      footer={
        hasContent(query) && (
          <Button
            label={t('submit')}
            icon="git-merge-outline"
            needsConnection
            isLoading={mergeRecords.isPending}
            onPress={() => confirmMerge(query.data.kept.name)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={[2, 3]}>
        {(preview) => (
          <>
            <MergedRecords preview={preview} onSwap={() => setIsSwapped(!isSwapped)} />
            <MergeEffects preview={preview} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

export function MergePeopleScreen(): ReactElement {
  return <MergeScreen resource="people" />;
}

export function MergeLeadsScreen(): ReactElement {
  return <MergeScreen resource="leads" />;
}
