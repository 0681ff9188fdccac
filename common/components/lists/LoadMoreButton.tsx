import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiList } from '../../api/hooks/useApiList';
import { Button } from '../controls/Button';

/** Pages a short list that is a section of a ScrollScreen, where a PagedList cannot be nested. */
export function LoadMoreButton({ list: { query } }: { list: ApiList<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('showMore')}
      variant="text"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
