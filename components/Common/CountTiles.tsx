import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatNumber} from '../../lib/Helpers/formatting';
import {SPACING} from '../../styles/metrics';
import type {Tone} from '../../styles/tones';
import {AppText} from './AppText';
import {Card} from './Card';

/** Three tiles fit a 320-point screen. */
const MIN_TILE_WIDTH = 90;

interface CountTilesProps {
  /** `tone` applies to a count above 0. */
  tiles: readonly {label: string; count: number; tone?: Tone}[];
}

/** Large numbers side by side. They wrap when the text is enlarged. */
export const CountTiles = ({tiles}: CountTilesProps): ReactElement => {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.tiles}>
      {tiles.map(({label, count, tone}) => (
        <Card
          key={label}
          isPadded={false}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(count)}`}
          style={[styles.tile, {flexBasis}]}>
          <AppText
            variant="sheetTitle"
            tone={count > 0 ? tone : 'muted'}
            style={styles.count}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" tone="muted" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  count: {fontVariant: ['tabular-nums']},
});
