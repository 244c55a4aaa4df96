import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type {ReactElement} from 'react';
import {Banner} from '../../Common/Banner';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {SwitchRow} from '../../Common/SwitchRow';
import {CLOUD_NAMES} from './snapshotText';
import {useCloudSync} from './useCloudSync';

const OFF_SUBTITLES = {
  icloud: 'Keep copies in iCloud Drive',
  directory: 'Keep copies in a folder you pick',
};

const STATE_LABELS = {
  syncing: 'syncing…',
  upToDate: 'up to date',
  error: "couldn't sync",
};

export const CloudSyncCard = (): ReactElement => {
  const {status, driveKind, setEnabled, retry} = useCloudSync();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={faCloud}
          title="Sync to cloud"
          subtitle={
            status.state === 'off'
              ? OFF_SUBTITLES[driveKind]
              : `${CLOUD_NAMES[driveKind]} · ${STATE_LABELS[status.state]}`
          }
          subtitleTone={status.state === 'error' ? 'danger' : 'muted'}
          value={status.state !== 'off'}
          onValueChange={setEnabled}
        />
        {driveKind === 'directory' && status.state !== 'off' && (
          <Row
            icon={faFolderOpen}
            title="Choose folder"
            onPress={() => setEnabled(true)}
          />
        )}
      </RowGroup>
      {status.state === 'error' && (
        <Banner
          tint="danger"
          message={`${status.message} New snapshots stay on this phone until then.`}
          action={{label: 'Try again', onPress: retry}}
        />
      )}
    </>
  );
};
