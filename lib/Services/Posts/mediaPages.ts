import type {MediaItem, Post} from '../../../types/post';
import type {PostQuery} from '../../../types/postQuery';
import {getAdjacentPostIds} from '../Search/searchPosts';
import type {Vault} from '../Vault/vault';
import {getPost, getPosts} from './readPosts';

export interface MediaPosition {
  postId: string;
  mediaId: string;
  /** Relative to the item that the viewer opened with, so it can be negative. */
  pageIndex: number;
}

export interface MediaPage {
  post: Post;
  item: MediaItem;
  pageIndex: number;
}

/** `post` between its neighbors with media in the list of `query`. */
const listAdjacentPosts = async (
  vault: Vault,
  post: Post,
  query: PostQuery,
): Promise<Post[]> => {
  const {previousPostId, nextPostId} = await getAdjacentPostIds(
    vault,
    {...query, filter: {...query.filter, hasMedia: true}},
    post.id,
  );
  return getPosts(
    vault,
    [previousPostId, post.id, nextPostId].filter(id => id !== null),
  );
};

/**
 * The item at `position` and the item on either side of it, which with `query` can belong to another
 * post. Empty when the post or the item no longer exists.
 */
export const listMediaPages = async (
  vault: Vault,
  {postId, mediaId, pageIndex}: MediaPosition,
  query?: PostQuery,
): Promise<MediaPage[]> => {
  const currentPost = await getPost(vault, postId);
  if (!currentPost) {
    return [];
  }
  const posts = query
    ? await listAdjacentPosts(vault, currentPost, query)
    : [currentPost];
  const entries = posts.flatMap(post => post.media.map(item => ({post, item})));
  const currentIndex = entries.findIndex(({item}) => item.id === mediaId);
  return currentIndex < 0
    ? []
    : entries
        .map((entry, index) => ({
          ...entry,
          pageIndex: pageIndex + index - currentIndex,
        }))
        .filter(page => Math.abs(page.pageIndex - pageIndex) <= 1);
};
