import type { ReactElement } from 'react';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { EnlargeableImage } from '@/common/components/content/EnlargeableImage';

export function ProofImage({ noticeId, proofKey }: { noticeId: string; proofKey: string }): ReactElement {
  const query = useApiImage('/payment-notices/{id}/proof', { path: { id: noticeId } }, proofKey);
  return <EnlargeableImage query={query} />;
}
