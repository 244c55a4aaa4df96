import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {formatCount} from '../../../lib/Helpers/formatting';
import {countMissingMedia} from '../../../lib/Services/Repair/missingMedia';
import {listPostIds} from '../../../lib/Services/Search/searchPosts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {useSetting} from '../../../lib/Stores/useSetting';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {SnapshotSummary} from '../../../types/snapshot';
import {AppText} from '../../Common/AppText';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {Screen} from '../../Common/Screen';
import {SectionTitle} from '../../Common/SectionTitle';
import {CloudSyncCard} from './CloudSyncCard';
import {CreateSnapshotButton} from './CreateSnapshotButton';
import {NewPhoneCard} from './NewPhoneCard';
import {SnapshotList} from './SnapshotList';
import {SnapshotSheets} from './SnapshotSheets';

const checkVaultEmpty = async (vault: Vault): Promise<boolean> =>
  (await listPostIds(vault, DEFAULT_QUERY, {limit: 1})).postIds.length === 0;

export const BackupsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const isSyncOn = useSetting('cloudSync');
  const {data: isVaultEmpty = false} = useVaultQuery(checkVaultEmpty);
  const {data: missingCount = 0} = useVaultQuery(countMissingMedia);
  const [selectedSnapshot, setSelectedSnapshot] =
    useState<SnapshotSummary | null>(null);

  return (
    <Screen title="Backups">
      {isVaultEmpty && !isSyncOn && <NewPhoneCard />}
      <CreateSnapshotButton variant={isVaultEmpty ? 'secondary' : 'primary'} />
      <CloudSyncCard />
      <SectionTitle>Snapshots</SectionTitle>
      <AppText variant="secondary" tone="muted">
        Snapshots hold your posts, ratings, notes, tags and collections, but
        never videos, photos or your X sign-in.
      </AppText>
      <SnapshotList
        isVaultEmpty={isVaultEmpty}
        onSelect={setSelectedSnapshot}
      />
      <SectionTitle>Videos and photos</SectionTitle>
      <RowGroup>
        {missingCount > 0 && (
          <Row
            icon={faLinkSlash}
            iconTint="warning"
            title={formatCount(missingCount, 'missing media file')}
            subtitle="See them and download again"
            onPress={() => navigation.navigate('MissingMedia')}
          />
        )}
        {isVaultEmpty ? (
          <Row
            icon={faFileImport}
            title="Import an exported vault"
            subtitle="Brings its media along"
            onPress={() => navigation.navigate('Import')}
          />
        ) : (
          <Row
            icon={faFileExport}
            title="Export vault"
            subtitle="A full copy, with your media"
            onPress={() => navigation.navigate('VaultExport')}
          />
        )}
      </RowGroup>
      {selectedSnapshot && (
        <SnapshotSheets
          key={selectedSnapshot.id}
          snapshot={selectedSnapshot}
          onClose={() => setSelectedSnapshot(null)}
        />
      )}
    </Screen>
  );
};
