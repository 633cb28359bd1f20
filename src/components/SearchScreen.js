import { StyleSheet } from 'react-native';

import { useSearch } from '../hooks/useSearch';
import { SPACING } from '../theme/metrics';
import { NoResultsState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SearchInput } from './SearchInput';
import { SectionList } from './SectionList';
import { Stack } from './Stack';

/** A screen for choosing one of many `items`. */
export function SearchScreen({ title, searchLabel, items, getSearchText, renderItem, children }) {
  const { query, setQuery, results } = useSearch(items, getSearchText);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <Stack style={styles.search}>
        <SearchInput label={searchLabel} value={query} onChangeText={setQuery} />
      </Stack>
      <SectionList
        sections={[{ key: 'results', items: results, renderItem }]}
        ListEmptyComponent={<NoResultsState onClear={() => setQuery('')} />}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
