import {useEffect, useState, type ReactElement} from 'react';
import {
  createPendingLinkStore,
  receiveAppLinks,
} from '../../lib/Services/appLinks';
import type {Vault} from '../../lib/Services/Vault/vault';
import {useVaultSession} from '../../lib/Stores/useVaultSession';
import {VaultContext} from '../../lib/Stores/vaultContext';
import type {ServiceDependencies} from '../../types/dependencies';
import {ErrorBoundary} from '../Common/ErrorBoundary';
import {AppNavigation} from './AppNavigation';
import {CrashScreen} from './CrashScreen';
import {HiddenWebViewHost} from './HiddenWebViewHost';
import {StartupFailureScreen} from './StartupFailureScreen';
import {StartupScreen} from './StartupScreen';

interface VaultLoaderProps {
  dependencies: ServiceDependencies;
  settings: Vault['settings'];
}

const renderCrashScreen = (reset: () => void): ReactElement => (
  <CrashScreen onRestart={reset} />
);

export const VaultLoader = ({
  dependencies,
  settings,
}: VaultLoaderProps): ReactElement => {
  const {session, retry} = useVaultSession(dependencies, settings);
  const [pendingLink] = useState(createPendingLinkStore);
  useEffect(
    () => receiveAppLinks(dependencies, pendingLink),
    [dependencies, pendingLink],
  );

  switch (session.status) {
    case 'opening':
      return <StartupScreen />;
    case 'failed':
      return <StartupFailureScreen error={session.error} onRetry={retry} />;
    case 'open':
      return (
        <VaultContext value={session.vault}>
          <ErrorBoundary
            fallback={renderCrashScreen}
            onError={dependencies.logError}>
            <HiddenWebViewHost />
            <AppNavigation pendingLink={pendingLink} />
          </ErrorBoundary>
        </VaultContext>
      );
  }
};
