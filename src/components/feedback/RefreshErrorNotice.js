import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '../ui';

/** Says that the data on screen may be stale. OfflineNotice covers the offline case. */
const RefreshErrorNotice = ({ query, style }) => {
  const { t } = useTranslation();
  if (!query.isRefetchError || query.error.kind === 'offline') {
    return null;
  }
  return (
    <View style={style}>
      <Notice tone="warning" message={t('errors.refreshFailed')}>
        <Button
          label={t('actions.retry')}
          variant="neutral"
          size="compact"
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </Notice>
    </View>
  );
};

export default RefreshErrorNotice;
