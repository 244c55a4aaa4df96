import type {Post} from '../../../types/post';
import {buildAppLink} from '../../Helpers/statusLinks';
import type {Vault} from '../Vault/vault';

/** Sends the app link and the original URL only. The note and the tags are private. */
export const sharePostLink = (
  vault: Vault,
  {id, url}: Pick<Post, 'id' | 'url'>,
): Promise<void> => vault.sharing.shareText(`${buildAppLink(id)}\n${url}`);
