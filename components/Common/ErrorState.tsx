import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry?(): void;
}

export const ErrorState = ({
  onRetry,
  ...emptyStateProps
}: ErrorStateProps): ReactElement => (
  <EmptyState
    {...emptyStateProps}
    icon={faTriangleExclamation}
    tint="danger"
    action={
      onRetry && {label: 'Try again', icon: faRotateRight, onPress: onRetry}
    }
  />
);
