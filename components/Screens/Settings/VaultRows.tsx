import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';

import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {faWrench} from '@fortawesome/free-solid-svg-icons/faWrench';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {BackupsRow} from './BackupsRow';
import {StorageRow} from './StorageRow';

export const VaultRows = (): ReactElement => {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <StorageRow />
      <BackupsRow />
      <Row
        icon={faWrench}
        title="Repair My Vault"
        subtitle="Find lost posts and media"
        onPress={() => navigation.navigate('Repair')}
      />
      <Row
        icon={faTags}
        title="Tags"
        subtitle="Rename, merge or delete"
        onPress={() => navigation.navigate('Tags')}
      />
      <Row
        icon={faFileImport}
        title="Import"
        subtitle="Links, likes or bookmarks"
        onPress={() => navigation.navigate('Import')}
      />
      <Row
        icon={faFileExport}
        title="Export vault"
        subtitle="Posts and media to a folder"
        onPress={() => navigation.navigate('VaultExport')}
      />
    </RowGroup>
  );
};
