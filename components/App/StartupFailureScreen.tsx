import {faCircleArrowUp} from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {formatBytes} from '../../lib/Helpers/formatting';
import {getUserMessage} from '../../lib/Helpers/userError';
import {InsufficientSpaceError} from '../../lib/Services/Backups/snapshotErrors';
import {
  MigrationFailure,
  NewerDatabaseError,
} from '../../lib/Services/Repair/startupErrors';
import type {Tint} from '../../styles/tones';
import {EmptyState} from '../Common/EmptyState';
import type {IconDefinition} from '../Common/Icon';
import {StandaloneScreen} from './StandaloneScreen';

interface Heading {
  icon: IconDefinition;
  tint: Tint;
  title: string;
}

const getHeading = (error: unknown): Heading => {
  if (error instanceof MigrationFailure) {
    return {
      icon: faShieldHalved,
      tint: 'warning',
      title: "The update didn't finish",
    };
  }
  if (error instanceof InsufficientSpaceError) {
    return {
      icon: faHardDrive,
      tint: 'warning',
      title: 'This phone is almost full',
    };
  }
  if (error instanceof NewerDatabaseError) {
    return {icon: faCircleArrowUp, tint: 'info', title: 'Update Nuthatch'};
  }
  return {
    icon: faTriangleExclamation,
    tint: 'danger',
    title: "Couldn't open your vault",
  };
};

const getMessage = (error: unknown): string =>
  error instanceof InsufficientSpaceError
    ? `Nuthatch needs space to update or recover your vault. Free ${formatBytes(error.lackingBytes)} on this phone and try again.`
    : getUserMessage(
        error,
        'Your posts are still on this phone. Free some space if it is full, then try again.',
      );

interface StartupFailureScreenProps {
  error: unknown;
  onRetry(): void;
}

export const StartupFailureScreen = ({
  error,
  onRetry,
}: StartupFailureScreenProps): ReactElement => (
  <StandaloneScreen>
    <EmptyState
      {...getHeading(error)}
      message={getMessage(error)}
      action={
        // Only an update of the app helps with a newer database.
        error instanceof NewerDatabaseError
          ? undefined
          : {label: 'Try again', icon: faRotateRight, onPress: onRetry}
      }
    />
  </StandaloneScreen>
);
