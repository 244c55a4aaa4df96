import type {SqlExecutor} from '../../Database/database';
import {selectStoredContents} from '../../Database/postContent';
import type {PostSet} from '../../Database/postSet';
import {writeTextAtomically, type VaultFiles} from '../Vault/vaultFiles';

export const POST_FILE_FORMAT_VERSION = 1;

export const getPostFilePath = (
  {directories}: VaultFiles,
  postId: string,
): string => `${directories.posts}/${postId}.json`;

/** Writes each post's stored content to its own file, from which Repair works without a snapshot. */
export const writePostFiles = async (
  files: VaultFiles,
  executor: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  for (const content of await selectStoredContents(executor, posts)) {
    await writeTextAtomically(
      files,
      getPostFilePath(files, content.id),
      JSON.stringify({formatVersion: POST_FILE_FORMAT_VERSION, ...content}),
    );
  }
};
