import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {SPACING} from '../../../styles/metrics';
import {AppText} from '../AppText';

const GAP = 6;
const INITIAL_WIDTH = 120;
/** An average; a tag that is wider than estimated is truncated. */
const CHARACTER_WIDTH = 6.5;
const OVERFLOW_COUNT_WIDTH = 28;

const getFittingTagCount = (
  tagNames: readonly string[],
  availableWidth: number,
): number => {
  let usedWidth = -GAP;
  const firstHiddenIndex = tagNames.findIndex((name, index) => {
    usedWidth += GAP + 2 * SPACING.sm + name.length * CHARACTER_WIDTH;
    const reservedWidth =
      index < tagNames.length - 1 ? OVERFLOW_COUNT_WIDTH : 0;
    return usedWidth + reservedWidth > availableWidth;
  });
  return firstHiddenIndex === -1
    ? tagNames.length
    : Math.max(firstHiddenIndex, 1);
};

interface TagListProps {
  tagNames: readonly string[];
  matchingNames: readonly string[];
}

/** One line of tags, with the number of those that do not fit. Tags that match the search come first. */
export const TagList = ({
  tagNames,
  matchingNames,
}: TagListProps): ReactElement => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const orderedNames = Array.from(new Set([...matchingNames, ...tagNames]));
  const visibleCount = getFittingTagCount(orderedNames, width / fontScale);
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.list}>
      {orderedNames.slice(0, visibleCount).map(name => (
        <View
          key={name}
          style={[
            styles.tag,
            matchingNames.includes(name) && styles.matchingTag,
          ]}>
          <AppText
            variant="caption"
            tone={matchingNames.includes(name) ? 'onAccentSoft' : 'muted'}
            numberOfLines={1}>
            {name}
          </AppText>
        </View>
      ))}
      {visibleCount < tagNames.length && (
        <AppText variant="caption" tone="muted">
          {`+${tagNames.length - visibleCount}`}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 72,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  tag: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 22,
    paddingHorizontal: SPACING.sm,
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
  matchingTag: {backgroundColor: colors.accentSoft},
}));
