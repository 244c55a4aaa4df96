import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import {useWindowDimensions, View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useStore} from 'zustand';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {COMPACT_FONT_SCALE, RADII, SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {PostCard} from '../PostCard/PostCard';
import {Touchable} from '../Touchable';
import {POST_ACTIONS} from './postActions';
import {useIsSelected, usePostListControls} from './postListContext';
import {useCardTexts} from './useCardTexts';
import {usePostGestures} from './usePostGestures';

const ACTION_WIDTH = 60;
const DRAG_THRESHOLD = 16;

interface SwipeableCardProps {
  post: Post;
}

/** A post card that a swipe to the left moves off its actions. */
export const SwipeableCard = ({post}: SwipeableCardProps): ReactElement => {
  const styles = useStyles();
  const {selectionStore} = usePostListControls();
  const texts = useCardTexts(post);
  const isOpen = useStore(
    selectionStore,
    state => state.swipedPostId === post.id,
  );
  const isSelected = useIsSelected(post.id);
  const gestures = usePostGestures(post.id);
  const {width: windowWidth} = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openedPostIdRef = useRef<string | null>(null);

  useLayoutEffect(() => {
    if (isOpen) {
      openedPostIdRef.current = post.id;
    } else if (openedPostIdRef.current === post.id) {
      swipeableRef.current?.close();
    } else if (openedPostIdRef.current !== null) {
      // The list recycled this cell for another post.
      swipeableRef.current?.reset();
      openedPostIdRef.current = null;
    }
  }, [isOpen, post.id]);

  const releaseSwipe = useCallback(() => {
    if (selectionStore.getState().swipedPostId === post.id) {
      selectionStore.setState({swipedPostId: null});
    }
  }, [selectionStore, post.id]);
  useEffect(() => releaseSwipe, [releaseSwipe]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isSelected === undefined}
      overshootRight={false}
      dragOffsetFromRightEdge={DRAG_THRESHOLD}
      // A closed card leaves a swipe to the right to the back gesture of iOS.
      dragOffsetFromLeftEdge={isOpen ? DRAG_THRESHOLD : windowWidth}
      onSwipeableOpenStartDrag={() =>
        selectionStore.setState({swipedPostId: post.id})
      }
      onSwipeableClose={releaseSwipe}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isOpen && <SwipeActions postId={post.id} />}
        </View>
      )}
      containerStyle={styles.container}>
      <PostCard
        {...gestures}
        post={post}
        isSelected={isSelected}
        texts={texts}
      />
    </ReanimatedSwipeable>
  );
};

interface SwipeActionsProps {
  postId: string;
}

const SwipeActions = ({postId}: SwipeActionsProps): ReactElement[] => {
  const styles = useStyles();
  const {selectionStore, openSheet} = usePostListControls();
  return POST_ACTIONS.map(({kind, label, icon, isDanger}) => {
    const tone = isDanger ? 'danger' : 'onAccentSoft';
    return (
      <Touchable
        key={kind}
        label={label}
        onPress={() => {
          selectionStore.setState({swipedPostId: null});
          openSheet(kind, [postId]);
        }}
        style={[styles.action, isDanger && styles.danger]}>
        <Icon icon={icon} tone={tone} />
        <AppText
          variant="tab"
          weight="semibold"
          tone={tone}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  });
};

const useStyles = createThemedStyles(colors => ({
  container: {paddingHorizontal: SPACING.page},
  actions: {
    flexDirection: 'row',
    gap: SPACING.xs,
    width: POST_ACTIONS.length * ACTION_WIDTH + SPACING.md,
    paddingRight: SPACING.page,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSoft,
  },
  danger: {backgroundColor: colors.dangerSoft},
}));
