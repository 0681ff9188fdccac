import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollScreen } from '../components/layout/Screen';
import { hasContent, QueryFallback } from '../feedback/QueryView';

interface EditScreenLoaderProps<TData> {
  query: UseQueryResult<TData>;
  title: string;
  children(data: TData): ReactElement;
}

/** Shows a form once its record is current, so that saving does not write back stale cached values. */
export function EditScreenLoader<TData>({
  query,
  title,
  children,
}: EditScreenLoaderProps<TData>): ReactElement {
  const [record, setRecord] = useState<TData>();
  if (record !== undefined) return children(record);
  if (hasContent(query) && !query.isFetching) setRecord(query.data);
  return (
    <ScrollScreen title={title} isModal>
      <QueryFallback query={query} skeleton={['form']} />
    </ScrollScreen>
  );
}
