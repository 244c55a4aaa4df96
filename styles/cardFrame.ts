import type {ViewStyle} from 'react-native';
import {RADII} from './metrics';
import type {ThemeColors} from './theme';

export const getCardFrame = (colors: ThemeColors): ViewStyle => ({
  overflow: 'hidden',
  borderRadius: RADII.card,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.surface,
});
