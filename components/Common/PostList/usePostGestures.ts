import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {
  AccessibilityActionEvent,
  AccessibilityActionInfo,
} from 'react-native';
import {toggleSelection} from '../../../lib/Stores/selectionStore';
import type {MediaItem, Post} from '../../../types/post';
import type {PostQuery} from '../../../types/postQuery';
import {POST_ACTIONS} from './postActions';
import {usePostListControls} from './postListContext';

const ACCESSIBILITY_ACTIONS: readonly AccessibilityActionInfo[] = [
  {name: 'select', label: 'Select'},
  ...POST_ACTIONS.map(({kind, label}) => ({name: kind, label})),
];

interface PostGestures {
  /** Opens the viewer at `item`, or Post Detail without it. */
  onPress(post: Post, item?: MediaItem): void;
  onLongPress(): void;
  accessibilityActions: readonly AccessibilityActionInfo[];
  onAccessibilityAction(event: AccessibilityActionEvent): void;
}

/** The handlers of a card or tile. They keep their identity while `postId` does. */
export const usePostGestures = (postId: string): PostGestures => {
  const {listStore, selectionStore, openSheet} = usePostListControls();
  const navigation = useNavigation();
  return useMemo(() => {
    const toggle = (): void => toggleSelection(selectionStore, postId);
    const openPost = (query?: PostQuery, item?: MediaItem): void =>
      item
        ? navigation.navigate('MediaViewer', {postId, mediaId: item.id, query})
        : navigation.navigate('PostDetail', {postId, query});
    return {
      onPress: (_post, item) => {
        const {selectedIds, swipedPostId} = selectionStore.getState();
        if (selectedIds.size > 0) {
          toggle();
        } else if (swipedPostId === null) {
          openPost(listStore.getState().query ?? undefined, item);
        } else if (swipedPostId !== postId) {
          selectionStore.setState({swipedPostId: null});
        }
      },
      onLongPress: toggle,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: ({nativeEvent: {actionName}}) => {
        const action = POST_ACTIONS.find(({kind}) => kind === actionName);
        if (action) {
          openSheet(action.kind, [postId]);
        } else {
          toggle();
        }
      },
    };
  }, [postId, listStore, selectionStore, openSheet, navigation]);
};
