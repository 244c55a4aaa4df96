import {
  selectLocalMediaTotals,
  type MediaTotals,
} from '../../Database/mediaTotals';
import {createPostSet} from '../../Database/postSet';
import type {Vault} from '../Vault/vault';

/** The number and size of the posts' media files on this phone. */
export const getLocalMediaTotals = (
  vault: Vault,
  postIds: readonly string[],
): Promise<MediaTotals> =>
  selectLocalMediaTotals(vault.database, createPostSet(postIds));
