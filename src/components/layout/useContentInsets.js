import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidths, spacing } from '../../theme';
import TabBarSpaceContext from './TabBarSpaceContext';

/**
 * Returns the padding that keeps content clear of system bars and the tab bar, and centres it
 * within `maxWidths[width]`.
 */
const useContentInsets = (width = 'content') => {
  const safeArea = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const tabBarSpace = useContext(TabBarSpaceContext);

  return {
    top: Math.max(safeArea.top + spacing.xs, spacing.lg),
    bottom: Math.max(safeArea.bottom, spacing.lg) + tabBarSpace,
    horizontal: Math.max(
      Math.max(safeArea.left, safeArea.right) + spacing.lg,
      (windowWidth - maxWidths[width]) / 2,
    ),
  };
};

export default useContentInsets;
