import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import type {ImportWait} from '../../../lib/Helpers/importStatus';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {Banner} from '../../Common/Banner';

const WAIT_NOTICES = {
  connection: {
    icon: faPlane,
    title: 'Waiting for a connection',
    message: "The import continues when you're back online.",
  },
  wifi: {
    icon: faWifi,
    title: 'Media is waiting for Wi-Fi',
    message: "It downloads when you're back on Wi-Fi.",
  },
  storage: {
    icon: faHardDrive,
    title: 'Media is waiting for space',
    message: 'This phone is almost full. Free some space and it continues.',
  },
};

interface WaitNoticeProps {
  wait: ImportWait;
}

export const WaitNotice = ({wait}: WaitNoticeProps): ReactElement => {
  const navigation = useNavigation();
  const openStorage = (): void => navigation.navigate('Storage');
  return (
    <Banner
      {...WAIT_NOTICES[wait]}
      tint="warning"
      action={
        wait === 'storage'
          ? {label: 'See storage', onPress: openStorage}
          : undefined
      }
    />
  );
};

interface RetryNoticeProps {
  retryingCount: number;
}

export const RetryNotice = ({
  retryingCount,
}: RetryNoticeProps): ReactElement => (
  <Banner
    icon={faRotateRight}
    title={`X didn't answer for ${formatCount(retryingCount, 'post')}`}
    message="Nuthatch tries again by itself, and loads more slowly while X isn't answering."
  />
);

interface FailureNoticeProps {
  failedCount: number;
}

export const FailureNotice = ({
  failedCount,
}: FailureNoticeProps): ReactElement => {
  const {filterByStates} = useVaultFilters();
  return (
    <Banner
      tint="neutral"
      title={`${formatCount(failedCount, 'post')} couldn't fully load`}
      message="Often deleted from X, or only visible when signed in. Links and text stay in your vault."
      action={{
        label: 'Show',
        accessibilityLabel: "Show posts that couldn't load",
        onPress: () => filterByStates(['degraded', 'failed']),
      }}
    />
  );
};
