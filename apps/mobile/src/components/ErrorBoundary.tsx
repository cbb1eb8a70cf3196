import { Component, type ReactNode } from 'react';

import { CrashView } from './CrashView';

interface Props {
  onBack?(): void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashView onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}
