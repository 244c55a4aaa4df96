import type {Unsubscribe} from '../../types/device';
import {buildStatusUrl, parseAppLink} from '../Helpers/statusLinks';
import {getPost} from './Posts/readPosts';
import {memoizePerVault, type Vault} from './Vault/vault';

export type LinkTarget = {postId: string} | {unsavedUrl: string};

/** The launch link is opened once, not again when the navigator is mounted anew after an error. */
const getLaunchLinkState = memoizePerVault(() => ({isHandled: false}));

/** Resolves the link that launched the app and each later one. A link never saves a post. */
export const subscribeToAppLinks = (
  vault: Vault,
  onTarget: (target: LinkTarget) => void,
): Unsubscribe => {
  const resolveLink = async (url: string | null): Promise<void> => {
    const statusId = url === null ? null : parseAppLink(url);
    if (statusId !== null) {
      onTarget(
        (await getPost(vault, statusId))
          ? {postId: statusId}
          : {unsavedUrl: buildStatusUrl(statusId)},
      );
    }
  };

  const launchLinkState = getLaunchLinkState(vault);
  if (!launchLinkState.isHandled) {
    launchLinkState.isHandled = true;
    vault.links.getInitialUrl().then(resolveLink).catch(vault.logError);
  }
  return vault.links.subscribe(url => resolveLink(url).catch(vault.logError));
};
