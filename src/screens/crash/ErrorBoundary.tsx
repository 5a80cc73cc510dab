import { Component, type PropsWithChildren } from 'react';
import { CrashScreen } from './CrashScreen';

type ErrorBoundaryProps = PropsWithChildren<{
  /** Resolves when `children` can be mounted again. */
  onRestart: () => Promise<void>;
}>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly restartApp = async () => {
    await this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => void this.restartApp()} />
    ) : (
      this.props.children
    );
  }
}
