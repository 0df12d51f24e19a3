import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { Column, StateMessage } from '../ui';

const RenderErrorMessage = ({ onRetry }) => {
  const { t } = useTranslation();
  const { splash } = usePlatform();

  // The splash screen is still up when the first render fails.
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <Column fill justify="center">
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashHint')}
        action={{
          label: t('actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }}
      />
    </Column>
  );
};

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
