import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../../lib/Stores/useTheme';
import {getToneColor, type Tone} from '../../styles/tones';
import {FONT_WEIGHTS, TYPOGRAPHY} from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Tone;
  weight?: keyof typeof FONT_WEIGHTS;
  isCentered?: boolean;
  /** For text from a post or the user: the result of `getTextDirection`. */
  direction?: 'ltr' | 'rtl';
}

export const AppText = ({
  variant = 'body',
  tone = 'default',
  weight,
  isCentered,
  direction,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: getToneColor(colors, tone)},
        weight && {fontWeight: FONT_WEIGHTS[weight]},
        direction && styles[direction],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl', textAlign: 'right'},
});
