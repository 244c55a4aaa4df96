import type {KeptMedia} from '../../../types/storage';
import {createPostSet} from '../../Database/postSet';
import {
  selectKeptPostIds,
  unmarkKeptPosts,
} from '../../Database/Storage/keptPosts';
import {splitIntoBatches} from '../../Helpers/batches';
import {getPostFilePath} from '../Posts/postFiles';
import {parseMediaFileNames} from '../Repair/mediaFileNames';
import type {Vault} from '../Vault/vault';
import {measureFiles} from './measureFiles';
import {REMOVAL_BATCH_SIZE} from './removeMedia';

/** The names of the files of `postIds` in `directory`. A post with no file is omitted. */
const listFilesByPost = async (
  {fileSystem}: Vault,
  directory: string,
  postIds: readonly string[],
): Promise<Map<string, string[]>> => {
  const postIdSet = new Set(postIds);
  const names = postIds.length > 0 ? await fileSystem.listNames(directory) : [];
  const files = parseMediaFileNames(
    names.filter(name => postIdSet.has(name.slice(0, name.indexOf('_')))),
  );
  const namesByPostId = new Map<string, string[]>();
  for (const {postId, name} of files) {
    namesByPostId.set(postId, [...(namesByPostId.get(postId) ?? []), name]);
  }
  return namesByPostId;
};

/** A file with no tombstone is not kept media: it belongs to a lost post, which Repair restores. */
export const getKeptMedia = async (vault: Vault): Promise<KeptMedia> => {
  const {media} = vault.directories;
  const namesByPostId = await listFilesByPost(
    vault,
    media,
    await selectKeptPostIds(vault.database),
  );
  const names = [...namesByPostId.values()].flat();
  return {
    ...(await measureFiles(vault.fileSystem, media, names)),
    postIds: [...namesByPostId.keys()],
  };
};

/**
 * Removes the files of those of `postIds` that are still deleted. Each batch is one transaction, so
 * a save or a repair cannot come between the check and the removal. Media files go last: after a
 * kill, a post that has any file left is still listed.
 */
export const removeKeptMedia = async (
  vault: Vault,
  postIds: readonly string[],
): Promise<void> => {
  const {media, thumbnails} = vault.directories;
  const mediaNames = await listFilesByPost(vault, media, postIds);
  const thumbnailNames = await listFilesByPost(vault, thumbnails, postIds);
  const listPaths = (postId: string): string[] => [
    getPostFilePath(vault, postId),
    ...(thumbnailNames.get(postId) ?? []).map(name => `${thumbnails}/${name}`),
    ...(mediaNames.get(postId) ?? []).map(name => `${media}/${name}`),
  ];
  for (const batch of splitIntoBatches(postIds, REMOVAL_BATCH_SIZE)) {
    await vault.database.runTransaction(async transaction => {
      const keptIds = await unmarkKeptPosts(transaction, createPostSet(batch));
      for (const path of keptIds.flatMap(listPaths)) {
        await vault.fileSystem.remove(path);
      }
    });
  }
  vault.changes.emit({postIds: []});
};
