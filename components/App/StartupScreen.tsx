import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Stores/useTheme';
import {SPACING} from '../../styles/metrics';
import {AppText} from '../Common/AppText';
import {StandaloneScreen} from './StandaloneScreen';

/** An ordinary launch ends sooner and shows the background only. A migration can take longer. */
const INDICATOR_DELAY_MS = 500;

export const StartupScreen = (): ReactElement => {
  const {colors} = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <StandaloneScreen>
      {isSlow && (
        <View style={styles.indicator}>
          <ActivityIndicator
            aria-label="Opening your vault"
            size="large"
            color={colors.accent}
          />
          <AppText tone="muted">Opening your vault…</AppText>
        </View>
      )}
    </StandaloneScreen>
  );
};

const styles = StyleSheet.create({
  indicator: {alignItems: 'center', gap: SPACING.lg},
});
