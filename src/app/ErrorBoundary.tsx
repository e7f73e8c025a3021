import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { classifyDatabaseError, type DatabaseErrorCause } from '../database/databaseErrors';
import type { SystemBars } from '../services/device';
import { DatabaseErrorScreen, RenderErrorScreen } from './errorScreens';

interface ErrorBoundaryState {
  cause: DatabaseErrorCause | null;
}

/** Catches an error in a render or in a screen's query. Retrying mounts the children afresh. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ systemBars: SystemBars }>,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { cause: classifyDatabaseError(error) };
  }

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) {
      return this.props.children;
    }
    const retryProps = {
      systemBars: this.props.systemBars,
      onRetry: (): void => this.setState({ cause: null }),
    };
    return cause === 'unknown' ? (
      <RenderErrorScreen {...retryProps} />
    ) : (
      <DatabaseErrorScreen {...retryProps} cause={cause} />
    );
  }
}
