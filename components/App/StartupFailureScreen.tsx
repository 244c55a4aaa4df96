import type {ReactElement} from 'react';
import {getUserMessage} from '../../lib/Helpers/userError';
import {ErrorState} from '../Common/ErrorState';
import {StandaloneScreen} from './StandaloneScreen';

interface StartupFailureScreenProps {
  error: unknown;
  onRetry(): void;
}

export const StartupFailureScreen = ({
  error,
  onRetry,
}: StartupFailureScreenProps): ReactElement => (
  <StandaloneScreen>
    <ErrorState
      title="Couldn't open your vault"
      message={getUserMessage(
        error,
        'Your posts are still on this phone. Free some space if it is full, then try again.',
      )}
      onRetry={onRetry}
    />
  </StandaloneScreen>
);
