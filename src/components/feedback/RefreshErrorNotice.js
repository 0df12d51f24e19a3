import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RetryNotice from './RetryNotice';

/** Says that the data on screen may be stale. OfflineNotice covers the offline case. */
const RefreshErrorNotice = ({ query, style }) => {
  const { t } = useTranslation();
  if (!query.isRefetchError || query.error.kind === 'offline') {
    return null;
  }
  return (
    <View style={style}>
      <RetryNotice query={query} message={t('errors.refreshFailed')} />
    </View>
  );
};

export default RefreshErrorNotice;
