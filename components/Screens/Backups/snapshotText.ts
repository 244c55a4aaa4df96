import {formatBytes, formatCount} from '../../../lib/Helpers/formatting';
import type {CloudDrive} from '../../../types/files';
import type {
  RestoreCounts,
  RestoreMode,
  SnapshotKind,
  SnapshotSummary,
} from '../../../types/snapshot';

type SnapshotProblem = NonNullable<SnapshotSummary['problem']>;

export const CLOUD_NAMES: Record<CloudDrive['kind'], string> = {
  icloud: 'iCloud Drive',
  directory: 'Your sync folder',
};

export const MODE_LABELS: Record<RestoreMode, string> = {
  merge: 'Merge',
  overwrite: 'Overwrite',
};

export const PROBLEM_TEXTS: Record<
  SnapshotProblem,
  {label: string; title: string; explanation: string}
> = {
  damaged: {
    label: "Damaged, can't be restored",
    title: 'This snapshot is damaged',
    explanation:
      "Part of it is missing or cut short, so it can't be restored. Your vault isn't affected. Choose another snapshot, or create a new one.",
  },
  stillSyncing: {
    label: 'Still syncing',
    title: 'This snapshot is still syncing',
    explanation:
      'Not all of it has reached this phone yet. Keep the phone that made it online with Nuthatch open, then check again.',
  },
  newerVersion: {
    label: 'Needs a newer Nuthatch',
    title: 'This snapshot needs a newer app',
    explanation:
      'It was made by a newer version of Nuthatch. Update the app to restore it.',
  },
};

const KIND_LABELS: Record<SnapshotKind, string> = {
  manual: 'Manual',
  daily: 'Daily',
  beforeMigration: 'Before an update',
  beforeRestore: 'Before a restore',
  beforeImport: 'Before an import',
  beforeRebuild: 'Before a recovery',
};

/** `1,284 posts · 1.1 MB · Daily` */
export const describeContent = (snapshot: SnapshotSummary): string =>
  [
    formatCount(snapshot.postCount, 'post'),
    formatBytes(snapshot.bytes),
    KIND_LABELS[snapshot.kind],
  ].join(' · ');

export const describeLocation = (snapshot: SnapshotSummary): string => {
  if (snapshot.isLocal) {
    return snapshot.isInCloud
      ? 'On this phone and in the cloud'
      : 'On this phone';
  }
  return snapshot.isFromThisInstallation
    ? 'In the cloud'
    : 'In the cloud, from another phone or install';
};

export const describeRestore = (
  mode: RestoreMode,
  {addedCount, changedCount, removedCount, keptCount}: RestoreCounts,
): string => {
  const sentences = [
    addedCount > 0 && `Adds ${formatCount(addedCount, 'missing post')}.`,
    changedCount > 0 &&
      (mode === 'merge'
        ? `Updates ${formatCount(changedCount, 'post')} with newer edits.`
        : `Resets ${formatCount(changedCount, 'post')} to the snapshot.`),
    removedCount > 0 &&
      `Removes ${formatCount(removedCount, 'older post')} that it doesn't hold.`,
  ].filter(Boolean);
  return [
    ...(sentences.length > 0 ? sentences : ['Changes no posts.']),
    ...(keptCount > 0 ? [`Keeps ${formatCount(keptCount, 'post')}.`] : []),
  ].join(' ');
};
