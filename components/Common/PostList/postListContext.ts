import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {PostListStore} from '../../../lib/Stores/postListStore';
import type {PostQueryStore} from '../../../lib/Stores/postQueryStore';
import type {SelectionStore} from '../../../lib/Stores/selectionStore';

export type PostSheetKind =
  | 'tags'
  | 'rating'
  | 'collections'
  | 'more'
  | 'export'
  | 'removeMedia'
  | 'delete';

/** Constant for the life of a list, so that it re-renders no cell. */
export interface PostListControls {
  queryStore: PostQueryStore;
  listStore: PostListStore;
  selectionStore: SelectionStore;
  openSheet(kind: PostSheetKind, postIds: readonly string[]): void;
}

export const PostListContext = createContext<PostListControls | null>(null);

export const usePostListControls = (): PostListControls => {
  const controls = useContext(PostListContext);
  if (!controls) {
    throw new Error('usePostListControls was called outside PostListContext');
  }
  return controls;
};

/** Undefined outside the selection mode. */
export const useIsSelected = (postId: string): boolean | undefined =>
  useStore(usePostListControls().selectionStore, ({selectedIds}) =>
    selectedIds.size > 0 ? selectedIds.has(postId) : undefined,
  );
