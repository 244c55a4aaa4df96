import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {LANDSCAPES} from '../../styles/landscapes';
import {RADII} from '../../styles/metrics';
import {Landscape} from './Landscape';

const FRAME_WIDTH = 4;

export const EmptyVaultIllustration = (): ReactElement => {
  const styles = useStyles();
  const pictures = [
    {name: 'forest', sunX: 22, sunY: 30, style: styles.left},
    {name: 'lavender', sunX: 76, sunY: 26, style: styles.right},
    {name: 'sunset', sunX: 54, sunY: 50, style: styles.center},
  ] as const;
  return (
    <View aria-hidden style={styles.container}>
      {pictures.map(({name, style, ...sunPosition}) => (
        <View key={name} style={[styles.frame, style]}>
          <View style={styles.picture}>
            <Landscape colors={LANDSCAPES[name]} {...sunPosition} />
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {width: 250, height: 156},
  frame: {
    position: 'absolute',
    width: 104,
    height: 130,
    padding: FRAME_WIDTH,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card - FRAME_WIDTH,
  },
  left: {left: 10, top: 14, transform: [{rotate: '-11deg'}]},
  right: {right: 10, top: 14, transform: [{rotate: '11deg'}]},
  center: {left: 73, top: 0},
}));
