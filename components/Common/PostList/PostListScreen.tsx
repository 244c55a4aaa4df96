import {faList} from '@fortawesome/free-solid-svg-icons/faList';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {formatCount, formatNumber} from '../../../lib/Helpers/formatting';
import {countActiveFilters} from '../../../lib/Helpers/postFilters';
import type {PostListState} from '../../../lib/Stores/postListStore';
import type {PostQueryStore} from '../../../lib/Stores/postQueryStore';
import {
  clearSelection,
  createSelectionStore,
  selectAllPosts,
} from '../../../lib/Stores/selectionStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useLayoutQuery, usePostList} from '../../../lib/Stores/usePostList';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Screen} from '../Screen';
import {BulkActionBar} from './BulkActionBar';
import {PostListBody} from './PostListBody';
import {
  PostListContext,
  usePostListControls,
  type PostListControls,
} from './postListContext';
import {PostSheets, type PostSheetRequest} from './PostSheets';
import {QueryBar} from './QueryBar';
import {useLayoutToggle} from './useLayoutToggle';

const describeCount = ({
  query,
  totalCount,
  isScopeEmpty,
  hasFailed,
}: PostListState): string | undefined => {
  if (!query || totalCount === null || isScopeEmpty || hasFailed) {
    return undefined;
  }
  if (query.searchText !== '' || countActiveFilters(query.filter) > 0) {
    return formatCount(totalCount, 'result');
  }
  return query.filter.hasMedia
    ? `${formatNumber(totalCount)} with media`
    : formatCount(totalCount, 'post');
};

interface PostListScreenProps {
  title: string;
  queryStore: PostQueryStore;
  /** A header button before the layout toggle. */
  headerAction?: ReactNode;
  /** `ListBanner`s above the posts. */
  banners?: ReactNode;
  /** Shown when the list has no posts even without a search or a filter. */
  emptyState: ReactNode;
  /** Shown while there are posts and none is selected. */
  footer?: ReactNode;
}

/** A whole screen of posts, as a list or a grid, with search, filters and selection. */
export const PostListScreen = ({
  title,
  queryStore,
  headerAction,
  footer,
  ...bodyProps
}: PostListScreenProps): ReactElement => {
  const listStore = usePostList(queryStore);
  const [selectionStore] = useState(createSelectionStore);
  const [sheetRequest, setSheetRequest] = useState<PostSheetRequest | null>(
    null,
  );
  const controls = useMemo(
    (): PostListControls => ({
      queryStore,
      listStore,
      selectionStore,
      openSheet: (kind, postIds) => setSheetRequest({kind, postIds}),
    }),
    [queryStore, listStore, selectionStore],
  );
  useEffect(
    () => queryStore.subscribe(() => clearSelection(selectionStore)),
    [queryStore, selectionStore],
  );

  const countText = useStore(listStore, describeCount);
  const isScopeEmpty = useStore(listStore, state => state.isScopeEmpty);
  const hasPosts = useStore(listStore, state => state.postIds.length > 0);
  const selectedCount = useStore(
    selectionStore,
    state => state.selectedIds.size,
  );
  const isSelecting = selectedCount > 0;
  const hasFooter = Boolean(footer) && hasPosts && !isSelecting;
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();

  const headerProps = isSelecting
    ? {
        title: `${formatNumber(selectedCount)} selected`,
        closeAction: {
          label: 'Cancel selection',
          onPress: () => clearSelection(selectionStore),
        },
        actions: <SelectAllButton selectedCount={selectedCount} />,
      }
    : {
        title,
        subtitle: countText,
        actions: (
          <>
            {headerAction}
            {!isScopeEmpty && <LayoutButton />}
          </>
        ),
      };

  return (
    <PostListContext value={controls}>
      <Screen
        {...headerProps}
        headerContent={!isScopeEmpty && <QueryBar />}
        isScrollable={false}
        footer={hasFooter && footer}
        actionBar={isSelecting && <BulkActionBar />}>
        <PostListBody
          {...bodyProps}
          bottomInset={isTab || isSelecting || hasFooter ? 0 : insets.bottom}
        />
      </Screen>
      {sheetRequest && (
        <PostSheets {...sheetRequest} onClose={() => setSheetRequest(null)} />
      )}
    </PostListContext>
  );
};

const LayoutButton = (): ReactElement => {
  const {isGrid, toggleLayout} = useLayoutToggle();
  return (
    <IconButton
      icon={isGrid ? faList : faTableCellsLarge}
      label={isGrid ? 'Show as list' : 'Show as grid'}
      onPress={toggleLayout}
    />
  );
};

const SelectAllButton = ({
  selectedCount,
}: {
  selectedCount: number;
}): ReactElement | null => {
  const vault = useVault();
  const {queryStore, listStore, selectionStore} = usePostListControls();
  const query = useLayoutQuery(queryStore);
  const totalCount = useStore(listStore, state => state.totalCount);
  const selectAll = useAction(
    () => selectAllPosts(vault, selectionStore, query),
    "Couldn't select these posts. Try again.",
  );
  return selectedCount === totalCount ? null : (
    <Button
      label="Select all"
      variant="quiet"
      isCompact
      isBusy={selectAll.isBusy}
      onPress={selectAll.run}
    />
  );
};
