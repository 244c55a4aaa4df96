import {Mutex} from 'async-mutex';
import type {ExternalDirectory} from '../../../types/files';
import type {Collection} from '../../../types/post';
import type {SnapshotManifest} from '../../../types/snapshot';
import {runWithSmallCache} from '../../Database/database';
import {
  createExportedFileTable,
  dropExportedFileTable,
  selectExportedMediaTotals,
  type ExportedMediaTotals,
} from '../../Database/vaultExport';
import {UserError} from '../../Helpers/userError';
import {writeExportSnapshot} from '../Backups/exportSnapshot';
import {copySnapshotToExternal} from '../Backups/externalSnapshots';
import {scaleProgress} from '../Backups/progress';
import {getCollection} from '../Organizing/collections';
import {countPosts} from '../Search/searchPosts';
import {memoizePerVault, type Vault} from '../Vault/vault';
import {runWithTemporaryPath} from '../Vault/vaultFiles';
import {chooseExportDirectory} from './chooseDirectory';
import {getDirectoryName, type ExportDirectory} from './exportDirectory';
import {exportFiles, type ExportedFiles} from './exportFiles';
import {buildScopeQuery, writePages} from './Pages/writePages';
import {
  completeRevision,
  getSnapshotPath,
  readLatestRevision,
  removeOtherRevisions,
} from './revisions';
import {createStepListener, type TransferControl} from './transferProgress';

export interface VaultExportSummary extends ExportedMediaTotals {
  postCount: number;
}

export interface VaultExportResult extends Omit<
  ExportedFiles,
  'groupPaths' | 'stalePaths'
> {
  directoryName: string;
  postCount: number;
}

/** A cancelled export still finishes its current file, and two exports must not share the temporary table. */
const getMutex = memoizePerVault(() => new Mutex());

/** `collectionId` is null for the whole vault. */
export const getVaultExportSummary = async (
  vault: Vault,
  collectionId: string | null,
): Promise<VaultExportSummary> => ({
  postCount: await countPosts(vault, buildScopeQuery(collectionId)),
  ...(await selectExportedMediaTotals(vault.database, collectionId)),
});

const requireScope = async (
  vault: Vault,
  collectionId: string | null,
): Promise<Collection | null> => {
  if ((await countPosts(vault, buildScopeQuery(collectionId))) === 0) {
    throw new UserError('There are no posts to export. Add some first.');
  }
  return collectionId === null ? null : getCollection(vault, collectionId);
};

const exportSnapshot = (
  vault: Vault,
  directory: ExportDirectory,
  collectionId: string | null,
  control: TransferControl,
): Promise<SnapshotManifest> =>
  runWithTemporaryPath(vault, async localDirectory => {
    const onProgress = createStepListener(control, 'snapshot', [0, 0.1]);
    const manifest = await writeExportSnapshot(vault, localDirectory, {
      collectionId,
      onProgress: scaleProgress(onProgress, 0, 0.5),
    });
    await copySnapshotToExternal(manifest, {
      externalDirectory: directory.pickedDirectory,
      relativePath: getSnapshotPath(directory, manifest.id),
      localDirectory,
      onProgress: scaleProgress(onProgress, 0.5, 1),
    });
    return manifest;
  });

const writeRevision = async (
  vault: Vault,
  directory: ExportDirectory,
  collection: Collection | null,
  control: TransferControl,
): Promise<VaultExportResult> => {
  const collectionId = collection?.id ?? null;
  const previousRevision = await readLatestRevision(vault, directory);
  const {id, createdAt, postCount} = await exportSnapshot(
    vault,
    directory,
    collectionId,
    control,
  );
  const {groupPaths, stalePaths, ...counts} = await exportFiles(
    vault,
    {directory, collectionId, revisionId: id, previousRevision},
    createStepListener(control, 'files', [0.1, 0.85]),
  );
  await writePages(
    vault,
    directory,
    collection,
    createStepListener(control, 'pages', [0.85, 1]),
  );
  await completeRevision(vault, directory, {
    id,
    sequenceNumber: (previousRevision?.sequenceNumber ?? 0) + 1,
    createdAt,
    postCount,
    mediaFileCount: counts.mediaFileCount,
    mediaBytes: counts.mediaBytes,
    groupPaths,
  });
  await removeOtherRevisions(directory, id);
  for (const path of stalePaths) {
    await directory.pickedDirectory.remove(path);
  }
  return {...counts, postCount, directoryName: getDirectoryName(directory)};
};

/** Writes the vault, or one collection, to a subdirectory of `pickedDirectory`. See docs/vault-export.md. */
export const exportVault = (
  vault: Vault,
  pickedDirectory: ExternalDirectory,
  {
    collectionId = null,
    ...control
  }: TransferControl & {collectionId?: string | null} = {},
): Promise<VaultExportResult> =>
  getMutex(vault).runExclusive(async () => {
    const collection = await requireScope(vault, collectionId);
    const directory = await chooseExportDirectory(
      vault,
      pickedDirectory,
      collection,
    );
    await createExportedFileTable(vault.database);
    try {
      return await runWithSmallCache(vault.database, () =>
        writeRevision(vault, directory, collection, control),
      );
    } finally {
      await dropExportedFileTable(vault.database).catch(vault.logError);
    }
  });
