import { useEffect } from 'react';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';

/** Marks the user's notification about a record as read, however they reached the record. */
export function useMarkRecordRead(recordId: string | undefined): void {
  const { mutate } = useApiMutation('post', '/notifications/read');
  useEffect(() => {
    if (recordId) mutate({ body: { recordId } });
  }, [recordId, mutate]);
}
