import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { SkillSummary } from '@/modules/progress';
import { TranscriptCard } from './TranscriptCard';

interface StudentTranscriptProps {
  studentId: string;
  /** More content at the end of each class's card, except for a class of another unit. */
  renderDetails?(item: Schemas['TranscriptItem']): ReactNode;
}

/** One card per class, and the button that shares them as a PDF. */
export function StudentTranscript({ studentId, renderDetails }: StudentTranscriptProps): ReactElement {
  const { t } = useTranslation(['grades', 'progress']);
  const { shareDownload, isSharing } = useShareDownload();
  const input = { path: { id: studentId } };
  const transcriptQuery = useApiQuery('/students/{id}/transcript', input);

  return (
    <QueryView query={transcriptQuery} skeleton={renderDetails ? ['page'] : ['card', 'card']}>
      {(transcript) =>
        transcript.items.length === 0 ? (
          <EmptyState
            icon="school"
            title={t('transcript.emptyTitle')}
            message={t('transcript.emptyMessage')}
          />
        ) : (
          <>
            {transcript.items.map((item) => (
              <TranscriptCard key={item.classId} item={item} transcript={transcript}>
                {item.skills && <SkillSummary record={item.skills} />}
                {item.skills && !item.unitName && (
                  <Button
                    label={t('progress:title')}
                    icon="trending-up"
                    variant="tonal"
                    size="small"
                    onPress={() => router.push(`/people/${studentId}/progress?classId=${item.classId}`)}
                  />
                )}
                {item.unitName ? null : renderDetails?.(item)}
              </TranscriptCard>
            ))}
            <Button
              label={t('transcript.share')}
              icon="share-outline"
              variant="tonal"
              needsConnection
              isLoading={isSharing}
              onPress={() =>
                shareDownload(
                  '/students/{id}/transcript/pdf',
                  input,
                  t('transcript.fileName', { name: transcript.studentName }),
                )
              }
            />
          </>
        )
      }
    </QueryView>
  );
}
