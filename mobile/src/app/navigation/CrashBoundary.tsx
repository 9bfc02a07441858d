import { Component, type ReactNode } from 'react';
import { EmptyView, Screen } from '../../shared';

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    console.error('A screen crashed:', error.message);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyView
          icon="alert-circle-outline"
          title="This screen stopped working"
          hint="Your saved work is safe."
          action={{ label: 'Open it again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
