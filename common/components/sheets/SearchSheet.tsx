import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatchState } from '../../feedback/EmptyState';
import type { Search } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import { SearchField } from '../controls/SearchField';
import { PagedList } from '../lists/PagedList';
import { Sheet, type SheetProps } from './Sheet';

interface SearchSheetProps<TItem>
  extends
    ComponentProps<typeof PagedList<TItem>>,
    Pick<SheetProps, 'title' | 'subtitle' | 'footer' | 'onClose'> {
  search: Search;
  placeholder: string;
}

/** Picks from a list that is searched and paged on the server. */
export function SearchSheet<TItem>(props: SearchSheetProps<TItem>): ReactElement {
  const { title, subtitle, footer, onClose, search, placeholder, empty, ...listProps } = props;
  return (
    <Sheet layout="list" title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchField value={search.text} onChange={search.setText} placeholder={placeholder} />
      </View>
      <PagedList
        {...listProps}
        empty={search.query ? <NoMatchState onClear={() => search.setText('')} /> : empty}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm } });
