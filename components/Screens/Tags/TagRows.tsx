import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatCount} from '../../../lib/Helpers/formatting';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {SPACING} from '../../../styles/metrics';
import type {TagSummary} from '../../../types/organizing';
import {IconButton} from '../../Common/IconButton';
import {Row} from '../../Common/Row';
import {RowGroupCell} from '../../Common/RowGroupCell';

interface TagRowsProps {
  tags: readonly TagSummary[];
  onMenuPress(tagId: string): void;
}

/** Looks like a `RowGroup`, but mounts the visible rows only. */
export const TagRows = ({tags, onMenuPress}: TagRowsProps): ReactElement => {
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
        <RowGroupCell
          testID="tag-row"
          index={index}
          rowCount={tags.length}
          style={styles.row}>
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
        </RowGroupCell>
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.md, paddingHorizontal: SPACING.page},
  row: {flexDirection: 'row', paddingRight: SPACING.xs},
  summary: {flex: 1},
});
