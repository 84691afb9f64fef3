import { Component, type ReactNode } from 'react';
import { RecoveryView } from './RecoveryView';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Remounts the screens on request. The store lives above it, so the queue keeps uploading. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView cause="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
