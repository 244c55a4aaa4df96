import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ViewStyle} from 'react-native';
import type {GradientViewProps} from '../../../types/views';

export const GradientView = ({
  colors,
  style,
  children,
}: GradientViewProps): ReactElement => {
  // react-native-web passes CSS properties through.
  const gradientStyle = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[gradientStyle, style]}>{children}</View>;
};
