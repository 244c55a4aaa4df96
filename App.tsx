import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppThemeProvider} from './components/App/AppThemeProvider';
import {VaultLoader} from './components/App/VaultLoader';
import {loadSettings} from './lib/Services/settings';
import type {Vault} from './lib/Services/Vault/vault';
import {NativeViewsContext} from './lib/Stores/vaultContext';
import type {AppDependencies} from './types/dependencies';

interface AppProps {
  dependencies: AppDependencies;
}

export const App = ({dependencies}: AppProps): ReactElement | null => {
  const [settings, setSettings] = useState<Vault['settings'] | null>(null);

  useEffect(() => {
    loadSettings(dependencies).then(setSettings);
  }, [dependencies]);

  // Nothing is drawn before the settings, so the first frame has the stored palette.
  if (!settings) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <NativeViewsContext value={dependencies.views}>
          <AppThemeProvider settings={settings}>
            <VaultLoader dependencies={dependencies} settings={settings} />
          </AppThemeProvider>
        </NativeViewsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});
