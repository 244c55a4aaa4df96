import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {Card} from '../../Common/Card';
import {Skeleton} from '../../Common/Skeleton';
import {COVER_SIZE} from './CollectionCover';

const CARD_COUNT = 3;

export const CollectionListSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
    {Array.from({length: CARD_COUNT}, (_, index) => (
      <Card key={index} style={styles.card}>
        <Skeleton width={COVER_SIZE} height={COVER_SIZE} />
        <View style={styles.lines}>
          <Skeleton width="55%" height={14} />
          <Skeleton width="30%" />
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: SPACING.cardGap},
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.card},
  lines: {flex: 1, gap: SPACING.sm},
});
