import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const action = { label: t('tryAgain'), onPress: () => this.setState({ failed: false }) };
    return (
      <EmptyState
        icon="alert-triangle"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={action}
      />
    );
  }
}
