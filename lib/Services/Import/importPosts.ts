import {
  ImportDetail,
  type ImportedPost,
  type ImportOptions,
} from '../../../types/import';
import {clearImportPosts, selectImportCounts} from '../../Database/imports';
import {splitIntoBatches} from '../../Helpers/batches';
import {throwIfCancelled} from '../../Helpers/cancellation';
import {isImportFinished} from '../../Helpers/importStatus';
import {parseCollectionName, parseTagName} from '../../Helpers/userText';
import {runWithImportSnapshot} from '../Backups/createSnapshot';
import {requestPostFileBackfill} from '../Repair/postFileBackfill';
import {getCurrentTimestamp, type Vault} from '../Vault/vault';
import {setImportPaused} from './importProgress';
import {writeImportBatch} from './writeImportBatch';

/** Every query waits while a batch is written, but each commit rewrites pages of every index. */
const BATCH_SIZE = 1000;

export type ImportStep =
  {kind: 'snapshot'; fraction: number} | {kind: 'posts'; writtenCount: number};

interface ImportControl {
  signal?: AbortSignal;
  onProgress?(step: ImportStep): void;
}

const parseOptions = ({
  tagName,
  collectionName,
  ...options
}: ImportOptions): ImportOptions => ({
  ...options,
  tagName: tagName === null ? null : parseTagName(tagName),
  collectionName:
    collectionName === null ? null : parseCollectionName(collectionName),
});

const writeBatches = async (
  vault: Vault,
  posts: readonly ImportedPost[],
  options: ImportOptions,
  {signal, onProgress}: ImportControl,
): Promise<void> => {
  // The list is newest first, so the source's first post is written last. A rerun then continues the order.
  const batches = splitIntoBatches([...posts].reverse(), BATCH_SIZE);
  const savedAt = getCurrentTimestamp(vault);
  let writtenCount = 0;
  for (const batch of batches) {
    onProgress?.({kind: 'posts', writtenCount});
    throwIfCancelled(signal);
    await writeImportBatch(vault, batch, options, savedAt);
    writtenCount += batch.length;
  }
};

/**
 * Takes a snapshot, then adds the posts in batches and queues what they lack. After a failure, a
 * cancellation or a kill, the committed batches stay, and the same call completes the import.
 * The posts of an unfinished earlier import stay part of the progress.
 */
export const importPosts = async (
  vault: Vault,
  posts: readonly ImportedPost[],
  typedOptions: ImportOptions,
  control: ImportControl = {},
): Promise<void> => {
  const options = parseOptions(typedOptions);
  const writePosts = async (): Promise<void> => {
    await setImportPaused(vault, false);
    if (isImportFinished(await selectImportCounts(vault.database))) {
      await clearImportPosts(vault.database);
    }
    await writeBatches(vault, posts, options, control);
  };
  try {
    await runWithImportSnapshot(vault, writePosts, {
      onProgress: fraction =>
        control.onProgress?.({kind: 'snapshot', fraction}),
    });
  } finally {
    if (posts.some(post => post.detail === ImportDetail.complete)) {
      requestPostFileBackfill(vault);
    }
  }
};
