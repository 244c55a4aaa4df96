import {differenceInDays} from 'date-fns/differenceInDays';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import type {SnapshotManifest, StoredSnapshot} from '../../../types/snapshot';
import {getLocalDay} from '../../Helpers/localDays';
import type {Vault} from '../Vault/vault';
import {getSnapshotChanges} from './backupContext';
import {
  compareLatestFirst,
  listLocalSnapshots,
  removeLocalSnapshot,
  removeUnfinishedSnapshots,
} from './localSnapshots';

const RETAINED_DAY_COUNT = 7;
const RETAINED_WEEK_COUNT = 4;
const OTHER_KIND_DAYS = 30;

/** It counts days, because each restore and import adds a daily snapshot. */
const selectSnapshotsOfLatestDays = (
  latestFirst: readonly SnapshotManifest[],
): SnapshotManifest[] => {
  const days = latestFirst.map(({createdAt}) => getLocalDay(createdAt));
  const latestDays = [...new Set(days)].slice(0, RETAINED_DAY_COUNT);
  return latestFirst.filter((_, index) => latestDays.includes(days[index]));
};

const selectLatestOfEachWeek = (
  latestFirst: readonly SnapshotManifest[],
): SnapshotManifest[] => {
  const weeks = latestFirst.map(({createdAt}) =>
    startOfISOWeek(new Date(createdAt)).getTime(),
  );
  return latestFirst.filter(
    (_, index) => weeks.indexOf(weeks[index]) === index,
  );
};

/** A snapshot that is incomplete or of a newer version neither expires nor makes another expire. */
export const selectExpiredSnapshots = (
  {clock, migrations}: Vault,
  snapshots: readonly StoredSnapshot[],
): SnapshotManifest[] => {
  const manifests = snapshots
    .filter(snapshot => snapshot.isComplete)
    .map(snapshot => snapshot.manifest)
    .filter(manifest => manifest.schemaVersion <= migrations.length)
    .sort(compareLatestFirst);
  const dailies = manifests.filter(manifest => manifest.kind === 'daily');
  const recentDailies = selectSnapshotsOfLatestDays(dailies);
  const olderDailies = dailies.filter(daily => !recentDailies.includes(daily));
  const retained = new Set([
    ...recentDailies,
    ...selectLatestOfEachWeek(olderDailies).slice(0, RETAINED_WEEK_COUNT),
    ...manifests.filter(
      ({kind, createdAt}) =>
        kind === 'manual' ||
        (kind !== 'daily' &&
          differenceInDays(clock.now(), new Date(createdAt)) < OTHER_KIND_DAYS),
    ),
    manifests.find(manifest => manifest.postCount > 0),
  ]);
  return manifests.filter(manifest => !retained.has(manifest));
};

/** Call it in a backup operation that has succeeded. It never rejects, so that the operation still succeeds. */
export const pruneLocalSnapshots = async (vault: Vault): Promise<void> => {
  try {
    await removeUnfinishedSnapshots(vault);
    const snapshots = await listLocalSnapshots(vault);
    for (const {id} of selectExpiredSnapshots(vault, snapshots)) {
      await removeLocalSnapshot(vault, id);
    }
  } catch (error) {
    vault.logError(error);
  }
  getSnapshotChanges(vault).emit('local');
};
