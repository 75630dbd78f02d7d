import { Component, type ReactNode } from 'react';
import { observable } from '../live/observable';
import { takeFirstScreen } from '../platform/first-screen';
import { Failure } from './States';

/** The latest error that broke a screen, for crash reports to watch. */
export const lastCrash = observable<unknown>(undefined);

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { error?: unknown }
> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override componentDidCatch(error: unknown) {
    lastCrash.set(error);
    // The server's page would cover the explanation.
    takeFirstScreen();
  }

  override render() {
    const { error } = this.state;
    if (error === undefined) return this.props.children;
    return (
      <Failure
        error={error}
        onRetry={() => this.setState({ error: undefined })}
      />
    );
  }
}
