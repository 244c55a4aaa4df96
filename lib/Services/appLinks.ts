import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ServiceDependencies} from '../../types/dependencies';
import type {Unsubscribe} from '../../types/device';
import {buildStatusUrl, parseAppLink} from '../Helpers/statusLinks';
import {getPost} from './Posts/readPosts';
import type {Vault} from './Vault/vault';

export type LinkTarget = {postId: string} | {unsavedUrl: string};

/** Holds the latest link until there is a navigator to open it, as during a migration. */
export type PendingLinkStore = StoreApi<{statusId: string | null}>;

export const createPendingLinkStore = (): PendingLinkStore =>
  createStore<{statusId: string | null}>(() => ({statusId: null}));

/** Stores the link that launched the app, and each later one. */
export const receiveAppLinks = (
  {links, logError}: ServiceDependencies,
  store: PendingLinkStore,
): Unsubscribe => {
  const receiveUrl = (url: string | null): void => {
    const statusId = url === null ? null : parseAppLink(url);
    if (statusId !== null) {
      store.setState({statusId});
    }
  };
  links.getInitialUrl().then(receiveUrl, logError);
  return links.subscribe(receiveUrl);
};

/** Takes each pending link once and looks up its post. A link never saves a post. */
export const resolveAppLinks = (
  vault: Vault,
  store: PendingLinkStore,
  onTarget: (target: LinkTarget) => void,
): Unsubscribe => {
  const takePendingLink = (): void => {
    const {statusId} = store.getState();
    if (statusId !== null) {
      store.setState({statusId: null});
      getPost(vault, statusId)
        .then(post =>
          onTarget(
            post ? {postId: statusId} : {unsavedUrl: buildStatusUrl(statusId)},
          ),
        )
        .catch(vault.logError);
    }
  };
  takePendingLink();
  return store.subscribe(takePendingLink);
};
