import type {ReactElement} from 'react';
import {ErrorState} from '../Common/ErrorState';
import {StandaloneScreen} from './StandaloneScreen';

interface CrashScreenProps {
  onRestart(): void;
}

export const CrashScreen = ({onRestart}: CrashScreenProps): ReactElement => (
  <StandaloneScreen>
    <ErrorState
      title="Something went wrong"
      message="This screen couldn't be shown. Your posts and media are safe."
      onRetry={onRestart}
    />
  </StandaloneScreen>
);
