import {useState, type ReactElement} from 'react';
import {formatNumber} from '../../../lib/Helpers/formatting';
import {getFilterTagIds, toggleValue} from '../../../lib/Helpers/postFilters';
import {listTags} from '../../../lib/Services/Organizing/tags';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {Tag} from '../../../types/post';
import type {PostFilter} from '../../../types/postQuery';
import {Chip} from '../../Common/Chip';
import {TagPickerSheet} from '../TagPickerSheet';
import {FilterSection} from './FilterSection';

const FREQUENT_TAG_COUNT = 5;

interface TagFilterProps {
  tags: PostFilter['tags'];
  onChange(tags: PostFilter['tags']): void;
}

/** Chips for the most used tags and the selected ones; a picker holds the rest. */
export const TagFilter = ({tags, onChange}: TagFilterProps): ReactElement => {
  const {data: allTags = []} = useVaultQuery(listTags);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedIds = getFilterTagIds({tags});
  const toggleTag = (tag: Tag): void =>
    onChange(toggleValue(selectedIds, tag.id));
  const chipTags = [...allTags]
    .sort((a, b) => b.postCount - a.postCount)
    .filter(
      (tag, index) =>
        index < FREQUENT_TAG_COUNT || selectedIds.includes(tag.id),
    );

  return (
    <FilterSection title="Tags">
      {chipTags.map(tag => (
        <Chip
          key={tag.id}
          label={tag.name}
          isSelected={selectedIds.includes(tag.id)}
          onPress={() => toggleTag(tag)}
        />
      ))}
      <Chip
        label="Untagged"
        isSelected={tags === 'untagged'}
        onPress={() => onChange(tags === 'untagged' ? [] : 'untagged')}
      />
      {allTags.length > FREQUENT_TAG_COUNT && (
        <Chip
          label={`All ${formatNumber(allTags.length)} tags…`}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <TagPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title="Filter by tags"
        subtitle="Shows posts that have every tag you choose."
        tags={allTags}
        selectedIds={selectedIds}
        onTagPress={toggleTag}
      />
    </FilterSection>
  );
};
