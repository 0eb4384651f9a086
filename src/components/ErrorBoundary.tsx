import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './states/EmptyState';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

function CrashNotice({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="warning"
      title={t('errors.title')}
      message={t('errors.crashMessage')}
      action={{ label: t('errors.restart'), icon: 'restart', onPress: onRestart }}
    />
  );
}

/** Restarting mounts the children again, so they reload their state from storage. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
