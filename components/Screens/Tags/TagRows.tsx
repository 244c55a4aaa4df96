import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatCount} from '../../../lib/Helpers/formatting';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {RADII, SPACING} from '../../../styles/metrics';
import type {TagSummary} from '../../../types/organizing';
import {IconButton} from '../../Common/IconButton';
import {Row} from '../../Common/Row';

interface TagRowsProps {
  tags: readonly TagSummary[];
  onMenuPress(tagId: string): void;
}

/** Looks like a `RowGroup`, but mounts the visible rows only. */
export const TagRows = ({tags, onMenuPress}: TagRowsProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {filterByTag} = useVaultFilters();
  return (
    <FlashList
      data={tags}
      keyExtractor={tag => tag.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: SPACING.page + insets.bottom},
      ]}
      renderItem={({item: tag, index}) => (
        <View
          testID="tag-row"
          style={[
            styles.row,
            index === 0 && styles.first,
            index === tags.length - 1 && styles.last,
          ]}>
          <View style={styles.summary}>
            <Row
              icon={faTag}
              title={tag.name}
              subtitle={formatCount(tag.postCount, 'post')}
              hasChevron={false}
              onPress={() => filterByTag(tag.id)}
            />
          </View>
          <IconButton
            icon={faEllipsis}
            label={`Options for ${tag.name}`}
            variant="plain"
            tone="muted"
            onPress={() => onMenuPress(tag.id)}
          />
        </View>
      )}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  content: {paddingTop: SPACING.md, paddingHorizontal: SPACING.page},
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  summary: {flex: 1},
}));
