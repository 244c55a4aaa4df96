import fc from 'fast-check';
import {createSnapshot} from '../../../lib/Services/Backups/createSnapshot';
import {restoreSnapshot} from '../../../lib/Services/Backups/restoreSnapshot';
import {listSnapshots} from '../../../lib/Services/Backups/snapshotList';
import {importPosts} from '../../../lib/Services/Import/importPosts';
import {setImportPaused} from '../../../lib/Services/Import/importProgress';
import {archivePosts} from '../../../lib/Services/Posts/archivePosts';
import {
  deletePosts,
  UNDO_DURATION_MS,
  undoDeletion,
} from '../../../lib/Services/Posts/deletePosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {downloadMissingMedia} from '../../../lib/Services/Repair/missingMedia';
import {repairVault} from '../../../lib/Services/Repair/repairVault';
import {removeMedia} from '../../../lib/Services/Storage/removeMedia';
import {advanceTime} from '../../support/testVault';
import {DEFAULT_OPTIONS, parseLinks} from '../import/importScenario';
import {
  advanceFetchIntervals,
  createStatusIds,
  createWorkflowVault,
  findInvariantViolations,
} from './workflowScenario';

const STATUS_IDS = createStatusIds(4);

const restoreLatest = mode => async vault => {
  const [latest] = await listSnapshots(vault);
  return latest && restoreSnapshot(vault, latest.id, mode);
};

/** Only `advanceClock` and `waitUntilIdle` wait for the queues, so the others overlap with them. */
const OPERATIONS = {
  importLinks: async (vault, ids) =>
    importPosts(vault, await parseLinks(ids), DEFAULT_OPTIONS),
  savePost: (vault, [id]) => savePost(vault, `x.com/a/status/${id}`),
  archivePosts,
  removeMedia,
  deleteWithMedia: (vault, ids) =>
    deletePosts(vault, ids, {shouldKeepMedia: false}),
  deleteKeepingMedia: (vault, ids) =>
    deletePosts(vault, ids, {shouldKeepMedia: true}),
  deleteAndUndo: async (vault, ids) =>
    undoDeletion(
      vault,
      await deletePosts(vault, ids, {shouldKeepMedia: false}),
    ),
  createSnapshot: vault => createSnapshot(vault),
  restoreByMerge: restoreLatest('merge'),
  restoreByOverwrite: restoreLatest('overwrite'),
  repairVault: vault => repairVault(vault),
  downloadMissingMedia,
  pauseImport: vault => setImportPaused(vault, true),
  disconnect: vault => vault.networkMonitor.setNetworkType('none'),
  connectCellular: vault => vault.networkMonitor.setNetworkType('cellular'),
  connectWifi: vault => vault.networkMonitor.setNetworkType('wifi'),
  advanceClock: vault => advanceTime(vault, UNDO_DURATION_MS),
  waitUntilIdle: vault => vault.waitUntilIdle(),
};

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.subarray(STATUS_IDS, {minLength: 1}),
  ),
  {minLength: 25, maxLength: 25},
);

const SEQUENCES = fc.sample(stepsArbitrary, {seed: 7, numRuns: 8});

test.each([...SEQUENCES.entries()])(
  'operation sequence %i leaves no job, state or file inconsistent',
  async (_, steps) => {
    const vault = await createWorkflowVault();

    await OPERATIONS.importLinks(vault, STATUS_IDS);
    for (const [name, statusIds] of steps) {
      await OPERATIONS[name](vault, statusIds);
    }
    await setImportPaused(vault, false);
    OPERATIONS.connectWifi(vault);
    await advanceFetchIntervals(vault, 10);

    expect(await findInvariantViolations(vault)).toEqual([]);
  },
);
