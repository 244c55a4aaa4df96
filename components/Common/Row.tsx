import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {SPACING} from '../../styles/metrics';
import type {Tint, Tone} from '../../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  icon?: IconDefinition;
  iconTint?: Tint;
  /** Stands where the icon tile would, such as a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export const Row = ({
  title,
  subtitle,
  subtitleTone = 'muted',
  icon,
  isDanger,
  iconTint = isDanger ? 'danger' : 'info',
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !isDanger,
  ...touchableProps
}: RowProps): ReactElement => {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tint={iconTint} /> : leading}
      <View style={styles.texts}>
        <AppText variant="row" tone={isDanger ? 'danger' : 'default'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" tone={subtitleTone}>
            {subtitle}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText tone="muted" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={faChevronRight} size={13} tone="muted" />}
    </>
  );
  return onPress ? (
    <Touchable
      {...touchableProps}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  value: {maxWidth: '50%', textAlign: 'right'},
});
