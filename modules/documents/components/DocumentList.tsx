import type { ReactElement } from 'react';
import { useApiList } from '@/common/api/hooks/useApiList';
import { PagedList } from '@/common/components/lists/PagedList';
import { DocumentRow } from './DocumentRow';

/** One student's documents or, without `studentId`, the whole unit's. */
export function DocumentList({
  studentId,
  empty,
}: {
  studentId?: string;
  empty: ReactElement;
}): ReactElement {
  return (
    <PagedList
      list={useApiList('/documents', { query: { studentId } })}
      getKey={(item) => item.id}
      renderRow={(item) => <DocumentRow document={item} showsStudent={!studentId} />}
      empty={empty}
    />
  );
}
