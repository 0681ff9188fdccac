import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { useShareDownload } from '@/common/api/useShareDownload';
import { Button } from '@/common/components/Button';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { TranscriptCard } from './TranscriptCard';

interface StudentTranscriptProps {
  studentId: string;
  /** More content at the end of each class's card. */
  renderDetails?(item: Schemas['TranscriptItem']): ReactNode;
}

/** One card per class, and the button that shares them as a PDF. */
export function StudentTranscript({ studentId, renderDetails }: StudentTranscriptProps): ReactElement {
  const { t } = useTranslation('transcript');
  const { shareDownload, isSharing } = useShareDownload();
  const input = { path: { id: studentId } };
  const transcriptQuery = useApiQuery('/students/{id}/transcript', input);

  return (
    <QueryView query={transcriptQuery} skeleton={renderDetails ? ['page'] : ['card', 'card']}>
      {(transcript) =>
        transcript.items.length === 0 ? (
          <EmptyState icon="school" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <>
            {transcript.items.map((item) => (
              <TranscriptCard key={item.classId} item={item} transcript={transcript}>
                {renderDetails?.(item)}
              </TranscriptCard>
            ))}
            <Button
              label={t('share')}
              icon="share-outline"
              variant="tonal"
              needsConnection
              isLoading={isSharing}
              onPress={() =>
                shareDownload(
                  '/students/{id}/transcript/pdf',
                  input,
                  t('fileName', { name: transcript.studentName }),
                )
              }
            />
          </>
        )
      }
    </QueryView>
  );
}
