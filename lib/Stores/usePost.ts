import {useCallback} from 'react';
import type {Post} from '../../types/post';
import {getPost} from '../Services/Posts/readPosts';
import type {Vault, VaultChange} from '../Services/Vault/vault';
import {useVaultQuery, type VaultQuery} from './useVaultQuery';

/** `data` is null when the post is deleted or unknown. */
export const usePost = (postId: string): VaultQuery<Post | null> =>
  useVaultQuery(
    useCallback((vault: Vault) => getPost(vault, postId), [postId]),
    useCallback(
      ({postIds}: VaultChange) => postIds === 'all' || postIds.includes(postId),
      [postId],
    ),
  );
