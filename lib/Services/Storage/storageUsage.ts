import type {MediaKind, Post} from '../../../types/post';
import type {
  FileTotals,
  FileUsage,
  MediaUsage,
  PostUsage,
} from '../../../types/storage';
import {
  selectLargestPosts,
  selectMediaTotalsByKind,
} from '../../Database/Storage/mediaUsage';
import {readLocalManifests} from '../Backups/localSnapshots';
import {getSnapshotBytes} from '../Backups/manifest';
import {getPosts} from '../Posts/readPosts';
import {DATABASE_NAME} from '../Vault/openVault';
import type {Vault} from '../Vault/vault';
import {measureCorruptDatabases} from './corruptDatabases';
import {getKeptMedia} from './keptMedia';
import {measureFiles, sumTotals} from './measureFiles';

const LARGEST_POST_COUNT = 30;

/** The media of the saved posts, from one index scan. */
export const getMediaUsage = async (vault: Vault): Promise<MediaUsage> => {
  const rows = await selectMediaTotalsByKind(vault.database);
  const getTotals = (kind: MediaKind): FileTotals =>
    sumTotals(rows.filter(row => row.kind === kind));
  return {
    totalsByKind: {
      video: getTotals('video'),
      gif: getTotals('gif'),
      image: getTotals('image'),
    },
    total: sumTotals(rows),
  };
};

export type LargePost = PostUsage & {post: Post};

export const listLargestPosts = async (vault: Vault): Promise<LargePost[]> => {
  const usages = await selectLargestPosts(vault.database, LARGEST_POST_COUNT);
  const posts = await getPosts(
    vault,
    usages.map(usage => usage.postId),
  );
  return usages.flatMap(usage => {
    const post = posts.find(({id}) => id === usage.postId);
    return post ? [{...usage, post}] : [];
  });
};

const measureDirectory = async (
  {fileSystem}: Vault,
  directory: string,
): Promise<FileTotals> =>
  measureFiles(fileSystem, directory, await fileSystem.listNames(directory));

/** `fileCount` is the number of snapshots. */
const measureSnapshots = async (vault: Vault): Promise<FileTotals> =>
  sumTotals(
    (await readLocalManifests(vault)).map(manifest => ({
      fileCount: 1,
      bytes: getSnapshotBytes(manifest),
    })),
  );

/** It lists directories, so it is slower than `getMediaUsage`. */
export const getFileUsage = async (vault: Vault): Promise<FileUsage> => {
  const {thumbnails, avatars, posts} = vault.directories;
  return {
    thumbnails: sumTotals([
      await measureDirectory(vault, thumbnails),
      await measureDirectory(vault, avatars),
    ]),
    snapshots: await measureSnapshots(vault),
    database: sumTotals([
      {fileCount: 1, bytes: await vault.databaseDriver.getSize(DATABASE_NAME)},
      await measureDirectory(vault, posts),
    ]),
    corruptDatabases: await measureCorruptDatabases(vault),
    keptMedia: await getKeptMedia(vault),
  };
};
