export const SNAPSHOT_KINDS = [
  'manual',
  'daily',
  'beforeMigration',
  'beforeRestore',
  'beforeImport',
  'beforeRebuild',
] as const;

export type SnapshotKind = (typeof SNAPSHOT_KINDS)[number];

export interface SnapshotPart {
  /** File name in the snapshot's directory. */
  name: string;
  rowCount: number;
  bytes: number;
  sha256: string;
}

export interface SnapshotTable {
  name: string;
  /** A part is a JSON array of rows, and a row is an array of values in this order. */
  columns: string[];
  parts: SnapshotPart[];
}

export interface SnapshotManifest {
  id: string;
  createdAt: string;
  schemaVersion: number;
  postCount: number;
  kind: SnapshotKind;
  scope: 'vault' | 'export';
  /** Set when an export holds one collection only. */
  collectionId: string | null;
  installationId: string;
  /** Orders the snapshots of one installation whatever the clock says. */
  sequenceNumber: number;
  /** The highest `posts.rowId` when the snapshot was taken. */
  maxRowId: number;
  tables: SnapshotTable[];
}

/** A snapshot in the local or the cloud directory. */
export interface StoredSnapshot {
  manifest: SnapshotManifest;
  /** False while a part is absent, or, in the local directory, has another size. */
  isComplete: boolean;
}

/** An entry of the Backups list. */
export interface SnapshotSummary extends Pick<
  SnapshotManifest,
  'id' | 'createdAt' | 'kind' | 'postCount'
> {
  bytes: number;
  isLocal: boolean;
  isInCloud: boolean;
  /** False for a snapshot of another phone or of an earlier installation. */
  isFromThisInstallation: boolean;
  /** Restore is offered only when this is null. */
  problem: 'damaged' | 'stillSyncing' | 'newerVersion' | null;
}

export interface CloudListing {
  snapshots: StoredSnapshot[];
  /** The snapshots whose manifest could not be downloaded or read. */
  unavailableCount: number;
}

export type ProgressListener = (fraction: number) => void;

/** Snapshots in the user's own cloud storage. Each method rejects with a `UserError`. */
export interface CloudStore {
  list(): Promise<CloudListing>;
  /** Uploads the snapshot in `localDirectory`, replacing a partial upload of it. */
  put(localDirectory: string, manifest: SnapshotManifest): Promise<void>;
  /** Downloads a snapshot to `localDirectory`, replacing its content. */
  get(
    snapshotId: string,
    localDirectory: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
  remove(snapshotId: string): Promise<void>;
}

export type CloudSyncStatus =
  | {state: 'off' | 'syncing' | 'upToDate'}
  /** `message` is written for the user. */
  | {state: 'error'; message: string};

export type RestoreMode = 'merge' | 'overwrite';

/** Numbers of posts. The last three add up to the posts that the vault held before. */
export interface RestoreCounts {
  addedCount: number;
  changedCount: number;
  removedCount: number;
  keptCount: number;
}

export type RestorePreview = Record<RestoreMode, RestoreCounts>;

export interface RestoreResult extends RestoreCounts {
  /** The vault's media files whose status is `missing` after the restore. */
  missingCount: number;
}

export interface RepairSummary {
  /** Posts. */
  restoredCount: number;
  /** Media files, as is `missingCount`. */
  reconnectedCount: number;
  missingCount: number;
}
