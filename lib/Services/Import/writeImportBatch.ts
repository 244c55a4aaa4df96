import {ContentLevel, type ContentRecord} from '../../../types/content';
import {
  ImportDetail,
  type ImportedPost,
  type ImportOptions,
} from '../../../types/import';
import {JobPriority} from '../../../types/jobs';
import {
  attachToCollection,
  findOrCreateCollection,
} from '../../Database/collections';
import type {SqlExecutor} from '../../Database/database';
import {
  selectPurgedPostIds,
  unmarkPostsDeleted,
} from '../../Database/deletions';
import {enqueueDownloadJobs} from '../../Database/downloadJobs';
import {enqueueFetchJobs, enqueueRefetchJobs} from '../../Database/fetchJobs';
import {
  deleteNeedlessFetchJobs,
  insertImportPosts,
  selectContentLevels,
} from '../../Database/imports';
import {storeContentRecords} from '../../Database/postContent';
import {createPostSet, type PostSet} from '../../Database/postSet';
import {insertPosts, setArchiveRequested} from '../../Database/postWrites';
import {attachTag, findOrCreateTag} from '../../Database/tags';
import {buildContentRecord} from '../../Helpers/contentRecord';
import {restoreKeptFiles} from '../Repair/restoreKeptFiles';
import {updatePosts} from '../Vault/updatePosts';
import type {Vault} from '../Vault/vault';

/** A file can be older than the vault, so it never replaces a complete copy. */
const buildRecords = (
  batch: readonly ImportedPost[],
  storedLevels: ReadonlyMap<string, ContentLevel>,
): ContentRecord[] =>
  batch.flatMap(({statusId, detail, content}) => {
    if (!content || storedLevels.get(statusId) === ContentLevel.complete) {
      return [];
    }
    const record = buildContentRecord(content);
    return detail === ImportDetail.complete
      ? record
      : {
          ...record,
          contentLevel: ContentLevel.partial,
          hasUnsupportedMedia: false,
        };
  });

/** Leaves `updatedAt` unchanged, so that an import never wins a merge against the user's edits. */
const attachLabels = async (
  transaction: SqlExecutor,
  posts: PostSet,
  {tagName, collectionName}: ImportOptions,
  addedAt: string,
): Promise<void> => {
  if (tagName !== null) {
    const tag = await findOrCreateTag(transaction, tagName);
    await attachTag(transaction, posts, tag.id);
  }
  if (collectionName !== null) {
    const {id} = await findOrCreateCollection(transaction, collectionName);
    await attachToCollection(transaction, posts, id, addedAt);
  }
};

const enqueueJobs = async (
  transaction: SqlExecutor,
  posts: PostSet,
  records: readonly ContentRecord[],
  isWifiOnly: boolean,
): Promise<void> => {
  const truncatedIds = records
    .filter(record => record.contentLevel === ContentLevel.truncated)
    .map(record => record.id);
  const bulkOptions = {priority: JobPriority.bulk, isWifiOnly};
  await deleteNeedlessFetchJobs(transaction, posts);
  await enqueueFetchJobs(transaction, posts, bulkOptions);
  await enqueueRefetchJobs(transaction, createPostSet(truncatedIds), {
    priority: JobPriority.refetch,
    isWifiOnly,
  });
  await enqueueDownloadJobs(transaction, posts, bulkOptions);
};

/**
 * Commits the posts with their content, labels and jobs in one transaction, the last post on top
 * of the list. Writing a batch again changes nothing. A post in its undo time is restored.
 */
export const writeImportBatch = (
  vault: Vault,
  batch: readonly ImportedPost[],
  options: ImportOptions,
  savedAt: string,
): Promise<void> =>
  updatePosts(
    vault,
    batch.map(post => post.statusId),
    async (transaction, posts) => {
      const keptIds = await selectPurgedPostIds(transaction, posts, {
        isMediaKept: true,
      });
      const links = batch.map(({statusId, url}) => ({statusId, url}));
      const newPosts = createPostSet(
        await insertPosts(transaction, links, savedAt),
      );
      await setArchiveRequested(transaction, newPosts, options.shouldArchive);
      await unmarkPostsDeleted(transaction, posts);
      if (keptIds.length > 0) {
        await restoreKeptFiles(vault, transaction, keptIds);
      }

      const storedLevels = await selectContentLevels(transaction, posts);
      const records = buildRecords(batch, storedLevels);
      await storeContentRecords(transaction, records);
      await attachLabels(transaction, posts, options, savedAt);

      await enqueueJobs(transaction, posts, records, options.isWifiOnly);
      await insertImportPosts(transaction, posts);
    },
  );
