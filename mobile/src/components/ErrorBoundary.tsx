import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  error: unknown;
}

/** Offers a restart of its children after a render error, which would otherwise end the app. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  componentDidCatch(): void {
    SplashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Wickline hit a problem"
          error={this.state.error}
          onRetry={() => this.setState({ error: null })}
        />
      </Screen>
    );
  }
}
