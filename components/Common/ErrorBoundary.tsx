import {Component, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  /** As a function, it receives the callback that renders `children` again. */
  fallback: ReactNode | ((reset: () => void) => ReactNode);
  /** A change clears the error. Lists pass the item, because they reuse a cell for other items. */
  resetKey?: unknown;
  onError?(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  resetKey?: unknown;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false, resetKey: this.props.resetKey};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  static getDerivedStateFromProps(
    {resetKey}: ErrorBoundaryProps,
    state: ErrorBoundaryState,
  ): ErrorBoundaryState | null {
    return Object.is(resetKey, state.resetKey)
      ? null
      : {hasError: false, resetKey};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  reset = (): void => this.setState({hasError: false});

  render(): ReactNode {
    const {fallback, children} = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return typeof fallback === 'function' ? fallback(this.reset) : fallback;
  }
}
