import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatCount} from '../../lib/Helpers/formatting';
import {filterTagsByName} from '../../lib/Helpers/postFilters';
import {SPACING} from '../../styles/metrics';
import type {TagSummary} from '../../types/organizing';
import {AppText} from '../Common/AppText';
import {Row} from '../Common/Row';
import {RowGroupCell} from '../Common/RowGroupCell';
import {SearchField} from '../Common/SearchField';
import {SelectionMark} from '../Common/SelectionMark';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

interface TagPickerProps {
  onClose(): void;
  title: string;
  subtitle: string;
  tags: readonly TagSummary[];
  /** Makes the rows checkboxes. */
  selectedIds?: readonly string[];
  onTagPress(tag: TagSummary): void;
}

interface TagPickerSheetProps extends TagPickerProps {
  isVisible: boolean;
}

/** A searchable list of any number of tags. */
export const TagPickerSheet = ({
  isVisible,
  ...pickerProps
}: TagPickerSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={pickerProps.onClose}>
    <TagPicker {...pickerProps} />
  </SheetPortal>
);

const TagPicker = ({
  onClose,
  tags,
  selectedIds,
  onTagPress,
  ...layoutProps
}: TagPickerProps): ReactElement => {
  const {height: windowHeight} = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const matchingTags = useMemo(
    () => filterTagsByName(tags, searchText),
    [tags, searchText],
  );
  return (
    <SheetLayout
      {...layoutProps}
      isScrollable={false}
      headerAction={{label: selectedIds ? 'Done' : 'Cancel', onPress: onClose}}>
      <SearchField
        label="Search tags"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <View style={[styles.list, {height: windowHeight * 0.55}]}>
        <FlashList
          data={matchingTags}
          keyExtractor={tag => tag.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ListEmptyComponent={
            <AppText tone="muted" isCentered style={styles.message}>
              No tag has this name.
            </AppText>
          }
          contentContainerStyle={styles.content}
          renderItem={({item: tag, index}) => {
            const isSelected = selectedIds?.includes(tag.id);
            return (
              <RowGroupCell index={index} rowCount={matchingTags.length}>
                <Row
                  role={selectedIds ? 'checkbox' : 'button'}
                  aria-checked={isSelected}
                  icon={faTag}
                  title={tag.name}
                  subtitle={formatCount(tag.postCount, 'post')}
                  trailing={
                    isSelected !== undefined && (
                      <SelectionMark isSelected={isSelected} />
                    )
                  }
                  onPress={() => onTagPress(tag)}
                />
              </RowGroupCell>
            );
          }}
        />
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  searchField: {marginHorizontal: SPACING.page, marginBottom: SPACING.md},
  list: {flexShrink: 1},
  content: {paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm},
  message: {padding: SPACING.xl},
});
