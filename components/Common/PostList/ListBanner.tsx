import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {Banner} from '../Banner';

/** A banner above the posts, with the gap that follows a card. */
export const ListBanner = (
  props: ComponentProps<typeof Banner>,
): ReactElement => (
  <View style={styles.banner}>
    <Banner {...props} />
  </View>
);

const styles = StyleSheet.create({
  banner: {paddingBottom: SPACING.cardGap},
});
