import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatCount} from '../../../lib/Helpers/formatting';
import {filterTagsByName} from '../../../lib/Helpers/postFilters';
import {listTags} from '../../../lib/Services/Organizing/tags';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {SPACING} from '../../../styles/metrics';
import {EmptyState} from '../../Common/EmptyState';
import {ErrorState} from '../../Common/ErrorState';
import {Screen} from '../../Common/Screen';
import {SearchField} from '../../Common/SearchField';
import {RowGroupSkeleton} from '../../Common/Skeleton';
import {TagMenu} from './TagMenu';
import {TagRows} from './TagRows';

export const TagsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const {data: tags, hasFailed, reload} = useVaultQuery(listTags);
  const [searchText, setSearchText] = useState('');
  const [menu, setMenu] = useState({tagId: '', isVisible: false});
  const matchingTags = useMemo(
    () => filterTagsByName(tags ?? [], searchText),
    [tags, searchText],
  );
  const menuTag = tags?.find(tag => tag.id === menu.tagId);
  const hasTags = !hasFailed && tags !== undefined && tags.length > 0;

  const renderBody = (): ReactElement => {
    if (hasFailed) {
      return (
        <ErrorState
          title="Couldn't load your tags"
          message="Nothing was changed."
          onRetry={reload}
        />
      );
    }
    if (!tags) {
      return <RowGroupSkeleton rowCount={6} />;
    }
    if (!hasTags) {
      return (
        <EmptyState
          icon={faTags}
          title="No tags yet"
          message="Tag a post on its own screen, or select several in the Vault."
          action={{
            label: 'Go to Vault',
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Vault'}, {pop: true}),
          }}
        />
      );
    }
    return matchingTags.length > 0 ? (
      <TagRows
        tags={matchingTags}
        onMenuPress={tagId => setMenu({tagId, isVisible: true})}
      />
    ) : (
      <EmptyState
        icon={faMagnifyingGlass}
        title="No matching tags"
        action={{label: 'Clear the search', onPress: () => setSearchText('')}}
      />
    );
  };

  return (
    <>
      <Screen
        title="Tags"
        subtitle={hasTags ? formatCount(tags.length, 'tag') : undefined}
        headerContent={
          hasTags && (
            <SearchField
              label="Search tags"
              value={searchText}
              onChangeText={setSearchText}
              style={styles.searchField}
            />
          )
        }
        isScrollable={hasFailed || matchingTags.length === 0}>
        {renderBody()}
      </Screen>
      {tags && menuTag && (
        <TagMenu
          isVisible={menu.isVisible}
          onClose={() => setMenu({...menu, isVisible: false})}
          tag={menuTag}
          otherTags={tags.filter(tag => tag !== menuTag)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  searchField: {marginHorizontal: SPACING.page, marginBottom: SPACING.md},
});
