import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {formatRelativeDateTime} from '../../../lib/Helpers/formatting';
import {getSnapshotChanges} from '../../../lib/Services/Backups/backupContext';
import {getCloudSyncStore} from '../../../lib/Services/Backups/cloudSync';
import {listSnapshots} from '../../../lib/Services/Backups/snapshotList';
import {ignoreChanges, useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Row} from '../../Common/Row';

export const BackupsRow = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const hasSyncFailed = useStore(
    getCloudSyncStore(vault),
    ({state}) => state === 'error',
  );
  const {data: snapshots, reload} = useVaultQuery(listSnapshots, ignoreChanges);
  useEffect(() => getSnapshotChanges(vault).subscribe(reload), [vault, reload]);

  const getSubtitle = (): string => {
    if (hasSyncFailed) {
      return "Couldn't sync to the cloud";
    }
    if (!snapshots) {
      return 'Snapshots and cloud sync';
    }
    const latestSnapshot = snapshots.find(({problem}) => problem === null);
    return latestSnapshot
      ? `Last snapshot: ${formatRelativeDateTime(latestSnapshot.createdAt, vault.clock.now())}`
      : 'No snapshots yet';
  };

  return (
    <Row
      icon={faClockRotateLeft}
      title="Backups"
      subtitle={getSubtitle()}
      subtitleTone={hasSyncFailed ? 'danger' : 'muted'}
      onPress={() => navigation.navigate('Backups')}
    />
  );
};
