import type { ReactElement } from 'react';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { Notice } from '@/common/components/content/Notice';
import { describeDeparture } from '@/modules/enrolments';
import { PreviewView } from '@/modules/finance';

/** States how saving the status `left` ends and settles each enrolment. */
export function DepartureNotice({
  studentId,
  heading,
}: {
  studentId: string;
  heading?: string;
}): ReactElement | null {
  const preview = useApiPreview('/students/{id}/departure-preview', { path: { id: studentId } });
  if (preview.query.data?.settlements.length === 0) return null;
  return (
    <PreviewView preview={preview}>
      {({ settlements }) => (
        <Notice
          tone="warning"
          message={[heading, describeDeparture(settlements)].filter(Boolean).join('\n')}
        />
      )}
    </PreviewView>
  );
}
