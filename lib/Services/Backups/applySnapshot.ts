import type {
  RestoreCounts,
  RestoreMode,
  SnapshotManifest,
} from '../../../types/snapshot';
import {
  MEDIA_INDEX_NAMES,
  runWithoutIndexes,
} from '../../Database/Backups/indexes';
import {
  applyLabelChanges,
  deleteStaleLinks,
  insertLabelMappings,
  insertPlannedLinks,
  LABEL_SCHEMAS,
  selectLocalLabels,
  selectSnapshotLabels,
  type Label,
  type LabelChanges,
  type LabelSchema,
} from '../../Database/Backups/restoreLabels';
import {
  createPlanTables,
  dropPlanTables,
  indexPlan,
  planAdditions,
  planMerge,
  planOverwrite,
} from '../../Database/Backups/restorePlan';
import {
  countPlannedChanges,
  deletePlannedPosts,
  insertPlannedPosts,
  selectFullerPostIds,
  updatePlannedEdits,
} from '../../Database/Backups/restorePosts';
import {SNAPSHOT_SCHEMA} from '../../Database/Backups/snapshotDatabase';
import type {SqlExecutor} from '../../Database/database';
import {
  selectStoredContents,
  storeContentRecords,
} from '../../Database/postContent';
import {createPostSet} from '../../Database/postSet';
import {LOST_POSTS} from '../../Database/Repair/lostPosts';
import {splitIntoBatches} from '../../Helpers/batches';
import {getCurrentTimestamp, type Vault} from '../Vault/vault';
import {loadInstallationId} from './installation';
import {matchLabelsForMerge, matchLabelsForOverwrite} from './matchLabels';

const CONTENT_BATCH_SIZE = 200;

/** `repair` adds the posts that Repair found to be lost, and changes no other. */
type PlanMode = RestoreMode | 'repair';

interface RestorePlan {
  mode: PlanMode;
  counts: RestoreCounts;
  /** The existing posts whose content the snapshot completes. */
  fullerPostIds: string[];
  labels: {schema: LabelSchema; changes: LabelChanges}[];
  /** The kinds of label whose links the snapshot holds in full, so that it can drop local ones. */
  replacedLabels: LabelSchema[];
  /** True when most posts of the restored vault are added ones. */
  shouldRebuildIndexes: boolean;
}

/** A merge does not bring back a label that was renamed or deleted here and that no post would get. */
const LABEL_FILTERS: Record<PlanMode, (label: Label) => boolean> = {
  overwrite: () => true,
  merge: label => label.isUsed === 1 || label.isEmpty === 1,
  repair: label => label.isUsed === 1,
};

const planLabels = async (
  transaction: SqlExecutor,
  schema: LabelSchema,
  mode: PlanMode,
): Promise<LabelChanges> => {
  const matchLabels =
    mode === 'overwrite' ? matchLabelsForOverwrite : matchLabelsForMerge;
  const snapshotLabels = await selectSnapshotLabels(transaction, schema);
  const changes = matchLabels({
    localLabels: await selectLocalLabels(transaction, schema),
    snapshotLabels: snapshotLabels.filter(LABEL_FILTERS[mode]),
    isMatchedById: schema.table === 'collections',
  });
  await insertLabelMappings(transaction, schema, changes.mappings);
  return changes;
};

const createPlan = async (
  vault: Vault,
  transaction: SqlExecutor,
  manifest: SnapshotManifest,
  mode: PlanMode,
): Promise<RestorePlan> => {
  if (mode === 'overwrite') {
    await planOverwrite(transaction, manifest, await loadInstallationId(vault));
  } else if (mode === 'merge') {
    await planMerge(transaction);
  } else {
    await planAdditions(transaction, LOST_POSTS);
  }
  await indexPlan(transaction);
  const labels: RestorePlan['labels'] = [];
  for (const schema of LABEL_SCHEMAS) {
    labels.push({schema, changes: await planLabels(transaction, schema, mode)});
  }
  const replacedLabels = LABEL_SCHEMAS.filter(
    ({table}) => table === 'tags' || manifest.collectionId === null,
  );
  const fullerPostIds = await selectFullerPostIds(transaction);
  const counts = await countPlannedChanges(
    transaction,
    replacedLabels,
    createPostSet(fullerPostIds),
  );
  const shouldRebuildIndexes =
    counts.addedCount > counts.changedCount + counts.keptCount;
  return {
    mode,
    counts,
    fullerPostIds,
    labels,
    replacedLabels,
    shouldRebuildIndexes,
  };
};

/** Plans the restore of the attached snapshot and runs `work`, all in one transaction. */
export const runWithRestorePlan = <Result>(
  vault: Vault,
  manifest: SnapshotManifest,
  mode: PlanMode,
  work: (transaction: SqlExecutor, plan: RestorePlan) => Promise<Result>,
): Promise<Result> =>
  vault.database.runTransaction(async transaction => {
    await createPlanTables(transaction);
    const plan = await createPlan(vault, transaction, manifest, mode);
    const result = await work(transaction, plan);
    await dropPlanTables(transaction);
    return result;
  });

const mergeFullerContent = async (
  transaction: SqlExecutor,
  postIds: readonly string[],
): Promise<void> => {
  for (const batch of splitIntoBatches(postIds, CONTENT_BATCH_SIZE)) {
    await storeContentRecords(
      transaction,
      await selectStoredContents(
        transaction,
        createPostSet(batch),
        SNAPSHOT_SCHEMA,
      ),
    );
  }
};

/** Writes the rows. The caller then derives the posts' states. */
export const applyRestorePlan = async (
  vault: Vault,
  transaction: SqlExecutor,
  {
    mode,
    fullerPostIds,
    labels,
    replacedLabels,
    shouldRebuildIndexes,
  }: RestorePlan,
): Promise<void> => {
  await deletePlannedPosts(transaction, getCurrentTimestamp(vault));
  await runWithoutIndexes(
    transaction,
    shouldRebuildIndexes ? MEDIA_INDEX_NAMES : [],
    () => insertPlannedPosts(transaction),
  );
  await updatePlannedEdits(transaction, {
    shouldReplaceSavedAt: mode === 'overwrite',
  });
  await mergeFullerContent(transaction, fullerPostIds);
  for (const {schema, changes} of labels) {
    await applyLabelChanges(transaction, schema, changes);
    if (replacedLabels.includes(schema)) {
      await deleteStaleLinks(transaction, schema);
    }
    await insertPlannedLinks(transaction, schema);
  }
};
