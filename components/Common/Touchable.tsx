import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {TOUCH_TARGET_SIZE} from '../../styles/metrics';

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress'
> {
  /** The accessible name. Without it, the text of `children` is read. */
  label?: string;
  onPress?(): void;
  isDisabled?: boolean;
  /** `highlight` tints the background while pressed, for rows and cards. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a minimum touch target, a pressed state and a role. */
export const Touchable = ({
  label,
  onPress,
  isDisabled = false,
  feedback = 'opacity',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement => {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      // The press event must not reach handlers that have optional parameters.
      onPress={() => onPress?.()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles[feedback],
        isDisabled && styles.disabled,
      ]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  opacity: {opacity: 0.6},
  highlight: {backgroundColor: colors.surfaceMuted},
  disabled: {opacity: 0.4},
}));
