import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { invalidateAllQueries } from '@/common/api/queryClient';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { StatTile } from '@/common/components/content/StatTile';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useDiscardGuard } from '@/common/forms/useDiscardGuard';
import { BlankScores, isResolutionOf, type Resolution } from '../components/BlankScores';
import { ClosingResults } from '../components/ClosingResults';

function countResults(results: Schemas['StudentResult'][], result: Schemas['EnrolmentResult']): number {
  return results.filter((student) => student.result === result).length;
}

export function CloseClassScreen(): ReactElement {
  const { t } = useTranslation(['terms', 'absences']);
  const confirm = useConfirm();
  const { id } = useLocalSearchParams<{ id: string }>();
  const className = useApiQuery('/classes/{id}', { path: { id } }).data?.name;
  const [resolutions, setResolutions] = useState<Resolution[]>([]);
  const [usesCurrentPassMarks, setUsesCurrentPassMarks] = useState(false);
  const request = { path: { id }, body: { resolutions, usesCurrentPassMarks } };
  const closeClass = useApiMutation('post', '/classes/{id}/close', {
    onSuccess({ results }) {
      const count = countResults(results, 'passed');
      showToast(joinDetails(t('closing.closed'), count > 0 && t('closing.certificates', { count })));
      goBack();
    },
    // A teacher may have added an assessment, so the blanks are read again.
    onError: invalidateAllQueries,
  });
  const { query: previewQuery, isCurrent } = useApiPreview('/classes/{id}/closing-preview', request);
  useDiscardGuard(resolutions.length > 0 && !closeClass.isPending && !closeClass.isSuccess);

  function renderFooter({ blankScores, results }: Schemas['ClosingPreview']): ReactElement {
    const unresolvedBlanks = blankScores.filter(
      (blank) => !resolutions.some((resolution) => isResolutionOf(resolution, blank)),
    );

    async function confirmClosing(): Promise<void> {
      const message = t('closing.confirmMessage', { count: countResults(results, 'passed') });
      if (await confirm({ title: t('closing.confirmTitle'), message, confirmLabel: t('closing.title') }))
        closeClass.mutate(request);
    }

    return (
      <>
        {closeClass.error && <Notice tone="error" message={getErrorMessage(closeClass.error)} />}
        <Button
          label={
            unresolvedBlanks.length > 0
              ? t('closing.unresolved', { count: unresolvedBlanks.length })
              : t('closing.title')
          }
          disabled={unresolvedBlanks.length > 0 || !isCurrent}
          isLoading={closeClass.isPending}
          needsConnection
          onPress={confirmClosing}
        />
      </>
    );
  }

  return (
    <ScrollScreen
      title={t('closing.title')}
      subtitle={className}
      isModal
      isReadOnlyOffline
      footer={hasContent(previewQuery) && renderFooter(previewQuery.data)}
    >
      <QueryView query={previewQuery} skeleton={['twoTiles', 6]}>
        {(preview) => (
          <>
            <Row gap="sm" align="stretch" wraps>
              <StatTile
                label={t('closing.passed')}
                value={String(countResults(preview.results, 'passed'))}
                valueColor="success"
                caption={t('closing.withCertificate')}
              />
              <StatTile
                label={t('closing.failed')}
                value={String(countResults(preview.results, 'failed'))}
                caption={t('closing.belowMinimum')}
              />
            </Row>
            {preview.remainingLessonCount > 0 && (
              <Notice
                tone="warning"
                message={t('closing.remainingLessons', { count: preview.remainingLessonCount })}
              />
            )}
            {preview.bookedMakeUpCount > 0 && (
              <Notice
                tone="warning"
                message={t('absences:closing.bookedMakeUps', { count: preview.bookedMakeUpCount })}
              />
            )}
            {preview.unmarkedLessonCount > 0 && (
              <Notice
                tone="warning"
                message={t('closing.unmarkedLessons', { count: preview.unmarkedLessonCount })}
              />
            )}
            {preview.hasEarlierPassMarks && (
              <Notice
                message={t(usesCurrentPassMarks ? 'passMarks.current' : 'passMarks.kept')}
                action={{
                  label: t(usesCurrentPassMarks ? 'passMarks.useKept' : 'passMarks.useCurrent'),
                  onPress: () => setUsesCurrentPassMarks(!usesCurrentPassMarks),
                }}
              />
            )}
            {preview.blankScores.length > 0 && (
              <BlankScores blanks={preview.blankScores} resolutions={resolutions} onChange={setResolutions} />
            )}
            <ClosingResults preview={preview} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
