import {faArrowDownWideShort} from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import {faArrowUpShortWide} from '@fortawesome/free-solid-svg-icons/faArrowUpShortWide';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  countActiveFilters,
  SORT_FIELD_LABELS,
} from '../../../lib/Helpers/postFilters';
import {useLayoutQuery} from '../../../lib/Stores/usePostList';
import {SPACING} from '../../../styles/metrics';
import type {PostFilter} from '../../../types/postQuery';
import {FilterSheet} from '../../Modals/FilterSheet/FilterSheet';
import {SortSheet} from '../../Modals/SortSheet';
import {Chip} from '../Chip';
import {IconButton} from '../IconButton';
import {SearchField} from '../SearchField';
import {FilterChips} from './FilterChips';
import {usePostListControls} from './postListContext';
import {useIsLandscape} from './useIsLandscape';

/** In points at a font scale of 1. */
const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 360;

/** The search field, the filters and the sort of a list. */
export const QueryBar = (): ReactElement => {
  const {queryStore} = usePostListControls();
  const query = useLayoutQuery(queryStore);
  const {searchText, filter, sort} = query;
  const [openSheet, setOpenSheet] = useState<'filter' | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const setFilter = (nextFilter: PostFilter): void =>
    queryStore.setState({filter: nextFilter});
  const {width, fontScale} = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isFieldNarrow =
    isLandscape || width / fontScale < MIN_WIDTH_FOR_FULL_PLACEHOLDER;
  const filterCount = countActiveFilters(filter);

  return (
    <View style={isLandscape && styles.landscape}>
      <View
        style={[styles.searchRow, isLandscape && styles.landscapeSearchRow]}>
        <SearchField
          label="Search text, authors and tags"
          placeholder={isFieldNarrow ? 'Search posts' : undefined}
          value={searchText}
          onChangeText={text => queryStore.setState({searchText: text})}
          style={styles.searchField}
        />
        <IconButton
          icon={faSliders}
          label={filterCount > 0 ? `Filter, ${filterCount} active` : 'Filter'}
          variant="square"
          badgeCount={filterCount}
          onPress={() => setOpenSheet('filter')}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        <Chip
          icon={
            sort.direction === 'descending'
              ? faArrowDownWideShort
              : faArrowUpShortWide
          }
          label={SORT_FIELD_LABELS[sort.field]}
          accessibilityLabel={`Sort: ${SORT_FIELD_LABELS[sort.field]}, ${sort.direction}`}
          onPress={() => setOpenSheet('sort')}
        />
        <FilterChips filter={filter} onChange={setFilter} />
      </ScrollView>
      <FilterSheet
        isVisible={openSheet === 'filter'}
        onClose={closeSheet}
        query={query}
        onApply={setFilter}
      />
      <SortSheet
        isVisible={openSheet === 'sort'}
        onClose={closeSheet}
        sort={sort}
        onChange={nextSort => queryStore.setState({sort: nextSort})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
  },
  landscape: {flexDirection: 'row'},
  landscapeSearchRow: {width: '45%', paddingRight: 0},
  searchField: {flex: 1},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingVertical: 6},
});
