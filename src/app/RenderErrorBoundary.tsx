import { Component, type ReactNode } from 'react';

import { FatalErrorScreen } from './FatalErrorScreen';

export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorScreen
        title="Something went wrong"
        message="Your journal is safe, and so is any meal that you were entering."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
