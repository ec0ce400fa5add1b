import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../base/Button';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface Props extends PropsWithChildren {
  onError: (error: Error) => void;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen
        footer={<Button label="Try again" onPress={() => this.setState({ hasError: false })} />}
      >
        <EmptyState
          icon="water-alert-outline"
          title="Something went wrong"
          message="Inkvane couldn’t show this screen. Everything you saved is still on this phone."
        />
      </Screen>
    );
  }
}
