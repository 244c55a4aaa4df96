import {z} from 'zod';
import {formatCount} from '../Helpers/formatting';
import {parseJson} from '../Helpers/json';
import {findStatusLink} from '../Helpers/statusLinks';
import {dismissNotice, showNotice} from './notices';
import {savePost} from './Posts/savePost';
import type {Vault} from './Vault/vault';
import {startWorker, type BackgroundTask} from './Vault/worker';

/** The share targets rename a file to this extension once it is complete. */
const QUEUE_ITEM_EXTENSION = '.json';
const SAVED_NOTICE_ID = 'share-queue-saved';

const queueItemSchema = z.object({
  url: z.string().refine(url => findStatusLink(url) !== null),
  createdAt: z.string(),
});

type QueueItem = z.infer<typeof queueItemSchema> & {path: string};

interface QueueContent {
  /** Oldest first. */
  items: QueueItem[];
  corruptPaths: string[];
}

const readQueue = async ({
  fileSystem,
  logError,
}: Vault): Promise<QueueContent> => {
  const directory = await fileSystem.getShareQueueDirectory();
  const names = await fileSystem.listNames(directory);
  const items: QueueItem[] = [];
  const corruptPaths: string[] = [];
  for (const name of names.filter(candidate =>
    candidate.endsWith(QUEUE_ITEM_EXTENSION),
  )) {
    const path = `${directory}/${name}`;
    try {
      const result = queueItemSchema.safeParse(
        parseJson(await fileSystem.readText(path)),
      );
      if (result.success) {
        items.push({...result.data, path});
      } else {
        corruptPaths.push(path);
      }
    } catch (error) {
      // A read error can be temporary, so the file stays for the next drain.
      logError(error);
    }
  }
  items.sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return {items, corruptPaths};
};

const announceSavedPosts = async (
  vault: Vault,
  itemCount: number,
  newCount: number,
): Promise<void> => {
  const title =
    newCount > 0
      ? `Saved ${formatCount(newCount, 'shared post')}`
      : 'Already saved';
  const message = `${(newCount || itemCount) === 1 ? "It's" : "They're"} in your vault.`;
  const permission = await vault.notifications.getPermission();
  if (permission === 'granted') {
    await vault.notifications.showNotification(title, message);
    return;
  }
  const requestPermission = async (): Promise<void> => {
    await vault.notifications.requestPermission();
    dismissNotice(vault, SAVED_NOTICE_ID);
  };
  showNotice(vault, {
    id: SAVED_NOTICE_ID,
    tone: 'success',
    title,
    ...(permission === 'denied'
      ? {message}
      : {
          message: `${message} Want a notification next time?`,
          action: {label: 'Notify me', run: requestPermission},
        }),
  });
};

/** Removes each item only after its post is committed. Saving it again after a kill adds no duplicate. */
export const drainShareQueue = async (vault: Vault): Promise<void> => {
  const {items, corruptPaths} = await readQueue(vault);
  let newCount = 0;
  for (const item of items) {
    const {isNew} = await savePost(vault, item.url);
    newCount += Number(isNew);
    await vault.fileSystem.remove(item.path);
  }
  for (const path of corruptPaths) {
    await vault.fileSystem.remove(path);
  }
  if (corruptPaths.length > 0) {
    showNotice(vault, {
      id: 'share-queue-corrupt',
      tone: 'warning',
      title: `Couldn't read ${formatCount(corruptPaths.length, 'shared link')}`,
      message: 'If a post is missing from your vault, share it again.',
    });
  }
  if (items.length > 0) {
    await announceSavedPosts(vault, items.length, newCount);
  }
};

/** Drains the queue at launch and on each return to the foreground. */
export const startShareQueue = (vault: Vault): BackgroundTask =>
  startWorker(vault, {
    subscribe: wake => [
      vault.appLifecycle.subscribe(isInForeground => isInForeground && wake()),
    ],
    runStep: async () => {
      await drainShareQueue(vault);
      return null;
    },
  });
