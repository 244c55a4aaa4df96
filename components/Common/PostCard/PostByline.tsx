import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../AppText';

/** In points at a font scale of 1. In a narrower window the date would displace the handle. */
const MIN_WINDOW_WIDTH_FOR_DATE = 350;

interface PostBylineProps {
  /** The avatar, or the selection mark that replaces it. */
  leading: ReactNode;
  name: ReactNode;
  handle: ReactNode;
  dateText: string | null;
}

export const PostByline = ({
  leading,
  name,
  handle,
  dateText,
}: PostBylineProps): ReactElement => {
  const {width, fontScale} = useWindowDimensions();
  const hasDate =
    dateText !== null && width / fontScale >= MIN_WINDOW_WIDTH_FOR_DATE;
  return (
    <View style={styles.byline}>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="secondary"
          weight="semibold"
          numberOfLines={1}
          style={[styles.name, hasDate && styles.nameBesideDate]}>
          {name}
        </AppText>
        <AppText
          variant="secondary"
          tone="muted"
          numberOfLines={1}
          style={styles.handle}>
          {handle}
        </AppText>
        {hasDate && (
          <AppText
            variant="secondary"
            tone="muted"
            style={styles.date}>{`· ${dateText}`}</AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  byline: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22},
  texts: {flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 4},
  name: {flexShrink: 0, maxWidth: '68%', fontSize: 14},
  nameBesideDate: {maxWidth: '48%'},
  handle: {flexShrink: 1},
  date: {flexShrink: 0},
});
