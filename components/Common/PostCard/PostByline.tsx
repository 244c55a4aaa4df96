import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';

interface PostBylineProps {
  /** The avatar, or the selection mark in its place. */
  leading: ReactNode;
  name: ReactNode;
  handle: ReactNode;
  dateText: string | null;
}

/** The handle is truncated first, then the name; the date always shows. */
export const PostByline = ({
  leading,
  name,
  handle,
  dateText,
}: PostBylineProps): ReactElement => (
  <View style={styles.byline}>
    {leading}
    <View style={styles.texts}>
      <AppText
        variant="secondary"
        tone="muted"
        numberOfLines={1}
        style={styles.author}>
        <AppText weight="semibold" style={styles.name}>
          {name}
        </AppText>{' '}
        {handle}
      </AppText>
      {dateText && (
        <AppText
          variant="secondary"
          tone="muted"
          numberOfLines={1}
          style={styles.date}>
          {`· ${dateText}`}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  byline: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22},
  texts: {flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 3},
  // A right-to-left name must not reorder the handle that follows it.
  author: {flexShrink: 1, writingDirection: 'ltr', textAlign: 'left'},
  name: {fontSize: 14, lineHeight: 18},
  date: {flexShrink: 0, maxWidth: '50%'},
});
