import {formatCount} from '../../lib/Helpers/formatting';

export interface PostsFormProps {
  onClose(): void;
  postIds: readonly string[];
}

/** A sheet that acts on one post or on a selection. */
export interface PostsSheetProps extends PostsFormProps {
  isVisible: boolean;
}

/** `this post`, `1,284 posts` */
export const describePosts = (postIds: readonly string[]): string =>
  postIds.length === 1 ? 'this post' : formatCount(postIds.length, 'post');
