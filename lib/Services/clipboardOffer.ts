import type {Unsubscribe} from '../../types/device';
import {
  findStatusLink,
  MAX_LINK_TEXT_LENGTH,
  type StatusLink,
} from '../Helpers/statusLinks';
import {getPost} from './Posts/readPosts';
import type {Vault} from './Vault/vault';

const DISMISSED_IDS_KEY = 'dismissedClipboardIds';
const MAX_DISMISSED_ID_COUNT = 50;

const loadDismissedIds = async (vault: Vault): Promise<string[]> =>
  (await vault.settingsStorage.getItem(DISMISSED_IDS_KEY))?.split(',') ?? [];

/** The dismissal is stored, because the clipboard outlives the app's process. */
export const dismissCopiedLink = async (
  vault: Vault,
  {statusId}: StatusLink,
): Promise<void> => {
  const statusIds = [statusId, ...(await loadDismissedIds(vault))].slice(
    0,
    MAX_DISMISSED_ID_COUNT,
  );
  await vault.settingsStorage.setItem(DISMISSED_IDS_KEY, statusIds.join(','));
};

const isOfferable = async (
  vault: Vault,
  {statusId}: StatusLink,
): Promise<boolean> =>
  !(await loadDismissedIds(vault)).includes(statusId) &&
  (await getPost(vault, statusId)) === null;

/**
 * Reports the copied post link that is neither saved nor dismissed, or null. The clipboard is read
 * now and on each return from the background; the iOS paste prompt is not such a return, so it
 * cannot cause another read. Nothing is read or reported after the returned function is called.
 */
export const watchCopiedLink = (
  vault: Vault,
  onChange: (link: StatusLink | null) => void,
): Unsubscribe => {
  let isWatching = true;
  let copiedLink: StatusLink | null = null;

  const reportOffer = async (): Promise<void> => {
    const link = copiedLink;
    const offer = link && (await isOfferable(vault, link)) ? link : null;
    if (isWatching && link === copiedLink) {
      onChange(offer);
    }
  };

  const readClipboard = async (): Promise<void> => {
    const mayContainUrl = await vault.clipboard.mayContainUrl();
    const text =
      mayContainUrl && isWatching ? await vault.clipboard.readText() : '';
    copiedLink =
      text.length > MAX_LINK_TEXT_LENGTH ? null : findStatusLink(text);
    await reportOffer();
  };

  const handleLifecycleChange = (isInForeground: boolean): void => {
    if (isInForeground) {
      readClipboard().catch(vault.logError);
    }
  };

  const unsubscribeFromLifecycle = vault.appLifecycle.subscribe(
    handleLifecycleChange,
  );
  // The share queue can save the copied link while it is offered.
  const unsubscribeFromChanges = vault.changes.subscribe(({postIds}) => {
    if (
      copiedLink &&
      (postIds === 'all' || postIds.includes(copiedLink.statusId))
    ) {
      reportOffer().catch(vault.logError);
    }
  });
  handleLifecycleChange(vault.appLifecycle.isInForeground());

  return () => {
    isWatching = false;
    unsubscribeFromLifecycle();
    unsubscribeFromChanges();
  };
};
