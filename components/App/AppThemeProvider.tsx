import type {ReactElement, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useStore} from 'zustand';
import type {Vault} from '../../lib/Services/Vault/vault';
import {ThemeContext} from '../../lib/Stores/useTheme';
import {getTheme} from '../../styles/theme';

interface AppThemeProviderProps {
  settings: Vault['settings'];
  children: ReactNode;
}

export const AppThemeProvider = ({
  settings,
  children,
}: AppThemeProviderProps): ReactElement => {
  const paletteId = useStore(settings, state => state.paletteId);
  const appearance = useStore(settings, state => state.appearance);
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={getTheme(paletteId, isDark)}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};
