import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {EMPTY_FILTER} from '../../../lib/Helpers/defaultQuery';
import {formatCount} from '../../../lib/Helpers/formatting';
import {
  countActiveFilters,
  MEDIA_TYPE_LABELS,
  toggleValue,
  type MediaType,
} from '../../../lib/Helpers/postFilters';
import {POST_STATE_LABELS} from '../../../lib/Helpers/postStatus';
import {countPosts} from '../../../lib/Services/Search/searchPosts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {PostState} from '../../../types/post';
import type {PostFilter, PostQuery} from '../../../types/postQuery';
import {Button} from '../../Common/Button';
import {Chip} from '../../Common/Chip';
import {StarRatingInput} from '../../Common/StarRating';
import {SheetLayout} from '../SheetLayout';
import {SheetPortal} from '../SheetPortal';
import {DateFilter} from './DateFilter';
import {FilterSection} from './FilterSection';
import {TagFilter} from './TagFilter';

const MEDIA_TYPES: readonly MediaType[] = ['video', 'gif', 'image', 'text'];
const STATES: readonly PostState[] = [
  'archived',
  'archiving',
  'saved',
  'degraded',
  'failed',
];

const getApplyLabel = (postCount: number | undefined): string => {
  if (postCount === undefined) {
    return 'Show posts';
  }
  return postCount === 0
    ? 'No matching posts'
    : `Show ${formatCount(postCount, 'post')}`;
};

interface FilterFormProps {
  onClose(): void;
  /** The applied query. The form edits a copy of its filter. */
  query: PostQuery;
  onApply(filter: PostFilter): void;
}

interface FilterSheetProps extends FilterFormProps {
  isVisible: boolean;
}

export const FilterSheet = ({
  isVisible,
  ...formProps
}: FilterSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <FilterForm {...formProps} />
  </SheetPortal>
);

const FilterForm = ({
  onClose,
  query,
  onApply,
}: FilterFormProps): ReactElement => {
  const [filter, setFilter] = useState(query.filter);
  const updateFilter = (changes: Partial<PostFilter>): void =>
    setFilter(previous => ({...previous, ...changes}));
  const draftQuery = useMemo(() => ({...query, filter}), [query, filter]);
  const {data: postCount} = useVaultQuery(
    useCallback((vault: Vault) => countPosts(vault, draftQuery), [draftQuery]),
  );
  const {mediaTypes, rating, states, collectionId, hasMissingMedia, hasMedia} =
    filter;

  return (
    <SheetLayout
      title="Filter"
      headerAction={{
        label: 'Reset',
        isDisabled: countActiveFilters(filter) === 0,
        onPress: () =>
          setFilter({...EMPTY_FILTER, collectionId, hasMissingMedia, hasMedia}),
      }}
      footer={
        <Button
          label={getApplyLabel(postCount)}
          variant={postCount === 0 ? 'secondary' : 'primary'}
          onPress={() => {
            onApply(filter);
            onClose();
          }}
        />
      }>
      <FilterSection title="Media type">
        {MEDIA_TYPES.map(type => (
          <Chip
            key={type}
            label={MEDIA_TYPE_LABELS[type]}
            isSelected={mediaTypes.includes(type)}
            onPress={() =>
              updateFilter({mediaTypes: toggleValue(mediaTypes, type)})
            }
          />
        ))}
      </FilterSection>
      <FilterSection title="Rating, at least">
        <StarRatingInput
          label="Minimum rating"
          rating={typeof rating === 'number' ? rating : 0}
          onChange={value => updateFilter({rating: value > 0 ? value : null})}
        />
        <Chip
          label="Unrated"
          isSelected={rating === 'unrated'}
          onPress={() =>
            updateFilter({rating: rating === 'unrated' ? null : 'unrated'})
          }
        />
      </FilterSection>
      <TagFilter tags={filter.tags} onChange={tags => updateFilter({tags})} />
      <FilterSection title="State">
        {STATES.map(state => (
          <Chip
            key={state}
            label={POST_STATE_LABELS[state]}
            isSelected={states.includes(state)}
            onPress={() => updateFilter({states: toggleValue(states, state)})}
          />
        ))}
      </FilterSection>
      <DateFilter
        query={draftQuery}
        onChange={dateRange => updateFilter({dateRange})}
      />
    </SheetLayout>
  );
};
