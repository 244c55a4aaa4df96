import {Mutex} from 'async-mutex';
import {useCallback, useEffect, useState} from 'react';
import type {ServiceDependencies} from '../../types/dependencies';
import type {Vault} from '../Services/Vault/vault';
import {startVaultSession} from '../Services/Vault/vaultSession';

type VaultSessionState =
  | {status: 'opening'}
  | {status: 'open'; vault: Vault}
  | {status: 'failed'; error: unknown};

/** Android can remount the app in the same runtime. The next session waits until the last has closed. */
const sessionMutex = new Mutex();

/** Keeps the vault open while the component is mounted. `retry` opens it again after a failure. */
export const useVaultSession = (
  dependencies: ServiceDependencies,
  settings: Vault['settings'],
): {session: VaultSessionState; retry(): void} => {
  const [session, setSession] = useState<VaultSessionState>({
    status: 'opening',
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let endSession = (): void => undefined;
    const sessionEnd = new Promise<void>(resolve => {
      endSession = resolve;
    });
    sessionMutex
      .runExclusive(async () => {
        const {vault, close} = await startVaultSession(dependencies, settings);
        setSession({status: 'open', vault});
        await sessionEnd;
        await close();
      })
      .catch(error => {
        dependencies.logError(error);
        setSession({status: 'failed', error});
      });
    return endSession;
  }, [dependencies, settings, attemptCount]);

  const retry = useCallback(() => {
    setSession({status: 'opening'});
    setAttemptCount(count => count + 1);
  }, []);

  return {session, retry};
};
