import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { RuntimeContext } from '../hooks/useRuntime';

type ErrorBoundaryProps = PropsWithChildren<{ onBack?: () => void }>;

/** Reports a render or query error, and replaces only its children with a way to try again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  static override contextType = RuntimeContext;

  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private getRuntime(): ContextType<typeof RuntimeContext> {
    return this.context as ContextType<typeof RuntimeContext>;
  }

  override componentDidCatch(error: unknown): void {
    this.getRuntime()?.services.crashReporter.reportError(error, { operation: 'render' });
  }

  private readonly retry = (): void => {
    this.getRuntime()
      ?.session.store.getState()
      .account?.queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen onBack={this.props.onBack}>
        <ErrorState
          title="This screen hit a problem"
          message="What you have saved is safe on this phone."
          onRetry={this.retry}
        />
      </Screen>
    );
  }
}
