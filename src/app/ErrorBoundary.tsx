import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { classifyDatabaseError, type DatabaseErrorCause } from '../database/databaseErrors';
import { DatabaseErrorScreen, RenderErrorScreen, type RetryProps } from './errorScreens';

interface ErrorBoundaryState {
  cause: DatabaseErrorCause | null;
}

/** Catches an error in a render or in a screen's query. Retrying mounts the children afresh. */
export class ErrorBoundary extends Component<PropsWithChildren<RetryProps>, ErrorBoundaryState> {
  state: ErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { cause: classifyDatabaseError(error) };
  }

  handleRetry = (): void => {
    this.props.onRetry();
    this.setState({ cause: null });
  };

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) {
      return this.props.children;
    }
    const retryProps = {
      systemBars: this.props.systemBars,
      onRetry: this.handleRetry,
    };
    return cause === 'unknown' ? (
      <RenderErrorScreen {...retryProps} />
    ) : (
      <DatabaseErrorScreen {...retryProps} cause={cause} />
    );
  }
}
