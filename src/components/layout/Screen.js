import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import OfflineNotice from '../feedback/OfflineNotice';
import useContentInsets from './useContentInsets';
import useRefreshControl from './useRefreshControl';

/**
 * The frame of a screen: safe areas, status bar, keyboard avoidance and the offline notice.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Stays above the content.
 * @param {import('react').ReactNode} [props.footer] Stays below the content and above the keyboard.
 * @param {import('react').ReactNode} [props.backdrop] Absolutely positioned artwork.
 * @param {boolean} [props.hasDarkBackdrop] Makes the status bar light in both themes.
 * @param {'content' | 'form'} [props.width]
 * @param {boolean} [props.isScrollable] False gives `children`, such as a PagedList, the whole area.
 * @param {object} [props.scrollViewProps] For `ref`, `scrollEnabled` and the like.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {{ updatedAt?: number, detail?: string } | false} [props.offlineNotice] False hides it.
 */
const Screen = ({
  header,
  footer,
  backdrop,
  hasDarkBackdrop = false,
  width,
  isScrollable = true,
  scrollViewProps,
  onRefresh,
  offlineNotice,
  children,
}) => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const insets = useContentInsets(width);
  const refreshControl = useRefreshControl(onRefresh);
  const gutter = { paddingHorizontal: insets.horizontal };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so that part of the padding is not needed.
      keyboardVerticalOffset={spacing.md - insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            isDark || hasDarkBackdrop ? 'light-content' : 'dark-content'
          }
        />
      )}
      {backdrop}
      <View style={[styles.header, gutter]}>
        {header}
        {offlineNotice !== false && <OfflineNotice {...offlineNotice} />}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          {...scrollViewProps}
          contentContainerStyle={[
            styles.content,
            gutter,
            { paddingBottom: footer ? spacing.lg : insets.bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, gutter, { paddingBottom: insets.bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.screenBackground,
  },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separatorLine,
    backgroundColor: colors.cardBackground,
  },
}));

export default Screen;
