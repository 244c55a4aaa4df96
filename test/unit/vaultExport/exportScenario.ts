import fs from 'node:fs';
import path from 'node:path';
import {createLocalDirectory} from '../../../dev/standIns/fileStandIns';
import {exportVault} from '../../../lib/Services/VaultExport/exportVault';
import {findExports} from '../../../lib/Services/VaultExport/findExports';
import {importExport} from '../../../lib/Services/VaultExport/importExport';
import {
  createTemporaryDirectory,
  createTestVault,
  type TestVault,
} from '../../support/testVault';

/** Sorted paths of the files under `directory`, relative to it. */
export const listFiles = (directory: string) =>
  fs
    .readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(name => fs.statSync(`${directory}/${name}`).isFile())
    .sort();

/** The sorted names of the media files in the export at `exportRoot`. */
export const listExportedMedia = (exportRoot: string) =>
  listFiles(`${exportRoot}/media`)
    .map(name => path.basename(name))
    .sort();

export const getFirstMediaPath = (exportRoot: string) =>
  `${exportRoot}/media/${listFiles(`${exportRoot}/media`)[0]}`;

export const exportTo = (vault: TestVault, root: string, options = {}) =>
  exportVault(vault, createLocalDirectory(vault.fileSystem, root), options);

export const findExportsIn = (vault: TestVault, root: string) =>
  findExports(vault, createLocalDirectory(vault.fileSystem, root));

export const importFrom = async (vault: TestVault, root: string, control?) =>
  importExport(vault, (await findExportsIn(vault, root))[0], control);

/** A vault with `postIds`, exported once to the picked directory `root`. */
export const createExportedVault = async (postIds: readonly string[]) => {
  const vault = await createTestVault({postIds});
  const root = createTemporaryDirectory();
  await exportTo(vault, root);
  return {vault, root, exportRoot: `${root}/Nuthatch vault`};
};

/** A control that cancels at the first report of `cancelledStep`. */
export const createCancellingControl = (cancelledStep: string) => {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({step}) => step === cancelledStep && controller.abort(),
  };
};
