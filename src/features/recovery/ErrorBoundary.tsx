import { Component, type ReactNode } from 'react';

import type { Platform } from '../../platform/Platform';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  platform: Platform;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with the recovery screen after a render error. Retrying remounts them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.platform.logger.logError('Failed to render a screen', error);
  }

  override render() {
    const { platform, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <RecoveryScreen
        platform={platform}
        reason="screenFailed"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
