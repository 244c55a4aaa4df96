import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../lib/Stores/useTheme';

interface StandaloneScreenProps {
  children: ReactNode;
}

/** The frame of the screens that show when there is no navigator. */
export const StandaloneScreen = ({
  children,
}: StandaloneScreenProps): ReactElement => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center'},
}));
