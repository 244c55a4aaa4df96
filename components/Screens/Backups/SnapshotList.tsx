import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {
  formatCount,
  formatRelativeDateTime,
} from '../../../lib/Helpers/formatting';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {SnapshotSummary} from '../../../types/snapshot';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {RowGroupSkeleton} from '../../Common/Skeleton';
import {describeContent, describeLocation, PROBLEM_TEXTS} from './snapshotText';
import {useCloudSync} from './useCloudSync';
import {useSnapshotList, type CloudListing} from './useSnapshotList';

interface SnapshotListProps {
  isVaultEmpty: boolean;
  onSelect(snapshot: SnapshotSummary): void;
}

export const SnapshotList = ({
  isVaultEmpty,
  onSelect,
}: SnapshotListProps): ReactElement => {
  const {snapshots, hasFailed, cloudListing, reload} = useSnapshotList();
  if (hasFailed) {
    return (
      <Banner
        tint="danger"
        message="Couldn't list your snapshots. They aren't affected."
        action={{label: 'Try again', onPress: reload}}
      />
    );
  }
  if (!snapshots) {
    return <RowGroupSkeleton rowCount={2} />;
  }
  const isCloudLoading = cloudListing.status === 'loading';
  return (
    <>
      <RowGroup>
        {snapshots.map(snapshot => (
          <SnapshotRow
            key={snapshot.id}
            snapshot={snapshot}
            onPress={() => onSelect(snapshot)}
          />
        ))}
        {isCloudLoading && (
          <Row
            icon={faCloudArrowDown}
            iconTint="neutral"
            title="Looking in the cloud…"
            subtitle="Snapshots from other phones show up here"
          />
        )}
        {snapshots.length === 0 && !isCloudLoading && (
          <Row
            icon={faClockRotateLeft}
            iconTint="neutral"
            title="No snapshots yet"
            subtitle={
              isVaultEmpty
                ? 'On your old phone, open Backups, create a snapshot and turn on Sync to cloud.'
                : 'Create one now. Nuthatch also makes a daily one when your vault has changed.'
            }
          />
        )}
      </RowGroup>
      {snapshots.length > 0 && (
        <AppText variant="secondary" tone="muted">
          Tap a snapshot to restore it.
        </AppText>
      )}
      <CloudListingNotice listing={cloudListing} />
    </>
  );
};

interface SnapshotRowProps {
  snapshot: SnapshotSummary;
  onPress(): void;
}

const SnapshotRow = ({snapshot, onPress}: SnapshotRowProps): ReactElement => {
  const {clock} = useVault();
  const {createdAt, isInCloud, problem} = snapshot;
  const locationIcon = isInCloud ? faCloud : faMobileScreen;
  const status = problem
    ? PROBLEM_TEXTS[problem].label
    : describeLocation(snapshot);
  return (
    <Row
      icon={problem ? faTriangleExclamation : locationIcon}
      iconTint={problem ? 'warning' : 'info'}
      title={formatRelativeDateTime(createdAt, clock.now())}
      subtitle={`${describeContent(snapshot)}\n${status}`}
      onPress={onPress}
    />
  );
};

interface CloudListingNoticeProps {
  listing: CloudListing;
}

const CloudListingNotice = ({
  listing,
}: CloudListingNoticeProps): ReactElement | null => {
  const {status, retry} = useCloudSync();
  const action = {label: 'Check again', onPress: retry};
  if (listing.status === 'loaded' && listing.unavailableCount > 0) {
    return (
      <Banner
        icon={faCloudArrowDown}
        title={`${formatCount(listing.unavailableCount, 'cloud snapshot')} not listed yet`}
        message="Not downloaded to this phone, or unreadable. Stay online and check again."
        action={action}
      />
    );
  }
  // After a failed sync, the toggle's own error covers this.
  if (listing.status === 'failed' && status.state === 'upToDate') {
    return (
      <Banner
        tint="warning"
        message="Couldn't reach the cloud, so only this phone's snapshots are listed."
        action={action}
      />
    );
  }
  return null;
};
