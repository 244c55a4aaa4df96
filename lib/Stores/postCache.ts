import isEqual from 'fast-deep-equal';
import type {Post} from '../../types/post';
import {getPosts} from '../Services/Posts/readPosts';
import type {Vault, VaultChange} from '../Services/Vault/vault';

export type PostsById = ReadonlyMap<string, Post>;

interface PostCache {
  invalidate(postIds: VaultChange['postIds']): void;
  /**
   * Reads those of `postIds` that are absent or invalidated, and resolves with all cached posts.
   * A post, and the map, keep their identity while they are unchanged.
   */
  load(postIds: readonly string[]): Promise<PostsById>;
  /** Evicts every other post. */
  retain(postIds: readonly string[]): void;
}

export const createPostCache = (vault: Vault): PostCache => {
  let postsById: PostsById = new Map();
  let validIds = new Set<string>();
  return {
    invalidate: postIds =>
      postIds === 'all'
        ? validIds.clear()
        : postIds.forEach(id => validIds.delete(id)),
    load: async postIds => {
      const invalidIds = postIds.filter(id => !validIds.has(id));
      // Marked before the read, so that a change during it invalidates them again.
      invalidIds.forEach(id => validIds.add(id));
      const posts =
        invalidIds.length > 0 ? await getPosts(vault, invalidIds) : [];
      const changedPosts = posts.filter(
        post => !isEqual(post, postsById.get(post.id)),
      );
      if (changedPosts.length > 0) {
        const nextPostsById = new Map(postsById);
        changedPosts.forEach(post => nextPostsById.set(post.id, post));
        postsById = nextPostsById;
      }
      return postsById;
    },
    retain: postIds => {
      const retainedIds = new Set(postIds);
      postsById = new Map([...postsById].filter(([id]) => retainedIds.has(id)));
      validIds = new Set(postIds.filter(id => validIds.has(id)));
    },
  };
};
