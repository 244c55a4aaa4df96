import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../Card';
import {Skeleton} from '../Skeleton';
import {PostCardLayout, THUMBNAIL_SIZE} from './PostCardLayout';

export const PostCardSkeleton = (): ReactElement => (
  <Card isPadded={false}>
    <PostCardLayout
      thumbnail={<Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />}
      rating={0}
      tagNames={[]}
      stateChip={<Skeleton width={72} style={styles.state} />}>
      <View style={styles.byline}>
        <Skeleton width={22} height={22} borderRadius={11} />
        <Skeleton width="50%" />
      </View>
      <Skeleton style={styles.line} />
      <Skeleton width="90%" style={styles.line} />
      <Skeleton width="60%" style={styles.line} />
    </PostCardLayout>
  </Card>
);

const styles = StyleSheet.create({
  byline: {flexDirection: 'row', alignItems: 'center', gap: 6},
  line: {marginTop: 6},
  state: {marginVertical: 5},
});
