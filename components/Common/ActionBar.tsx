import type {ReactElement} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {COMPACT_FONT_SCALE, SPACING} from '../../styles/metrics';
import type {Tone} from '../../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

export interface BarAction extends Pick<
  AccessibilityProps,
  'role' | 'aria-selected'
> {
  label: string;
  icon: IconDefinition;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

interface ActionBarProps extends Pick<AccessibilityProps, 'role'> {
  actions: readonly BarAction[];
}

export const ActionBar = ({
  actions,
  role = 'toolbar',
}: ActionBarProps): ReactElement => (
  <View role={role} style={styles.bar}>
    {actions.map(({icon, tone, ...touchableProps}) => (
      <Touchable
        key={touchableProps.label}
        {...touchableProps}
        style={styles.action}>
        <Icon icon={icon} size={23} tone={tone} />
        <AppText
          variant="tab"
          tone={tone}
          weight={touchableProps['aria-selected'] ? 'bold' : 'medium'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {touchableProps.label}
        </AppText>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    minHeight: 56,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
});
