import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { checkConnectivity } from '../api/connectivity';
import { Notice } from '../components/content/Notice';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonBlock } from './Skeleton';

export type QueryState<TData> = Pick<
  UseQueryResult<TData>,
  'data' | 'error' | 'isPaused' | 'isFetching' | 'isPlaceholderData'
> & { refetch(): unknown };

const offlineError = new ApiError('network', 'the query is paused until the API is reachable');

/** False while there is nothing true to show: no data, a deleted record, or another filter's data offline. */
export function hasContent<TData>(query: QueryState<TData>): query is QueryState<TData> & { data: TData } {
  const isPlaceholderPaused = query.isPlaceholderData && query.isPaused;
  return query.data !== undefined && !isPlaceholderPaused && !hasErrorCode(query.error, 'not_found');
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: SkeletonBlock[];
}

/** The loading, offline or error state of a query that has no content. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  if (query.isPaused) return <ErrorState error={offlineError} onRetry={() => void checkConnectivity()} />;
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton blocks={skeleton} />;
}

/** Says so when cached content is shown because its refresh failed. */
export function RefreshFailureNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error || query.isFetching || query.isPaused) return null;
  return (
    <Notice
      tone="warning"
      message={t('refreshFailed')}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  );
}

interface QueryViewProps<TData> extends QueryFallbackProps {
  query: QueryState<TData>;
  children(data: TData): ReactNode;
}

export function QueryView<TData>({ query, skeleton, children }: QueryViewProps<TData>): ReactElement {
  if (!hasContent(query)) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <RefreshFailureNotice query={query} />
      {children(query.data)}
    </>
  );
}
