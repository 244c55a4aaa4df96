import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII} from '../../styles/metrics';
import {AppText} from './AppText';

interface AvatarProps {
  /** A local file. Without one, or when it does not load, the initial of `name` shows. */
  uri: string | null;
  name: string;
  size?: number;
}

export const Avatar = ({uri, name, size = 20}: AvatarProps): ReactElement => {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <AppText
        weight="bold"
        tone="onAccentSoft"
        allowFontScaling={false}
        style={{fontSize: size / 2, lineHeight: size}}>
        {initial.toUpperCase()}
      </AppText>
      {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: colors.accentSoft,
  },
}));
