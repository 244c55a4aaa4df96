import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPlaneUp} from '@fortawesome/free-solid-svg-icons/faPlaneUp';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {countActiveFilters} from '../../../lib/Helpers/postFilters';
import {clearSearchAndFilters} from '../../../lib/Stores/postQueryStore';
import {useNetworkType} from '../../../lib/Stores/useDownloadStatus';
import {SPACING} from '../../../styles/metrics';
import type {PostQuery} from '../../../types/postQuery';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {ListBanner} from './ListBanner';
import {PostList} from './PostList';
import {usePostListControls} from './postListContext';
import {PostListSkeleton} from './PostListSkeleton';
import {useLayoutToggle} from './useLayoutToggle';

interface PostListBodyProps {
  banners?: ReactNode;
  emptyState: ReactNode;
  bottomInset: number;
}

/** The posts, or the state that stands in for them. */
export const PostListBody = ({
  banners,
  emptyState,
  bottomInset,
}: PostListBodyProps): ReactElement => {
  const {listStore} = usePostListControls();
  const query = useStore(listStore, state => state.query);
  const hasPosts = useStore(listStore, state => state.postIds.length > 0);
  const isScopeEmpty = useStore(listStore, state => state.isScopeEmpty);
  const hasFailed = useStore(listStore, state => state.hasFailed);
  const isOffline = useNetworkType() === 'none';
  const {isGrid} = useLayoutToggle();

  const listBanners = useMemo(
    () => (
      <>
        {hasFailed && (
          <ListBanner
            tint="danger"
            title="Couldn't update this list"
            action={{label: 'Try again', onPress: listStore.retry}}
          />
        )}
        {banners}
        {isOffline && (
          <ListBanner
            tint="neutral"
            icon={faPlaneUp}
            message="You're offline. Archived posts still play."
          />
        )}
      </>
    ),
    [banners, hasFailed, isOffline, listStore],
  );

  if (query && hasPosts) {
    return (
      <PostList
        isGrid={query.filter.hasMedia}
        banners={listBanners}
        bottomInset={bottomInset}
      />
    );
  }
  if (!query && !hasFailed) {
    return <PostListSkeleton isGrid={isGrid} />;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: SPACING.page + bottomInset},
      ]}>
      {banners}
      {hasFailed && (
        <ErrorState
          title="Couldn't load your posts"
          message="Nothing was changed. If this keeps happening, restart Nuthatch."
          onRetry={listStore.retry}
        />
      )}
      {!hasFailed &&
        query &&
        (isScopeEmpty ? emptyState : <NoResults query={query} />)}
    </ScrollView>
  );
};

const NoResults = ({query}: {query: PostQuery}): ReactElement => {
  const {queryStore} = usePostListControls();
  const {toggleLayout} = useLayoutToggle();
  const restrictions = [
    query.searchText !== '' && 'search',
    countActiveFilters(query.filter) > 0 && 'filters',
  ].filter(Boolean);

  if (restrictions.length === 0) {
    return (
      <EmptyState
        icon={faImages}
        title="No media to show"
        message="The grid shows posts that have videos, GIFs or images."
        action={{label: 'Show all posts', onPress: toggleLayout}}
      />
    );
  }
  return (
    <EmptyState
      icon={faMagnifyingGlass}
      title="No matching posts"
      message={
        query.filter.hasMedia
          ? 'The grid shows only posts with media. The list may have matches.'
          : 'Try other words or fewer filters.'
      }
      action={{
        label: `Clear the ${restrictions.join(' and ')}`,
        onPress: () => clearSearchAndFilters(queryStore),
      }}>
      {query.filter.hasMedia && (
        <Button
          label="Look in the list"
          variant="quiet"
          onPress={toggleLayout}
        />
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.page,
  },
});
