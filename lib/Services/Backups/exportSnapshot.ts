import {v4 as createUuid} from 'uuid';
import type {SnapshotManifest} from '../../../types/snapshot';
import type {Vault} from '../Vault/vault';
import type {ProgressOptions} from './progress';
import {writeSnapshot} from './writeSnapshot';

/**
 * Writes the snapshot of a vault export to a new local `directory`. With `collectionId` it holds that
 * collection, its posts and their tags, and nothing else.
 */
export const writeExportSnapshot = (
  vault: Vault,
  directory: string,
  {
    collectionId = null,
    onProgress,
  }: ProgressOptions & {collectionId?: string | null} = {},
): Promise<SnapshotManifest> =>
  writeSnapshot(
    vault,
    directory,
    {
      id: createUuid(),
      kind: 'manual',
      scope: 'export',
      collectionId,
      sequenceNumber: 0,
    },
    {onProgress},
  );
