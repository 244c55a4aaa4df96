import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useIsFocused} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, useState, type ReactElement} from 'react';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import type {Size} from '../../../lib/Helpers/mediaLayout';
import {
  listMediaPages,
  type MediaPage,
  type MediaPosition,
} from '../../../lib/Services/Posts/mediaPages';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {ANIMATION_DURATION_MS} from '../../../styles/metrics';
import type {RootStackParamList} from '../../../types/navigation';
import {MediaNotice} from '../../Common/Media/MediaNotice';
import {useBottomBarReport} from '../../Common/toastClearance';
import type {Pager} from './useViewerGestures';
import {ViewerPage} from './ViewerPage';
import {ViewerToolbar} from './ViewerToolbar';

type MediaViewerScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'MediaViewer'
>;

/** Only the current item and its two neighbors are loaded and mounted, whatever the length of the list. */
export const MediaViewerScreen = ({
  navigation,
  route: {
    params: {postId, mediaId, query},
  },
}: MediaViewerScreenProps): ReactElement => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  useBottomBarReport(true);
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [current, setCurrent] = useState<MediaPosition>({
    postId,
    mediaId,
    pageIndex: 0,
  });
  const position = useSharedValue(0);
  const {
    data: pages,
    hasFailed,
    reload,
  } = useVaultQuery(
    useCallback(
      (vault: Vault) => listMediaPages(vault, current, query),
      [current, query],
    ),
  );

  const findPage = (step: number): MediaPage | undefined =>
    pages?.find(page => page.pageIndex === current.pageIndex + step);
  const currentPage = findPage(0);

  const pager: Pager = {
    size,
    position,
    currentIndex: current.pageIndex,
    hasPrevious: Boolean(findPage(-1)),
    hasNext: Boolean(findPage(1)),
    onStep: step => {
      const page = findPage(step);
      if (page) {
        const {post, item, pageIndex} = page;
        setCurrent({postId: post.id, mediaId: item.id, pageIndex});
        position.set(withTiming(pageIndex, {duration: ANIMATION_DURATION_MS}));
      }
    },
    onTap: () => setAreControlsVisible(isVisible => !isVisible),
    onClose: () => navigation.goBack(),
  };

  // Without `query` the viewer was opened from the post, which is then the screen below it.
  const openPost = (): void =>
    query
      ? navigation.push('PostDetail', {postId: current.postId, query})
      : navigation.popTo('PostDetail', {postId}, {merge: true});

  return (
    <View
      testID="media-viewer"
      onAccessibilityEscape={pager.onClose}
      onLayout={({nativeEvent: {layout}}) => {
        // A covered screen can report a size of 0.
        if (layout.width > 0 && layout.height > 0) {
          setSize(layout);
        }
      }}
      style={styles.viewer}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {pages?.map(page => (
        <ViewerPage
          key={page.item.id}
          page={page}
          pager={pager}
          areControlsVisible={areControlsVisible}
          onOpenPost={openPost}
        />
      ))}
      {pages?.length === 0 && (
        <MediaNotice
          icon={faTriangleExclamation}
          message="This item is no longer in your vault"
        />
      )}
      {!pages && hasFailed && (
        <MediaNotice
          icon={faRotateRight}
          message="Couldn't open this item. Try again."
          onPress={reload}
        />
      )}
      {(areControlsVisible || !currentPage) && (
        <ViewerToolbar page={currentPage} pager={pager} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  viewer: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
}));
