import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientViewProps} from '../../../types/views';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

export const GradientView = ({
  colors,
  style,
  children,
}: GradientViewProps): ReactElement => (
  <LinearGradient
    colors={colors.slice()}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    style={style}>
    {children}
  </LinearGradient>
);
