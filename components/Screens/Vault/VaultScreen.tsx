import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {getVaultQueryStore} from '../../../lib/Stores/postQueryStore';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {EmptyVaultIllustration} from '../../Common/EmptyVaultIllustration';
import {IconButton} from '../../Common/IconButton';
import {PostListScreen} from '../../Common/PostList/PostListScreen';
import {VaultBanners} from './VaultBanners';

export const VaultScreen = (): ReactElement => {
  const navigation = useNavigation();
  return (
    <PostListScreen
      title="Vault"
      queryStore={getVaultQueryStore(useVault())}
      headerAction={
        <IconButton
          icon={faFolder}
          label="Collections"
          onPress={() => navigation.navigate('Collections')}
        />
      }
      banners={<VaultBanners />}
      emptyState={
        <EmptyState
          illustration={<EmptyVaultIllustration />}
          title="No saved posts yet"
          message="Save a post from X and keep its videos and photos on this phone, even offline."
          action={{
            label: 'Add',
            icon: faPlus,
            onPress: () => navigation.navigate('Tabs', {screen: 'Add'}),
          }}>
          <Button
            label="Import many posts"
            variant="quiet"
            isCompact
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            label="Restore from a backup"
            variant="quiet"
            isCompact
            onPress={() => navigation.navigate('Backups')}
          />
        </EmptyState>
      }
    />
  );
};
