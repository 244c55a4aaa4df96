import {createPostSet} from '../../Database/postSet';
import {selectFetchedPostIds} from '../../Database/Repair/lostPosts';
import {createEmitter} from '../../Helpers/emitter';
import {writePostFiles} from '../Posts/postFiles';
import {memoizePerVault, type Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';

const PAGE_SIZE = 1000;

/** Small, because every write waits while a batch of files is written. */
const WRITE_BATCH_SIZE = 25;

const getRequests = memoizePerVault(() => createEmitter<void>());

export const requestPostFileBackfill = (vault: Vault): void =>
  getRequests(vault).emit();

interface Pass {
  presentNames: Set<string>;
  lastPostId: string;
}

/** Resolves with false when the pass has reached the last post. */
const writeNextBatch = async (vault: Vault, pass: Pass): Promise<boolean> => {
  const {database} = vault;
  const postIds = await selectFetchedPostIds(
    database,
    pass.lastPostId,
    PAGE_SIZE,
  );
  const absentIds = postIds
    .filter(postId => !pass.presentNames.has(`${postId}.json`))
    .slice(0, WRITE_BATCH_SIZE);
  // Paused, so that a purge cannot remove a post between the read of its row and the write of its file.
  await database.runWithWritesPaused(() =>
    writePostFiles(vault, database, createPostSet(absentIds)),
  );
  const checkedIds = absentIds.length < WRITE_BATCH_SIZE ? postIds : absentIds;
  pass.lastPostId = checkedIds[checkedIds.length - 1];
  return postIds.length > 0;
};

/**
 * Writes the post files that are absent, as after a restore, which would take minutes longer with
 * them. The next daily snapshot requests it again, which completes a pass that the app's end cut short.
 */
export const startPostFileBackfill = (vault: Vault): BackgroundTask => {
  let isRequested = false;
  let pass: Pass | null = null;
  return startWorker(vault, {
    subscribe: wake => [
      getRequests(vault).subscribe(() => {
        isRequested = true;
        wake();
      }),
    ],
    runStep: async () => {
      if (isRequested) {
        isRequested = false;
        const names = await vault.fileSystem
          .listNames(vault.directories.posts)
          .catch(error => {
            // The worker's retry needs the request.
            isRequested = true;
            throw error;
          });
        pass = {presentNames: new Set(names), lastPostId: ''};
      }
      if (pass && !(await writeNextBatch(vault, pass))) {
        pass = null;
      }
      return pass ? 0 : null;
    },
  });
};
