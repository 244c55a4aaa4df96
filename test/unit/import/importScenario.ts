import {importPosts} from '../../../lib/Services/Import/importPosts';
import {
  createCompleteDraft,
  parseImportText,
} from '../../../lib/Services/Import/parseImport';
import {ScriptedPostSource} from '../../support/scriptedPostSource';
import {createTestDependencies, launchTestVault} from '../../support/testVault';

export const DEFAULT_OPTIONS = {
  shouldArchive: true,
  isWifiOnly: true,
  tagName: null,
  collectionName: null,
};

/** A vault whose `postSource` records its requests. It starts offline unless `networkType` is given. */
export const createScriptedVault = async (networkType = 'none') => {
  const dependencies = await createTestDependencies();
  dependencies.networkMonitor.setNetworkType(networkType);
  return launchTestVault({
    ...dependencies,
    postSource: new ScriptedPostSource(),
  });
};

export const parseLinks = async (statusIds: readonly string[]) =>
  (
    await parseImportText(
      statusIds.map(id => `x.com/a/status/${id}`).join('\n'),
    )
  ).posts;

export const runImport = async (vault, posts, options = {}) => {
  await importPosts(vault, posts, {...DEFAULT_OPTIONS, ...options});
  await vault.waitUntilIdle();
};

export const importLinks = async (
  vault,
  statusIds: readonly string[],
  options = {},
) => runImport(vault, await parseLinks(statusIds), options);

export const importText = async (vault, text: string, options = {}) =>
  runImport(vault, (await parseImportText(text)).posts, options);

export const importComplete = (vault, contents, options = {}) =>
  runImport(vault, createCompleteDraft(contents, 'X bookmarks').posts, options);
