import {v5 as createNameBasedUuid, NIL as NIL_UUID} from 'uuid';
import {z} from 'zod';
import type {FileSystem} from '../../../types/files';
import {
  SNAPSHOT_KINDS,
  type SnapshotManifest,
  type SnapshotPart,
} from '../../../types/snapshot';
import {writeTextAtomically, type VaultFiles} from '../Vault/vaultFiles';
import {readJsonFile} from './jsonFiles';
import {SnapshotRefusal} from './snapshotErrors';

export const MANIFEST_NAME = 'manifest.json';

/** The limit for each file of a snapshot. */
export const MAX_FILE_BYTES = 16 * 1024 * 1024;

const FORMAT = 'nuthatch-snapshot';
const FORMAT_VERSION = 1;

const countSchema = z.int().nonnegative();

const manifestSchema: z.ZodType<SnapshotManifest> = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime({precision: 3}),
  schemaVersion: z.int().positive(),
  postCount: countSchema,
  kind: z.enum(SNAPSHOT_KINDS),
  scope: z.enum(['vault', 'export']),
  collectionId: z.string().nullable(),
  installationId: z.uuid(),
  sequenceNumber: countSchema,
  maxRowId: countSchema,
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      parts: z.array(
        z.object({
          name: z.string().regex(/^part-[0-9]{5}\.json$/),
          rowCount: countSchema,
          bytes: countSchema,
          sha256: z.string(),
        }),
      ),
    }),
  ),
});

const fileSchema = z.object({
  format: z.literal(FORMAT),
  formatVersion: z.int(),
  checksum: z.unknown().optional(),
  snapshot: z.unknown().optional(),
});

/** Detects damage to the manifest itself: a changed `createdAt` would change what Overwrite removes. */
const computeChecksum = (snapshot: unknown): string =>
  createNameBasedUuid(JSON.stringify(snapshot ?? null), NIL_UUID);

export const buildPartName = (partIndex: number): string =>
  `part-${String(partIndex + 1).padStart(5, '0')}.json`;

export const listParts = (
  manifest: Pick<SnapshotManifest, 'tables'>,
): SnapshotPart[] => manifest.tables.flatMap(table => table.parts);

export const getSnapshotBytes = (manifest: SnapshotManifest): number =>
  listParts(manifest).reduce((bytes, part) => bytes + part.bytes, 0);

export const writeManifest = (
  files: VaultFiles,
  directory: string,
  snapshot: SnapshotManifest,
): Promise<void> =>
  writeTextAtomically(
    files,
    `${directory}/${MANIFEST_NAME}`,
    JSON.stringify({
      format: FORMAT,
      formatVersion: FORMAT_VERSION,
      checksum: computeChecksum(snapshot),
      snapshot,
    }),
  );

/** Refuses a file that is absent or over the limit, before anything reads it. */
export const checkFileSize = (bytes: number | null): number => {
  if (bytes === null) {
    throw new SnapshotRefusal('incomplete');
  }
  if (bytes > MAX_FILE_BYTES) {
    throw new SnapshotRefusal('oversized');
  }
  return bytes;
};

/** Rejects with a `SnapshotRefusal` unless `directory` has a valid manifest. */
export const readManifest = async (
  fileSystem: FileSystem,
  directory: string,
): Promise<SnapshotManifest> => {
  const path = `${directory}/${MANIFEST_NAME}`;
  checkFileSize(await fileSystem.getFileSize(path));
  const json = await readJsonFile(fileSystem, path);
  const file = fileSchema.safeParse(json).data;
  if (!file) {
    throw new SnapshotRefusal(json === null ? 'incomplete' : 'foreign');
  }
  if (file.formatVersion > FORMAT_VERSION) {
    throw new SnapshotRefusal('newer');
  }
  const {data: manifest, error} = manifestSchema.safeParse(file.snapshot);
  if (!manifest || file.checksum !== computeChecksum(file.snapshot)) {
    throw new SnapshotRefusal('altered', {cause: error});
  }
  return manifest;
};

/** Rejects with a `SnapshotRefusal` unless every part has the size and checksum of the manifest. */
export const verifyParts = async (
  fileSystem: FileSystem,
  directory: string,
  manifest: SnapshotManifest,
): Promise<void> => {
  for (const part of listParts(manifest)) {
    const path = `${directory}/${part.name}`;
    if (checkFileSize(await fileSystem.getFileSize(path)) < part.bytes) {
      throw new SnapshotRefusal('incomplete');
    }
    if ((await fileSystem.hashFile(path)) !== part.sha256) {
      throw new SnapshotRefusal('altered');
    }
  }
};
