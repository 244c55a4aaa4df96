import {useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type {LandscapeColors} from '../../styles/landscapes';

const RIDGE_PATHS = [
  'M0 62 11 53 19 57 32 44 43 56 52 60 63 54 72 58 86 46 100 57V120H0Z',
  'M0 70 14 64 26 71 41 62 55 72 68 67 82 73 100 64V120H0Z',
  'M0 82C18 74 32 80 48 85S82 84 100 77V120H0Z',
  'M0 99 4 88 8 98 13 82 18 99 22 91 26 101C42 104 56 104 70 101L74 92 78 100 83 85 88 99 93 89 100 100V120H0Z',
];

interface LandscapeProps {
  colors: LandscapeColors;
  /** From 0 at the left edge to 100 at the right edge. */
  sunX: number;
  sunY: number;
}

/** A drawn picture that fills its parent. */
export const Landscape = ({
  colors,
  sunX,
  sunY,
}: LandscapeProps): ReactElement => {
  const skyId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 120"
      preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.sky[0]} />
          <Stop offset="0.5" stopColor={colors.sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={120} fill={`url(#${skyId})`} />
      <Circle cx={sunX} cy={sunY} r={16} fill={colors.sun} opacity={0.18} />
      <Circle cx={sunX} cy={sunY} r={9} fill={colors.sun} />
      {RIDGE_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={colors.ridges[index]} />
      ))}
    </Svg>
  );
};
