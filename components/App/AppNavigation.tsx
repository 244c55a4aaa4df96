import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTheme} from '../../lib/Stores/useTheme';
import {OverlayHost} from '../Modals/OverlayHost';
import {RootNavigator} from './RootNavigator';

export const AppNavigation = (): ReactElement => {
  const {colors, isDark} = useTheme();
  const theme = useMemo(
    (): NavigationTheme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
};
