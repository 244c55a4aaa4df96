import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {SPACING} from '../../../styles/metrics';
import {GRID_PADDING, PostListCell, TILE_MARGIN} from './PostListCell';
import {usePostListControls} from './postListContext';
import {useIsLandscape} from './useIsLandscape';

/**
 * FlashList keeps the first visible item in place when the data changes. At the top that item is
 * this one, so a new post appears below it instead of above the viewport.
 */
const HEADER_KEY = 'header';

const VIEWABILITY_CONFIG = {minimumViewTime: 0};

type ListProps = Required<FlashListProps<string>>;

const getItemKey = (key: string): string => key;

const getItemType = (key: string): string =>
  key === HEADER_KEY ? HEADER_KEY : 'post';

const setItemSpan: ListProps['overrideItemLayout'] = (
  layout,
  key,
  _index,
  maxColumnCount,
) => {
  layout.span = key === HEADER_KEY ? maxColumnCount : 1;
};

interface PostListProps {
  isGrid: boolean;
  banners: ReactNode;
  bottomInset: number;
}

export const PostList = ({
  isGrid,
  banners,
  bottomInset,
}: PostListProps): ReactElement => {
  const {listStore, selectionStore} = usePostListControls();
  const postIds = useStore(listStore, state => state.postIds);
  const keys = useMemo(() => [HEADER_KEY, ...postIds], [postIds]);
  const listRef = useRef<FlashListRef<string>>(null);
  const [mountCount, setMountCount] = useState(0);
  const gridColumnCount = useIsLandscape() ? 4 : 2;
  const columnCount = isGrid ? gridColumnCount : 1;
  useScrollToTop(listRef);

  // A scroll command would race with FlashList's own correction of the offset for the new data.
  useEffect(
    () =>
      listStore.subscribe((state, previous) => {
        if (
          state.query !== previous.query &&
          listRef.current?.getAbsoluteLastScrollOffset()
        ) {
          setMountCount(count => count + 1);
        }
      }),
    [listStore],
  );

  const renderItem = useCallback(
    ({item: key}: {item: string}) =>
      key === HEADER_KEY ? (
        <View style={isGrid ? styles.gridHeader : styles.listHeader}>
          {banners}
        </View>
      ) : (
        <PostListCell postId={key} isGrid={isGrid} />
      ),
    [isGrid, banners],
  );

  const reportViewport = useCallback(
    ({viewableItems}: {viewableItems: {index: number | null}[]}) => {
      if (viewableItems.length > 0) {
        listStore.setFirstVisibleIndex(
          Math.max(0, (viewableItems[0].index ?? 0) - 1),
        );
      }
    },
    [listStore],
  );

  return (
    <FlashList
      key={`${isGrid}-${mountCount}`}
      ref={listRef}
      testID="post-list"
      data={keys}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      masonry={isGrid}
      numColumns={columnCount}
      overrideItemLayout={isGrid ? setItemSpan : undefined}
      onEndReached={listStore.loadMore}
      onEndReachedThreshold={2}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportViewport}
      onScrollBeginDrag={() => selectionStore.setState({swipedPostId: null})}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        isGrid && styles.grid,
        {paddingBottom: GRID_PADDING + bottomInset},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  listHeader: {paddingTop: SPACING.md, paddingHorizontal: SPACING.page},
  grid: {paddingHorizontal: GRID_PADDING},
  gridHeader: {paddingTop: GRID_PADDING, paddingHorizontal: TILE_MARGIN},
});
