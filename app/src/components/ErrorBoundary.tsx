import { Component, type ReactNode } from 'react';
import { observable } from '../live/observable';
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
