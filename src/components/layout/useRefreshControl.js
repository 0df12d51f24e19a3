import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

/** Returns a pull-to-refresh control that spins until `refresh` settles, if `refresh` is given. */
const useRefreshControl = refresh => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = () => {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  };

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.actionFill}
        colors={[colors.actionFill]}
        progressBackgroundColor={colors.cardBackground}
      />
    )
  );
};

export default useRefreshControl;
