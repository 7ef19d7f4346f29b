import {t} from 'i18next';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {FailureView} from './FailureView';

interface ErrorBoundaryState {
  error: unknown;
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {error};
  }

  override render(): ReactNode {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <FailureView
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        error={this.state.error}
        onRetry={() => this.setState({error: null})}
      />
    );
  }
}
