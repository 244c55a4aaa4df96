import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import type {ReactElement} from 'react';
import {Card} from '../../Common/Card';
import {EmptyState} from '../../Common/EmptyState';
import {useCloudSync} from './useCloudSync';

const MESSAGES = {
  icloud:
    'If your old phone synced its snapshots, turn on sync here to find them in iCloud Drive.',
  directory:
    'If your old phone synced its snapshots, turn on sync here and pick the same folder.',
};

export const NewPhoneCard = (): ReactElement => {
  const {driveKind, setEnabled} = useCloudSync();
  return (
    <Card isPadded={false}>
      <EmptyState
        icon={faCloudArrowDown}
        title="Moving to this phone?"
        message={MESSAGES[driveKind]}
        action={{label: 'Find my snapshots', onPress: () => setEnabled(true)}}
      />
    </Card>
  );
};
