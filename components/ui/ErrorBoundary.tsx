import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen title="Ginti">
        <EmptyState
          icon="error-outline"
          tone="error"
          title="Something went wrong"
          message="Everything that you saved is still on this phone."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
