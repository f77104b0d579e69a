import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useHideSplashScreen } from '@/hooks/session/useHideSplashScreen';
import type { CrashReporter } from '@/lib/crashReports/crashReporter';

interface ErrorBoundaryProps {
  reporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  useHideSplashScreen(true);
  return (
    <Screen>
      <EmptyState
        icon="bandage"
        title="Rinkreel took a fall"
        message="Your clips and labels are still saved. We'll get a report of what broke, with nothing personal in it."
      >
        <Button label="Get back up" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    const { reporter } = this.props;
    void reporter.queueReport(error, false).then(() => reporter.sendQueuedReports());
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
