import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Sheet } from '@/common/components/sheets/Sheet';
import { QueryView } from '@/common/feedback/QueryView';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { showToast } from '@/common/feedback/toastStore';

interface ClassIssueSheetProps {
  book: Schemas['MaterialTitle'];
  schoolClass: Schemas['ClassSummary'];
  onClose(): void;
}

/** States who gets a copy, and how many copies are added, before issuing. */
export function ClassIssueSheet({ book, schoolClass, onClose }: ClassIssueSheetProps): ReactElement {
  const { t } = useTranslation('classMaterials');
  const path = { id: book.id };
  const preview = useApiQuery('/material-titles/{id}/class-issue', {
    path,
    query: { classId: schoolClass.id },
  });
  const issue = useApiMutation('post', '/material-titles/{id}/class-issue', {
    onSuccess({ recipientCount }) {
      showToast(t('issue.done', { count: recipientCount }));
      onClose();
    },
    onError: () => preview.refetch(),
  });
  const addsMissingCopies = Boolean(preview.data?.missingCopyCount);
  const footer = (
    <>
      <SubmitErrorNotice error={issue.error} />
      <Button
        label={t(addsMissingCopies ? 'issue.addAndSubmit' : 'issue.submit')}
        needsConnection
        disabled={!preview.data?.recipientCount}
        isLoading={issue.isPending}
        onPress={() => issue.mutate({ path, body: { classId: schoolClass.id, addsMissingCopies } })}
      />
    </>
  );

  return (
    <Sheet
      title={t('issue.title', { className: schoolClass.name })}
      subtitle={book.title}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={preview} skeleton={[1]}>
        {({ recipientCount, holderCount, missingCopyCount }) => (
          <>
            <Text>
              {recipientCount > 0
                ? t('issue.recipients', { count: recipientCount })
                : t('issue.noRecipients')}
            </Text>
            {holderCount > 0 && <Notice message={t('issue.holders', { count: holderCount })} />}
            {missingCopyCount > 0 && (
              <Notice tone="warning" message={t('issue.missing', { count: missingCopyCount })} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
