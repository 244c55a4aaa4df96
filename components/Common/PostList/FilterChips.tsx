import {useCallback, type ReactElement} from 'react';
import {
  countActiveFilters,
  getFilterTagIds,
  listActiveFilters,
  type MediaType,
} from '../../../lib/Helpers/postFilters';
import {listTags} from '../../../lib/Services/Organizing/tags';
import type {Vault, VaultChange} from '../../../lib/Services/Vault/vault';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {PostFilter} from '../../../types/postQuery';
import {Chip} from '../Chip';

const QUICK_FILTERS: readonly {type: MediaType; label: string}[] = [
  {type: 'video', label: 'Videos'},
  {type: 'gif', label: 'GIFs'},
  {type: 'image', label: 'Images'},
  {type: 'text', label: 'Text only'},
];

const canRenameTags = ({postIds}: VaultChange): boolean => postIds === 'all';

interface FilterChipsProps {
  filter: PostFilter;
  onChange(filter: PostFilter): void;
}

/** The media types, while at most one of them is the only filter; otherwise the active filters. */
export const FilterChips = (props: FilterChipsProps): ReactElement => {
  const {mediaTypes} = props.filter;
  return mediaTypes.length <= 1 &&
    countActiveFilters(props.filter) === mediaTypes.length ? (
    <QuickFilterChips {...props} />
  ) : (
    <ActiveFilterChips {...props} />
  );
};

const QuickFilterChips = ({
  filter,
  onChange,
}: FilterChipsProps): ReactElement => {
  const [activeType] = filter.mediaTypes;
  return (
    <>
      <Chip
        label="All"
        isSelected={!activeType}
        onPress={() => onChange({...filter, mediaTypes: []})}
      />
      {QUICK_FILTERS.filter(
        ({type}) => type !== 'text' || type === activeType || !filter.hasMedia,
      ).map(({type, label}) => (
        <Chip
          key={type}
          label={label}
          isRemovable={type === activeType}
          onPress={() =>
            onChange({...filter, mediaTypes: type === activeType ? [] : [type]})
          }
        />
      ))}
    </>
  );
};

const ActiveFilterChips = ({
  filter,
  onChange,
}: FilterChipsProps): ReactElement[] => {
  const {clock} = useVault();
  const {tags} = filter;
  const {data: knownTags = []} = useVaultQuery(
    useCallback(
      async (vault: Vault) =>
        getFilterTagIds({tags}).length > 0 ? listTags(vault) : [],
      [tags],
    ),
    canRenameTags,
  );
  return listActiveFilters(filter, knownTags, clock.now()).map(
    ({key, label, removal}) => (
      <Chip
        key={key}
        label={label}
        isRemovable
        onPress={() => onChange({...filter, ...removal})}
      />
    ),
  );
};
