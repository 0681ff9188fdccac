import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { SearchField } from '@/common/components/controls/SearchField';
import type { Option, SelectionProps } from '@/common/components/controls/SegmentedControl';
import { ListRow } from '@/common/components/lists/ListRow';
import { VirtualList } from '@/common/components/lists/VirtualList';
import { Sheet } from '@/common/components/sheets/Sheet';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { QueryView, type QueryState } from '@/common/feedback/QueryView';
import { toSearchText } from '@/common/format/text';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { spacing } from '@/common/theme';
import type { UnitFormValues } from '../validation/unitForm';

interface RegionSheetProps extends SelectionProps<string> {
  title: string;
  query: QueryState<unknown>;
  onClose(): void;
}

function RegionSheet({ title, query, options, value, onChange, onClose }: RegionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searchText = toSearchText(search.trim());
  const matches = options
    .filter(({ label, description = '' }) => toSearchText(`${label} ${description}`).includes(searchText))
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));

  const renderOption = ({ item }: { item: Option<string> }): ReactElement => (
    <ListRow
      role="radio"
      aria-checked={item.value === value}
      title={item.label}
      subtitle={item.description}
      trailing={item.value === value ? <Icon name="checkmark-circle" size="lg" color="primary" /> : null}
      onPress={() => onChange(item.value)}
    />
  );

  return (
    <Sheet layout="list" title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchField value={search} onChange={setSearch} placeholder={t('search')} />
      </View>
      <QueryView query={query}>
        {() => (
          <VirtualList
            data={matches}
            keyExtractor={(option) => option.value}
            renderItem={renderOption}
            contentContainerStyle={styles.list}
            ListEmptyComponent={<NoMatchState onClear={() => setSearch('')} />}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

interface RegionFieldProps extends FieldProps<UnitFormValues>, Pick<RegionSheetProps, 'options' | 'query'> {
  disabled?: boolean;
}

/** Picks a country, currency or time zone from a long list that is searched on the phone. */
export function RegionField({ options, query, ...props }: RegionFieldProps): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={(value) => options.find((option) => option.value === value)?.label ?? value}
      renderSheet={({ value, onSelect, onClose }) => (
        <RegionSheet
          title={props.label}
          query={query}
          options={options}
          value={value}
          onChange={onSelect}
          onClose={onClose}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xs },
});
