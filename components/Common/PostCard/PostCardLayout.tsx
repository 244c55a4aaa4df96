import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {StarRating} from '../StarRating';
import {TagList} from './TagList';

export const THUMBNAIL_SIZE = 88;

interface PostCardLayoutProps {
  /** The text column. */
  children: ReactNode;
  /** `THUMBNAIL_SIZE` square. */
  thumbnail?: ReactNode;
  rating: number;
  tagNames: readonly string[];
  matchingTagNames?: readonly string[];
  stateChip: ReactNode;
}

/** The arrangement that the post card shares with the palette preview. */
export const PostCardLayout = ({
  children,
  thumbnail,
  rating,
  tagNames,
  matchingTagNames = [],
  stateChip,
}: PostCardLayoutProps): ReactElement => (
  <View style={styles.layout}>
    <View style={styles.body}>
      <View style={styles.texts}>{children}</View>
      {thumbnail}
    </View>
    <View style={styles.footer}>
      {rating > 0 && <StarRating rating={rating} />}
      {tagNames.length > 0 && (
        <TagList tagNames={tagNames} matchingNames={matchingTagNames} />
      )}
      <View style={styles.state}>{stateChip}</View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  layout: {gap: SPACING.sm, padding: SPACING.card},
  body: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1, gap: 3},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  state: {marginLeft: 'auto'},
});
