import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Stores/useTheme';
import {TINTS, type Tint} from '../../styles/tones';
import {Icon, type IconDefinition} from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tint?: Tint;
  size?: number;
}

export const IconTile = ({
  icon,
  tint = 'info',
  size = 32,
}: IconTileProps): ReactElement => {
  const {colors} = useTheme();
  const {background, tone} = TINTS[tint];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
