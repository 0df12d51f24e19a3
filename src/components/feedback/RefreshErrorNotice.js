import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RetryNotice from './RetryNotice';

/** OfflineNotice covers the offline case. */
export const hasRefreshError = query =>
  query.isRefetchError && query.error.kind !== 'offline';

/** Says that the data on screen may be stale. */
const RefreshErrorNotice = ({ query, style }) => {
  const { t } = useTranslation();
  if (!hasRefreshError(query)) {
    return null;
  }
  return (
    <View style={style}>
      <RetryNotice query={query} message={t('errors.refreshFailed')} />
    </View>
  );
};

export default RefreshErrorNotice;
