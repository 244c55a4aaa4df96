import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import type {Tint} from '../../styles/tones';
import {AppText} from './AppText';
import type {IconDefinition} from './Icon';
import {IconTile} from './IconTile';

export interface StatusHeadingProps {
  icon?: IconDefinition;
  tint?: Tint;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
}

/** A centered picture, title and message, above the details or the actions of a state. */
export const StatusHeading = ({
  icon,
  tint,
  illustration,
  title,
  message,
}: StatusHeadingProps): ReactElement => (
  <View style={styles.heading}>
    <View style={styles.picture}>
      {icon ? <IconTile icon={icon} tint={tint} size={72} /> : illustration}
    </View>
    <AppText role="heading" variant="sheetTitle" isCentered>
      {title}
    </AppText>
    {!!message && (
      <AppText tone="muted" isCentered style={styles.message}>
        {message}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  picture: {marginBottom: SPACING.sm},
  message: {maxWidth: 320},
});
