import {v4 as createUuid, validate as isUuid} from 'uuid';
import type {FileSystem} from '../../../types/files';
import {writeTextAtomically, type VaultFiles} from '../Vault/vaultFiles';

const getIdPath = async (fileSystem: FileSystem): Promise<string> =>
  `${await fileSystem.getNoBackupDirectory()}/installation-id`;

/** Call it before a database is created: its row ids have no relation to those of earlier snapshots. */
export const renewInstallationId = async (
  files: VaultFiles,
): Promise<string> => {
  const installationId = createUuid();
  await writeTextAtomically(
    files,
    await getIdPath(files.fileSystem),
    installationId,
  );
  return installationId;
};

/** The file is absent on a phone that was restored from a device backup, which then gets its own id. */
export const loadInstallationId = async (
  files: VaultFiles,
): Promise<string> => {
  const {fileSystem} = files;
  const path = await getIdPath(fileSystem);
  const text = (await fileSystem.getFileSize(path))
    ? await fileSystem.readText(path)
    : '';
  return isUuid(text) ? text : renewInstallationId(files);
};
