import {savePost} from '../../lib/Services/Posts/savePost';
import {loadSettings, updateSettings} from '../../lib/Services/settings';
import type {Vault} from '../../lib/Services/Vault/vault';
import {startVaultSession} from '../../lib/Services/Vault/vaultSession';
import type {ServiceDependencies} from '../../types/dependencies';
import type {Settings} from '../../types/settings';
import {seedSyntheticVault} from '../syntheticVault/seedSyntheticVault';
import {fillSampleVault} from './sampleVault';

/** Fills the vault through the app's services. Each call waits for its fetches and downloads. */
export interface VaultSetup {
  savePosts(urls: readonly string[], shouldArchive: boolean): Promise<void>;
  loadSampleVault(): Promise<void>;
  loadSyntheticPosts(postCount: number, seed?: number): Promise<void>;
  changeSettings(changes: Partial<Settings>): Promise<void>;
}

export const createVaultSetup = (
  dependencies: ServiceDependencies,
): VaultSetup => {
  const runSession = async (work: (vault: Vault) => Promise<unknown>) => {
    const session = await startVaultSession(
      dependencies,
      await loadSettings(dependencies),
    );
    try {
      await work(session.vault);
      await session.waitUntilIdle();
    } finally {
      await session.close();
    }
  };

  return {
    savePosts: (urls, shouldArchive) =>
      runSession(async vault => {
        for (const url of urls) {
          await savePost(vault, url, {shouldArchive});
        }
      }),
    changeSettings: changes =>
      runSession(vault => updateSettings(vault, changes)),
    loadSyntheticPosts: (postCount, seed = 1) =>
      runSession(vault => seedSyntheticVault(vault, {postCount, seed})),
    loadSampleVault: () => runSession(fillSampleVault),
  };
};
