import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { discardPersistedQueries } from '../../api/queryPersistence';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOffline } from '../../store/connectionStore';
import { Column, StateMessage } from '../ui';

const RenderErrorMessage = ({ isRepeated, onRetry }) => {
  const { t } = useTranslation();
  const { splash, cacheStorage } = usePlatform();
  const isOffline = useIsOffline();

  // The splash screen is still up when the first render fails.
  useEffect(() => {
    splash.hide();
  }, [splash]);

  // Cached data that breaks a screen would do so at every launch, before a refetch can replace it.
  // Offline, the cache stays, because it holds the only copy of the barcode.
  const handleRetry = async () => {
    if (isRepeated && !isOffline) {
      await discardPersistedQueries(cacheStorage);
    }
    onRetry();
  };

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
          onPress: handleRetry,
        }}
      />
    </Column>
  );
};

class ErrorBoundary extends Component {
  state = { hasError: false, hasRetried: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorMessage
        isRepeated={this.state.hasRetried}
        onRetry={() => this.setState({ hasError: false, hasRetried: true })}
      />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
