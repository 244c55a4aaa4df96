import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {
  resolveAppLinks,
  type PendingLinkStore,
} from '../../lib/Services/appLinks';
import {useTheme} from '../../lib/Stores/useTheme';
import {useVault} from '../../lib/Stores/vaultContext';
import type {RootStackParamList} from '../../types/navigation';
import {OverlayHost} from '../Modals/OverlayHost';
import {openLinkTarget} from './linking';
import {RootNavigator} from './RootNavigator';

interface AppNavigationProps {
  pendingLink: PendingLinkStore;
}

export const AppNavigation = ({
  pendingLink,
}: AppNavigationProps): ReactElement => {
  const vault = useVault();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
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

  useEffect(() => {
    if (isReady) {
      return resolveAppLinks(vault, pendingLink, target =>
        openLinkTarget(navigation, target),
      );
    }
  }, [isReady, navigation, pendingLink, vault]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{enabled: false}}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
};
